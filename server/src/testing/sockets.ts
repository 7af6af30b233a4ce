import { type Socket, io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Host, Person } from './person';

/** A socket that lasts for the running test, and every event that it has heard. */
export async function listen(
  { url }: Host,
  { token }: Person,
): Promise<{ socket: Socket; heard: [string, unknown][] }> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  const heard: [string, unknown][] = [];
  socket.onAny((event: string, payload: unknown) => heard.push([event, payload]));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, heard };
}
