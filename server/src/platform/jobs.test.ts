import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fitness/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForTest } from '../testing/vitest';
import { JobRunner, schedule } from './jobs';

async function setUp(run = async () => undefined) {
  const { services, clock } = await serverForTest({ LOG_LEVEL: 'silent' });
  const finished = [];
  const job = {
    kind: 'note',
    run: (tx, subject) => {
      tx.afterCommit(() => finished.push(subject));
      return run(tx, subject);
    },
  };
  const newRunner = () => new JobRunner(services, [job]);
  const dueIn = (delayMs, ...subjects) => schedule(services.db, job.kind, subjects, clock.nowMs() + delayMs);
  return { clock, finished, dueIn, newRunner, runner: newRunner() };
}

test('a job runs once, at the last time that it was scheduled for', async () => {
  const { clock, finished, dueIn, runner } = await setUp();
  await dueIn(0, 'a');
  await dueIn(HOUR_MS, 'a');
  await runner.runDue();
  expect(finished).toEqual([]);

  clock.advance(HOUR_MS);
  await runner.runDue();
  await runner.runDue();
  expect(finished).toEqual(['a']);
});

test('a job can ask to run again', async () => {
  const { clock, finished, dueIn, runner } = await setUp(async ({ nowMs }) => nowMs + DAY_MS);
  await dueIn(0, 'a');
  await runner.runDue();
  clock.advance(DAY_MS);
  await runner.runDue();
  expect(finished).toEqual(['a', 'a']);
});

test('two runners catch up on a backlog without repeating a job', async () => {
  const { finished, dueIn, newRunner } = await setUp();
  const subjects = Array.from({ length: 120 }, (_, index) => String(index)).sort();
  await dueIn(-30 * DAY_MS, ...subjects);
  await Promise.all([newRunner().runDue(), newRunner().runDue()]);
  expect(finished.sort()).toEqual(subjects);
});

test('a failing job holds up no other, and is tried again a minute later', async () => {
  let broken = true;
  const { clock, finished, dueIn, runner } = await setUp(async (_, subject) => {
    if (broken && subject === 'b') throw new Error('Broken');
  });
  await dueIn(0, 'a', 'b', 'c');
  await runner.runDue();
  expect(finished.sort()).toEqual(['a', 'c']);

  broken = false;
  clock.advance(MINUTE_MS);
  await runner.runDue();
  expect(finished).toEqual(['a', 'c', 'b']);
});

test('starting the runner catches up at once', async () => {
  const { finished, dueIn, runner } = await setUp();
  await dueIn(-DAY_MS, 'a');
  runner.start();
  onTestFinished(() => runner.stop());
  await vi.waitFor(() => expect(finished).toEqual(['a']), { timeout: 10_000 });
});

test('slow jobs commit one by one, so that requests wait for no more than one', async () => {
  const committedBefore = [];
  const { finished, dueIn, runner } = await setUp(async () => {
    committedBefore.push(finished.length);
    await sleep(30);
  });
  await dueIn(0, 'a', 'b', 'c');
  await runner.runDue();
  expect(committedBefore).toEqual([0, 1, 2]);
});
