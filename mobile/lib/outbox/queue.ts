import { type RouteResponse, SECOND_MS } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { isFinalRefusal } from '@/lib/api/errors';
import { isOnline } from '@/stores/connection';
import { useLogin } from '@/stores/login';
import { type QueuedWrite, useOutbox } from '@/stores/outbox';
import type { WriteKind, WriteRequests } from '@/stores/write-requests';
import { listeners, sendInTurn } from './sender';
import { addWrite } from './storage';

/** How long a form shows its spinner before it lets the user go on. */
const PATIENCE_MS = 5 * SECOND_MS;

export type Submitted<Kind extends WriteKind> = { sent: true; answer: RouteResponse<Kind> } | { sent: false };

/** Resolves once the write is stored, without waiting for the network. A refusal stays in the outbox. */
export async function enqueue<Kind extends WriteKind>(
  kind: Kind,
  request: WriteRequests[Kind],
  id = randomUUID(),
): Promise<void> {
  const userId = useLogin.getState().login?.userId;
  if (!userId) throw new Error('A write needs a signed-in account');
  const position = (useOutbox.getState().writes.at(-1)?.position ?? 0) + 1;
  const write = { id, userId, position, kind, request, status: 'waiting' } as QueuedWrite;
  await addWrite(write);
  void sendInTurn(write);
}

/** Queues a write and waits briefly for the answer, so that a refusal can be thrown to the form that made it. */
export async function submit<Kind extends WriteKind>(
  kind: Kind,
  request: WriteRequests[Kind],
): Promise<Submitted<Kind>> {
  const id = randomUUID();
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Submitted<Kind>>((resolve, reject) => {
      listeners.set(id, (result) => {
        if ('answer' in result) resolve({ sent: true, answer: result.answer as RouteResponse<Kind> });
        else if (isFinalRefusal(result.error)) reject(result.error);
        else resolve({ sent: false });
      });
      enqueue(kind, request, id).then(() => {
        timer = setTimeout(() => resolve({ sent: false }), isOnline() ? PATIENCE_MS : 0);
      }, reject);
    });
  } finally {
    clearTimeout(timer);
    listeners.delete(id);
  }
}
