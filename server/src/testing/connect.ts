import { type Socket, io } from 'socket.io-client';
import type { Host, Person } from './person';

/** Opens a person's socket. The caller closes it. */
export async function connect({ url }: Host, { token }: Person): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}
