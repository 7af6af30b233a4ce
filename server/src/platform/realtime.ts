import type { ServerEvent, ServerEventName } from '@fitness/core';
import type { Tx } from './transaction';

// Rooms are users and logins, never chats: who hears an event is read from the database as it happens,
// so losing a membership takes effect at once, in every process.
export const userRoom = (userId: string): string => `user:${userId}`;
export const loginRoom = (tokenHash: string): string => `session:${tokenHash}`;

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

/** Has the user's other devices count again what is unread. */
export function announceRead(tx: Tx, { userId, tokenHash }: { userId: string; tokenHash: string }): void {
  tx.afterCommit(({ io }) =>
    io
      .to(userRoom(userId))
      .except(loginRoom(tokenHash))
      .emit('read:changed' satisfies ServerEventName, {}),
  );
}
