import type { ServerEvent, ServerEventName } from '@fitness/core';
import { Server } from 'socket.io';
import type { Tx } from './transaction';

// Rooms are users and sessions, never chats: who hears an event is read from the database as it happens,
// so losing a membership takes effect at once, in every process.
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

export function createRealtime(corsOrigins: string[] | undefined): Server {
  return new Server({ serveClient: false, cors: corsOrigins && { origin: corsOrigins } });
}

/** Sends an event to these users' open apps, once the transaction has committed. */
export function emitAfterCommit<Name extends ServerEventName>(
  tx: Tx,
  userIds: readonly string[],
  name: Name,
  event: ServerEvent<Name>,
): void {
  // With no room named, Socket.IO would send to everyone.
  if (userIds.length > 0) tx.afterCommit(({ io }) => io.to(userIds.map(userRoom)).emit(name, event));
}
