import type { Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { connect } from './connect';
import type { Host, Person } from './person';
import { TestServer } from './server';

const MARKER = 'test:marker';

/** A socket that lasts for the running test, and every event that it has heard. */
export async function listen(
  server: Host,
  person: Person,
): Promise<{ socket: Socket; heard: [string, unknown][] }> {
  const socket = await connect(server, person);
  onTestFinished(() => void socket.close());
  // On PostgreSQL, events from before it connected may still be on their way.
  if (server instanceof TestServer) await hearEverything(server, socket);
  const heard: [string, unknown][] = [];
  socket.onAny((event: string, payload: unknown) => event === MARKER || heard.push([event, payload]));
  return { socket, heard };
}

/** Each server's events keep their order, so once a marker has come from each, so has all that was sent before. */
export async function hearEverything(server: TestServer, socket: Socket): Promise<void> {
  for (const { io } of server.servicesOfEach) {
    await new Promise((heard) => {
      socket.once(MARKER, heard);
      io.to(String(socket.id)).emit(MARKER);
    });
  }
}
