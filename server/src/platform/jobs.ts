import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { MINUTE_MS } from '@fitness/core';
import { Cron } from 'croner';
import { type Param, prepared } from './database/prepared';
import type { Db, Tables } from './database/tables';
import type { Services } from './services';
import { type Tx, transact } from './transaction';

type DueJob = Tables['jobs'];

export interface Job {
  kind: string;
  /** Always scheduled, with no subject. */
  perpetual?: true;
  /** Work outside the database, done first. It may be repeated, so it must be harmless twice. */
  prepare?(services: Services, subject: string): Promise<void>;
  /** Commits together with the job's removal, so it happens once. Returns the next due time, if any. */
  run?(tx: Tx, subject: string): Promise<number | void>;
}

const BATCH_SIZE = 25;
/** A batch holds locks that requests wait for, and on SQLite the only connection. What it leaves stays due. */
const BATCH_MS = 20;

const upsertJobs = prepared((db, due: Param<DueJob[]>) =>
  db
    .insertInto('jobs')
    .values(due)
    .onConflict((row) =>
      row.columns(['kind', 'subject']).doUpdateSet((eb) => ({ dueAtMs: eb.ref('excluded.dueAtMs') })),
    ),
);

const claimJob = prepared((db, due: Param<DueJob>) =>
  db
    .deleteFrom('jobs')
    .where((row) => row.and(due))
    .returning('kind'),
);

/** Sets when a job is next due for each subject, replacing any earlier time. */
export async function schedule(db: Db, kind: string, subjects: string[], dueAtMs: number): Promise<void> {
  if (subjects.length === 0) return;
  await upsertJobs(
    db,
    subjects.map((subject) => ({ kind, subject, dueAtMs })),
  );
}

export class JobRunner {
  private readonly jobs: Map<string, Job>;
  private pass: Promise<void> = Promise.resolve();
  private ticker?: Cron;
  private stopped = false;

  constructor(
    private readonly services: Services,
    jobs: Job[],
    private readonly afterPass?: () => void,
  ) {
    this.jobs = new Map(jobs.map((job) => [job.kind, job]));
  }

  /** Catches up now, and then runs every minute. */
  start(): void {
    const tick = (): Promise<void> =>
      this.runDue().catch((err: unknown) => this.services.log.error({ err }, 'Could not run the due jobs'));
    void tick();
    this.ticker = new Cron('* * * * *', { protect: true }, tick);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.ticker?.stop();
    await this.pass.catch(() => undefined);
  }

  /** Resolves when nothing is due. */
  runDue(): Promise<void> {
    const drain = (): Promise<void> => this.drain();
    this.pass = this.pass.then(drain, drain);
    return this.pass;
  }

  private async drain(): Promise<void> {
    const { db, clock } = this.services;
    for (const { kind } of [...this.jobs.values()].filter((job) => job.perpetual)) {
      await db
        .insertInto('jobs')
        .values({ kind, subject: '', dueAtMs: clock.nowMs() })
        .onConflict((row) => row.doNothing())
        .execute();
    }

    while (!this.stopped) {
      const batch = await db
        .selectFrom('jobs')
        .selectAll()
        .where('dueAtMs', '<=', clock.nowMs())
        .orderBy('dueAtMs')
        .limit(BATCH_SIZE)
        .execute();
      if (batch.length === 0) return this.afterPass?.();
      await this.runBatch(batch).catch(() => this.runSingly(batch));
      await yieldToRequests();
    }
  }

  private async runBatch(batch: DueJob[]): Promise<void> {
    await Promise.all(
      batch.map(async ({ kind, subject }) => this.jobs.get(kind)?.prepare?.(this.services, subject)),
    );
    await transact(this.services, async (tx) => {
      const endMs = performance.now() + BATCH_MS;
      for (const due of batch) {
        await this.claimAndRun(tx, due);
        if (performance.now() > endMs) return;
      }
    });
  }

  /** One failing job must not hold up the rest of its batch. */
  private async runSingly(batch: DueJob[]): Promise<void> {
    const { db, clock, log } = this.services;
    for (const due of batch) {
      try {
        await this.runBatch([due]);
      } catch (err) {
        log.error({ err, kind: due.kind }, 'A job failed and will be tried again');
        await schedule(db, due.kind, [due.subject], clock.nowMs() + MINUTE_MS);
      }
    }
  }

  private async claimAndRun(tx: Tx, { kind, subject, dueAtMs }: DueJob): Promise<void> {
    const job = this.jobs.get(kind);
    if (!job) throw new Error(`No job is called ${kind}`);
    // Whoever deletes the row runs the job, so two processes never both do.
    if ((await claimJob(tx.db, { kind, subject, dueAtMs })).length === 0) return;

    const nextDueAtMs = await job.run?.(tx, subject);
    if (nextDueAtMs) await schedule(tx.db, kind, [subject], nextDueAtMs);
  }
}
