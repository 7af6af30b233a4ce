import type { AlertSwitch } from '../contract/notifications';
import { type AppPath, appPaths } from '../social/links';
import { type DateString, addDays, datesBetween, laterOf, mondayOf } from '../time/dates';
import { instantAt } from '../time/wall-clock';
import { counted } from '../wording';
import { dayStateOf } from '../training/days';
import type { Moment } from '../training/facts';
import type { Basis } from '../training/change-cost';
import { AT_RISK_ALERT_TIME, type Wording, describeOwnRisk } from '../training/risk-wording';
import { type Standing, standingOf } from '../training/standing';

/** At two a day at most, this leaves room among the 64 alerts that iOS keeps. */
const WINDOW_DAYS = 21;

/** A notification that the phone shows by itself, also while the app is closed. */
export interface LocalAlert {
  /** Unique within its group. */
  id: string;
  /** On the server's clock. */
  atMs: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: AppPath;
}

export const RISK_ID_PREFIX = 'risk-';

function momentOn({ moment, offsets }: Basis, today: DateString, time: string): Moment {
  return {
    today,
    nowMs: instantAt(offsets, today, time),
    openFrom: laterOf(moment.openFrom, mondayOf(today)),
  };
}

export function describeReminder({ week }: Standing): Wording {
  return {
    title: 'Today is a training day',
    body:
      week.shortfall > 0
        ? `${counted(week.shortfall, 'session')} to go this week. Check in when you get there.`
        : 'This week is already safe. Check in if you train.',
  };
}

function reminderOn(basis: Basis, date: DateString): LocalAlert[] {
  const { facts } = basis.ledger;
  if (!facts.routine) return [];
  const moment = momentOn(basis, date, facts.routine.reminderTime);
  if (dayStateOf(facts, date, moment) !== 'upcoming') return [];
  return [
    {
      id: `reminder-${date}`,
      atMs: moment.nowMs,
      ...describeReminder(standingOf(basis.ledger, moment)),
      path: appPaths.home,
    },
  ];
}

function riskAlertOn(basis: Basis, date: DateString): LocalAlert[] {
  const moment = momentOn(basis, date, AT_RISK_ALERT_TIME);
  const standing = standingOf(basis.ledger, moment);
  if (!standing.risk) return [];
  const wording = describeOwnRisk(standing.risk, standing);
  return [{ id: RISK_ID_PREFIX + date, atMs: moment.nowMs, path: appPaths.home, ...wording }];
}

/** The alerts from today on, as they fall if nothing more happens. Any change calls for a new plan. */
export function planAlerts(basis: Basis, muted: ReadonlySet<AlertSwitch>): LocalAlert[] {
  const { today } = basis.moment;
  return datesBetween(today, addDays(today, WINDOW_DAYS - 1)).flatMap((date) => [
    ...(muted.has('own-risk') ? [] : riskAlertOn(basis, date)),
    ...(muted.has('reminders') ? [] : reminderOn(basis, date)),
  ]);
}
