import { SECOND_MS } from '@fitness/core';
import { isFinalRefusal, isRefusal, messageOf } from '@/lib/api/errors';
import { cacheKeys, queryClient, refresh } from '@/lib/query/client';
import { useConnection } from '@/stores/connection';
import { type QueuedWrite, isUnsent, useOutbox } from '@/stores/outbox';
import { type Session, useSession } from '@/stores/session';
import { WRITE_POLICIES, type WriteKind, type WritePolicy, type WriteRequests } from './kinds';
import { removeWrite, replaceWrite } from './storage';

const FIRST_BACKOFF_MS = SECOND_MS;

type Result = { answer: unknown } | { error: unknown };

/** Whoever is waiting to hear how a write ends, by its id. A refusal that is heard needs no keeping. */
export const listeners = new Map<string, (result: Result) => void>();

const draining = new Map<string, Promise<void>>();

function policyOf({ kind }: QueuedWrite): WritePolicy<WriteRequests[WriteKind]> {
  return WRITE_POLICIES[kind];
}

const laneOf = (write: QueuedWrite): string => policyOf(write).lane(write.request);

const maySend = (session: Session): boolean =>
  useSession.getState().session === session && useConnection.getState().hasNetwork;

export async function discardWrite(write: QueuedWrite): Promise<void> {
  await removeWrite(write);
  await policyOf(write).release?.(write.request);
}

async function retireOnceShown(write: QueuedWrite): Promise<void> {
  const { outdates } = policyOf(write);
  await refresh(outdates);
  const isStillOutdated = outdates.some((name) =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: cacheKeys.all(name), type: 'active' })
      .some(({ state }) => state.status === 'error' && !isRefusal(state.error)),
  );
  if (!isStillOutdated) await discardWrite(write);
}

async function deliverWithRetries(queued: QueuedWrite, session: Session): Promise<[QueuedWrite, Result]> {
  const policy = policyOf(queued);
  let write = queued;
  const amend = (request: WriteRequests[WriteKind]): Promise<void> => {
    write = { ...write, request } as QueuedWrite;
    return replaceWrite(write);
  };

  for (let failures = 0; ; failures++) {
    try {
      const answer = await policy.deliver(write.request, { token: session.token, amend });
      return [write, { answer }];
    } catch (error) {
      if (isRefusal(error) || failures >= policy.retries) return [write, { error }];
      await new Promise((resolve) => setTimeout(resolve, FIRST_BACKOFF_MS * 2 ** failures));
      if (!maySend(session)) return [write, { error }];
    }
  }
}

/** Resolves to whether the lane may go on. */
async function send(queued: QueuedWrite, session: Session): Promise<boolean> {
  const [write, result] = await deliverWithRetries(queued, session);
  const listener = listeners.get(write.id);
  const stalls = 'error' in result && !isFinalRefusal(result.error);

  if ('answer' in result) {
    const sent: QueuedWrite = { ...write, status: 'sent', problem: undefined };
    await replaceWrite(sent);
    void retireOnceShown(sent);
  } else if (stalls) {
    await replaceWrite({ ...write, status: 'stalled', problem: messageOf(result.error) });
  } else {
    await (listener
      ? discardWrite(write)
      : replaceWrite({ ...write, status: 'refused', problem: messageOf(result.error) }));
    // A refusal often means that the app's picture was out of date.
    void refresh(policyOf(write).outdates);
  }
  listener?.(result);
  return !stalls;
}

async function drainLane(lane: string, session: Session): Promise<void> {
  while (maySend(session)) {
    const next = useOutbox.getState().writes.find((write) => isUnsent(write) && laneOf(write) === lane);
    if (!next || !(await send(next, session))) return;
  }
}

/** Sends the writes of this one's lane, unless that is already under way. */
export function sendLaneOf(write: QueuedWrite): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return Promise.resolve();

  const lane = laneOf(write);
  const key = `${session.token}:${lane}`;
  const running = draining.get(key) ?? drainLane(lane, session).finally(() => draining.delete(key));
  draining.set(key, running);
  return running;
}

/** Tries everything that is queued. Resolves when each lane is empty or has stalled. */
export async function flushOutbox(): Promise<void> {
  const { writes } = useOutbox.getState();
  await Promise.allSettled([
    ...writes.filter(isUnsent).map(sendLaneOf),
    ...writes.filter(({ status }) => status === 'sent').map(retireOnceShown),
  ]);
}
