import PQueue from 'p-queue';
import { tooMany } from './refusal';

type InTurn = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** A queue for each key, such as a user, which runs its tasks in order and refuses what would wait too far back. */
export function turns({ atOnce, maxWaiting }: { atOnce: number; maxWaiting: number }): InTurn {
  const queues = new Map<string, PQueue>();
  return async (key, task) => {
    const queue =
      queues.get(key) ?? new PQueue({ concurrency: atOnce }).once('idle', () => queues.delete(key));
    if (queue.size >= maxWaiting) throw tooMany('Too much is being sent at once. Try again in a moment.');
    queues.set(key, queue);
    return queue.add(task);
  };
}
