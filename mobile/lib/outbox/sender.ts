import { SECOND_MS } from '@fitness/core';
import { errorTextOf, isFinalRefusal, isRefusal } from '@/lib/api/errors';
import { refresh, showsFreshAnswers, untilRefreshed } from '@/lib/query/client';
import { storeCacheNow } from '@/lib/query/stored-cache';
import { serverNowMs } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { type Login, useLogin } from '@/stores/login';
import { type QueuedWrite, hasLapsed, isUnsent, needsAttention, useOutbox } from '@/stores/outbox';
import type { WriteKind, WriteRequests } from '@/stores/write-requests';
import { WRITE_POLICIES, type WritePolicy } from './kinds';
import { removeWrite, replaceWrite, wasRemoved } from './storage';

const FIRST_BACKOFF_MS = SECOND_MS;

type Result = { answer: unknown } | { error: unknown };

/** Whoever is waiting to hear how a write ends, by its id. A refusal that is heard needs no keeping. */
export const listeners = new Map<string, (result: Result) => void>();

const turns = new Map<string, Promise<boolean>>();

function policyOf({ kind }: QueuedWrite): WritePolicy<WriteRequests[WriteKind]> {
  return WRITE_POLICIES[kind];
}

const lanesOf = (write: QueuedWrite): string[] => policyOf(write).lanes(write.request);

const maySend = (login: Login): boolean =>
  useLogin.getState().login === login && useConnection.getState().hasNetwork;

export async function discardWrite(write: QueuedWrite): Promise<void> {
  await removeWrite(write);
  await policyOf(write).release?.(write.request);
}

/** Drops accepted writes once the stored cache shows them. All go together, or an older one would mask a newer. */
async function retireSentWrites(): Promise<void> {
  const sent = useOutbox.getState().writes.filter((write) => write.status === 'sent' && !write.isCached);
  const invalidated = [...new Set(sent.flatMap((write) => policyOf(write).invalidates))];
  await refresh(invalidated);
  if (sent.length === 0) return;
  if (!showsFreshAnswers(invalidated)) await untilRefreshed();
  if (!showsFreshAnswers(invalidated)) return;
  await storeCacheNow();
  await Promise.allSettled(
    sent.map((write) =>
      needsAttention(write) ? replaceWrite({ ...write, isCached: true }) : discardWrite(write),
    ),
  );
}

/** `interrupted`: the network or the login went away before the retries ran out. */
type Attempts = { write: QueuedWrite; result: Result; interrupted?: boolean };

async function deliverWithRetries(queued: QueuedWrite, login: Login): Promise<Attempts> {
  const policy = policyOf(queued);
  let write = queued;
  const amend = (request: WriteRequests[WriteKind]): Promise<void> => {
    write = { ...write, request } as QueuedWrite;
    return replaceWrite(write);
  };

  for (let failures = 0; ; failures++) {
    try {
      const answer = await policy.deliver(write.request, { token: login.token, amend });
      return { write, result: { answer } };
    } catch (error) {
      const givesUp = isRefusal(error) || failures >= policy.retries;
      if (!givesUp) await new Promise((resolve) => setTimeout(resolve, FIRST_BACKOFF_MS * 2 ** failures));
      const interrupted = !maySend(login) || wasRemoved(write);
      if (givesUp || interrupted) return { write, result: { error }, interrupted };
    }
  }
}

/** Resolves to whether later writes may go on. */
async function send(queued: QueuedWrite, login: Login): Promise<boolean> {
  const { write, result, interrupted } = await deliverWithRetries(queued, login);
  const policy = policyOf(write);
  // Told before anything is awaited: a form that stopped waiting meanwhile would lose the refusal.
  const listener = listeners.get(write.id);
  listener?.(result);

  if ('answer' in result) {
    const correction = policy.correct?.(write.request, result.answer);
    await replaceWrite({ ...write, status: 'sent', problem: undefined, ...correction } as QueuedWrite);
    void retireSentWrites();
    return true;
  }

  const problem = errorTextOf(result.error);
  if (isFinalRefusal(result.error)) {
    await (listener ? discardWrite(write) : replaceWrite({ ...write, status: 'refused', problem }));
    // A refusal often means that the app's picture was out of date.
    void refresh(policy.invalidates);
    return true;
  }

  if (!interrupted) await replaceWrite({ ...write, status: 'stalled', problem });
  // A photo that can never be uploaded must not block its lane for good.
  return wasRemoved(write) || hasLapsed(write, serverNowMs());
}

async function takeTurn(write: QueuedWrite, login: Login): Promise<boolean> {
  const { writes } = useOutbox.getState();
  const lanes = lanesOf(write);
  const ahead = writes
    .slice(
      0,
      Math.max(
        0,
        writes.findIndex(({ id }) => id === write.id),
      ),
    )
    .filter((earlier) => isUnsent(earlier) && lanesOf(earlier).some((lane) => lanes.includes(lane)));
  if ((await Promise.all(ahead.map(sendInTurn))).includes(false) || !maySend(login)) return false;

  const current = useOutbox.getState().writes.find(({ id }) => id === write.id);
  return !current || !isUnsent(current) || send(current, login);
}

/** Sends the writes that this one waits for and then itself, unless that is already under way. */
export function sendInTurn(write: QueuedWrite): Promise<boolean> {
  const { login } = useLogin.getState();
  if (!login || !maySend(login)) return Promise.resolve(false);

  const key = `${login.token}:${write.id}`;
  const turn = turns.get(key) ?? takeTurn(write, login).finally(() => turns.delete(key));
  turns.set(key, turn);
  return turn;
}

/** Tries everything that is queued. Resolves when each lane is empty or has stalled. */
export async function flushOutbox(): Promise<void> {
  const { writes } = useOutbox.getState();
  await Promise.allSettled([...writes.filter(isUnsent).map(sendInTurn), retireSentWrites()]);
}
