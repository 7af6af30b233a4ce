import type { Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { connect } from './connect';
import type { Host, Person } from './person';

/** A socket that lasts for the running test, and every event that it has heard. */
export async function listen(
  server: Host,
  person: Person,
): Promise<{ socket: Socket; heard: [string, unknown][] }> {
  const socket = await connect(server, person);
  onTestFinished(() => void socket.close());
  const heard: [string, unknown][] = [];
  socket.onAny((event: string, payload: unknown) => heard.push([event, payload]));
  return { socket, heard };
}
