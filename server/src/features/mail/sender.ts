import { setTimeout as sleep, setImmediate as yieldToRequests } from 'node:timers/promises';
import { SECOND_MS } from '@fitness/core';
import PQueue from 'p-queue';
import { mayHaveArrived } from '../../platform/mail';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { readContext, transact } from '../../platform/transaction';
import { letterOf } from './letter';
import { type Claim, claimMail, dequeue, putOffDue, retryLater } from './queue';

const CONNECTIONS = 4;
const STOP_AFTER_MS = 5 * SECOND_MS;

/** Sends what falls due in the mail queue. It runs beside the jobs, so a slow mail server holds up none of them. */
export class MailSender {
  private readonly sending = new PQueue();
  private pass?: Promise<void>;
  private stopped = false;

  constructor(private readonly services: Services) {}

  /** Returns at once. */
  wake(): void {
    this.pass ??= this.drain()
      .catch((err: unknown) => this.services.log.error({ err }, 'Could not read the mail queue'))
      .finally(() => (this.pass = undefined));
  }

  async idle(): Promise<void> {
    await this.pass;
    await this.sending.onIdle();
  }

  /** Gives mail that is on its way a moment to be recorded, or it would be sent again after a restart. */
  async stop(): Promise<void> {
    this.stopped = true;
    await Promise.race([this.idle(), sleep(STOP_AFTER_MS, undefined, { ref: false })]);
  }

  private async drain(): Promise<void> {
    const { db, clock, mailer, log } = this.services;
    if (!mailer)
      return void (await db.deleteFrom('mailQueue').where('dueAtMs', '<=', clock.nowMs()).execute());

    while (!this.stopped) {
      // Nothing is claimed until it can be sent, so a claim never runs out while it waits.
      if (this.sending.pending >= CONNECTIONS) {
        await new Promise<void>((resolve) => this.sending.once('next', resolve));
        continue;
      }
      const due = await db
        .selectFrom('mailQueue')
        .select('userId')
        .where('dueAtMs', '<=', clock.nowMs())
        .orderBy('dueAtMs')
        .limit(1)
        .executeTakeFirst();
      if (!due) return;
      const claim = await this.claim(due.userId);
      if (claim) {
        this.sending
          .add(() => this.send(claim))
          .catch((err: unknown) => log.error({ err }, 'A mail failed and will be tried again'));
      }
      await yieldToRequests();
    }
  }

  /** One user's failure must not keep the head of the queue from everyone else. */
  private async claim(userId: string): Promise<Claim | undefined> {
    try {
      return await transact(this.services, (tx) => claimMail(tx, userId));
    } catch (err) {
      this.services.log.error({ err }, 'A mail could not be put together and will be tried again');
      return void (await putOffDue(readContext(this.services), userId));
    }
  }

  private async send(claim: Claim): Promise<void> {
    const { db, mailer, settings } = this.services;
    const { userId, to, news, unsubscribeToken } = claim;
    try {
      await mailer?.send({ to, ...letterOf(settings, news, unsubscribeToken) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code !== 'address-rejected') {
        await transact(this.services, (tx) => retryLater(tx, claim, mayHaveArrived(error)));
        throw error.cause;
      }
    }
    await dequeue(db, userId, news);
  }
}
