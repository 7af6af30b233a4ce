import { SUNDAY, weekdayOf } from '../time/dates';
import { counted } from '../wording';
import { isCovered } from './days';
import type { Risk, Standing } from './standing';
import { type Week, sessionsToHold } from './weeks';

export const AT_RISK_ALERT_TIME = '09:00';

export interface Wording {
  title: string;
  body: string;
}

const OWN_TITLES: Record<Risk, string> = {
  'add-a-day': 'Add a day this week',
  'last-chance': 'Last chance this week',
  'out-of-reach': 'This week is out of reach',
};

const NUMBERS = ['No', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'];

/** What the sessions that a week still needs would do, as a verb and its object. */
export function stakeOf({ week, streak }: Standing): [verb: string, object: string] {
  if (week.pausedDays > 0) return streak.current > 0 ? ['hold', 'your streak'] : ['cover', 'this week'];
  return streak.current > 0 ? ['keep', 'your streak'] : ['start', 'your streak'];
}

function whenItHelps({ week, today }: Standing): string {
  if (weekdayOf(today) === SUNDAY) return 'today';
  return week.days.some(({ date, state }) => date === today && isCovered(state))
    ? 'after today'
    : 'by Sunday';
}

function whatItTakes(risk: Risk, standing: Standing): string {
  const { week } = standing;
  const needed = sessionsToHold(week);
  if (risk === 'out-of-reach')
    return `Too few days are left for ${counted(needed, 'more session')}. Monday starts fresh.`;
  const [verb, object] = stakeOf(standing);
  const [sessions, does] = needed === 1 ? ['session', `${verb}s`] : ['sessions', verb];
  return `${NUMBERS[needed]} ${week.sessions > 0 ? 'more' : sessions} ${whenItHelps(standing)} ${does} ${object}.`;
}

/** "One more by Sunday keeps your streak." */
export function describeOwnRisk(risk: Risk, standing: Standing): Wording {
  const comfort = standing.week.warmUp ? ' You have nothing to lose yet.' : '';
  return { title: OWN_TITLES[risk], body: whatItTakes(risk, standing) + comfort };
}

export function describePartnerRisk(risk: Risk, week: Week, name: string): Wording {
  const needs = `${name} needs ${counted(sessionsToHold(week), 'more session')}`;
  switch (risk) {
    case 'add-a-day':
      return { title: `${name}’s week is at risk`, body: `${needs} and has to add a day. A nudge may help.` };
    case 'last-chance':
      return { title: `Last chance for ${name}`, body: `${needs}, with no day to spare. A nudge may help.` };
    case 'out-of-reach':
      return {
        title: `${name}’s week is out of reach`,
        body: `${needs}, with too few days left. Say hello.`,
      };
  }
}
