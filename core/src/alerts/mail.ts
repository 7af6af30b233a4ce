import type { AlertTopic, NotificationKind } from '../contract/notifications';
import { type DateString, mondayOf } from '../time/dates';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import type { Risk } from '../training/standing';

export const MAIL_AFTER_MS = 2 * MINUTE_MS;
/** And as many again about skips. */
export const MAILS_PER_DAY = 3;
export const AWAY_AFTER_DAYS = 14;

const MAILED_KINDS = [
  'skip-requested',
  'skip-reminder',
  'skip-decided',
  'nudge',
  'questioned',
  'at-risk',
] as const satisfies NotificationKind[];
export type MailedKind = (typeof MAILED_KINDS)[number];

/** The topics of the mailed kinds. */
export const MAILED_TOPICS: readonly AlertTopic[] = [
  'skips',
  'nudges',
  'questions',
  'own-risk',
  'partner-risk',
];

export function isMailed(kind: NotificationKind): kind is MailedKind {
  return MAILED_KINDS.some((mailed) => mailed === kind);
}

/** Someone who is away is mailed only skip requests, and nobody is mailed about their week. */
export function isAway(openedAtMs: number, nowMs: number): boolean {
  return nowMs - openedAtMs >= AWAY_AFTER_DAYS * DAY_MS;
}

/** The days on which a user's week was first at risk, and first on its last chance. Only these two are mailed. */
export interface RiskDays {
  atRiskOn: DateString | null;
  lastChanceOn: DateString | null;
}

export function riskDaysAfter(known: RiskDays, risk: Risk, today: DateString): RiskDays {
  const firstOfWeek = (date: DateString | null): DateString =>
    date && date >= mondayOf(today) ? date : today;
  return {
    atRiskOn: firstOfWeek(known.atRiskOn),
    lastChanceOn: risk === 'last-chance' ? firstOfWeek(known.lastChanceOn) : known.lastChanceOn,
  };
}
