import {
  AT_RISK_ALERT_TIME,
  addDays,
  appPaths,
  describeOwnRisk,
  describePartnerRisk,
  riskDaysAfter,
  standingOf,
} from '@fitness/core';
import type { Job } from '../../platform/jobs';
import type { Tx } from '../../platform/transaction';
import { instantIn } from '../../platform/zones';
import { notify } from '../../domain/notifications/inbox';
import { changeMailbox } from '../../domain/notifications/mailboxes';
import { readPairings } from '../../domain/partners/pairings';
import { DAILY_REVIEW } from '../../domain/training/reviews';
import { type User, findUser, lockUser } from '../../domain/training/users';

async function alertIfAtRisk(tx: Tx, { id, displayName, ledger, moment }: User): Promise<void> {
  const standing = standingOf(ledger, moment);
  const { risk, week } = standing;
  if (!risk) return;

  // Ending a partnership takes this lock too, so that no alert reaches someone who has just left.
  await lockUser(tx, id);
  const key = `at-risk:${id}:${moment.today}`;
  const { atRiskOn, lastChanceOn } = await changeMailbox(tx.db, id);
  const known = { atRiskOn, lastChanceOn };
  const earlier = tx.db
    .selectFrom('notifications')
    .select('key')
    .where((row) => row.and({ aboutUserId: id, key }));
  // A day has one alert. If the risk grows after it, the mail for that must be left for tomorrow's.
  const mailedDays = (await earlier.executeTakeFirst()) ? known : riskDaysAfter(known, risk, moment.today);
  const inboxOnly = !Object.values(mailedDays).includes(moment.today);
  if (!inboxOnly) await changeMailbox(tx.db, id, mailedDays);

  const alert = { kind: 'at-risk', key, aboutUserId: id, inboxOnly } as const;
  await notify(tx, [id], {
    ...alert,
    topic: 'own-risk',
    path: appPaths.home,
    ...describeOwnRisk(risk, standing),
  });
  const wording = describePartnerRisk(risk, week, displayName);
  for (const { partnerId, chatId } of await readPairings(tx.db, id)) {
    await notify(tx, [partnerId], {
      ...alert,
      topic: 'partner-risk',
      path: appPaths.chat(chatId),
      ...wording,
    });
  }
}

/** It looks only at the user's today, so days lost to downtime are not sent. */
export const dailyReviewJob: Job = {
  kind: DAILY_REVIEW,
  async run(tx, userId) {
    const user = await findUser(tx, userId);
    // A review that ran during its user's deletion has scheduled one more.
    if (!user) return;
    const { timezone, moment } = user;
    const dueTodayMs = instantIn(timezone, moment.today, AT_RISK_ALERT_TIME);
    if (tx.nowMs < dueTodayMs) return dueTodayMs;

    await alertIfAtRisk(tx, user);
    return instantIn(timezone, addDays(moment.today, 1), AT_RISK_ALERT_TIME);
  },
};
