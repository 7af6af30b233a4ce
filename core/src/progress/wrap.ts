import { z } from 'zod';
import { UNKNOWN_PLACE } from '../check-ins/verdict';
import { type Week, weekSchema } from '../training/weeks';
import { counted, formatDate } from '../wording';

export const WRAP_PUBLISHED_AT = '08:00';

const TIPS_SHOWN = 2;
const NOON = '12:00';

export const wrapSchema = z.object({
  week: weekSchema,
  streakBefore: z.number(),
  streakAfter: z.number(),
  topPlace: z.object({ name: z.string(), sessions: z.number() }).nullable(),
  tips: z.array(z.string()),
});
export type Wrap = z.infer<typeof wrapSchema>;

interface Visit {
  placeName: string;
  localTime: string;
}

export interface WeekInReview {
  week: Week;
  streakBefore: number;
  streakAfter: number;
  /** The counted check-ins. */
  visits: Visit[];
  /** Check-ins made outside every saved place. */
  outsidePlaces: number;
  stillPaused: boolean;
  hasPartner: boolean;
}

/** A training day after the week's work was done is no miss. */
function firstMissedDay({ days, outcome }: Week): string | undefined {
  const lastNeeded =
    outcome === 'qualified' ? days.findLastIndex(({ state }) => state === 'done') : days.length;
  return days.slice(0, lastNeeded).find(({ state }) => state === 'missed')?.date;
}

/** The first week is often only a few days long, so falling short in it says nothing about the target. */
const fellShort = ({ outcome, warmUp }: Week): boolean => outcome === 'missed' && !warmUp;

const isYetToReturn = ({ days }: Week): boolean =>
  days.findLast(({ state }) => state === 'holiday' || state === 'done')?.state === 'holiday';

/** Most useful first. The last two fit any week, so there are always enough. */
const TIP_RULES: ((review: WeekInReview) => string | false | undefined)[] = [
  ({ outsidePlaces }) =>
    outsidePlaces > 0 &&
    `${counted(outsidePlaces, 'check-in')} fell outside your saved places. Add that place in Settings, and the next will count.`,
  ({ stillPaused }) =>
    stillPaused && 'Your routine is paused. When you are ready, resume with a target that feels easy.',
  ({ week, stillPaused }) =>
    week.outcome === 'paused' && !stillPaused && 'After a pause, make your first week back a gentle one.',
  ({ week }) =>
    week.outcome === 'missed' &&
    week.warmUp &&
    'That was your warm-up week. This is your first full one, so train early in it.',
  ({ week }) =>
    fellShort(week) &&
    week.sessions === 0 &&
    'Start small: plan one short session early in the week, and pack your bag the night before.',
  ({ week }) =>
    fellShort(week) &&
    week.shortfall === 1 &&
    'You were one session short. Any day counts, planned or not, so a missed one can be made up.',
  ({ week }) =>
    fellShort(week) &&
    week.shortfall > 1 &&
    `A target of ${week.sessionsPerWeek} may be too many for now. A lower one that you hit builds a streak.`,
  ({ week }) => {
    // The day of signing up may have been all but over.
    const missed = !week.warmUp && week.sessions > 0 && firstMissedDay(week);
    return (
      missed &&
      `You missed ${formatDate(missed, 'EEEE')}. If that day is often hard, swap it for another in your routine.`
    );
  },
  ({ week }) => isYetToReturn(week) && 'After time away, make your first session back an easy one.',
  ({ week }) =>
    week.excused > 0 && 'A skip covered a day. Training early in the week leaves room for surprises later.',
  ({ week }) =>
    week.sessions === week.days.length && 'You trained on all seven days. A rest day helps you recover.',
  ({ week }) =>
    week.sessions > week.sessionsPerWeek &&
    week.sessions < week.days.length &&
    `You beat your target by ${week.sessions - week.sessionsPerWeek}. If that felt easy, raise it by one.`,
  ({ hasPartner }) =>
    !hasPartner &&
    'Invite a partner. They see your check-ins, and can excuse a day when life gets in the way.',
  ({ visits }) =>
    visits.length > 1 &&
    visits.every(({ localTime }) => localTime < NOON) &&
    'All your sessions were in the morning. Keep that slot free this week.',
  ({ streakAfter }) =>
    streakAfter > 0
      ? `Meet your next target to make it ${counted(streakAfter + 1, 'week')} in a row.`
      : 'One full week is all that a new streak takes.',
  () => 'Put your next sessions in your diary, like any other appointment.',
];

/** A tie goes to the place visited first. */
function topPlaceOf(visits: Visit[]): Wrap['topPlace'] {
  const tallies = visits
    .filter(({ placeName }) => placeName !== UNKNOWN_PLACE)
    .map(({ placeName: name }) => ({
      name,
      sessions: visits.filter(({ placeName }) => placeName === name).length,
    }));
  return tallies.sort((first, second) => second.sessions - first.sessions)[0] ?? null;
}

/** The week in one line, for the wrap's notification. */
export function describeWeek({ outcome, sessions, excused, target, warmUp }: Week): string {
  if (warmUp && outcome === 'missed') return 'Last week was your warm-up. Your streak can start this week.';
  const skips = excused > 0 ? ` and ${counted(excused, 'excused day')}` : '';
  const trained = `${counted(sessions, 'session')}${skips} last week`;
  if (outcome === 'paused') return `${trained}, and your pause covered the rest.`;
  return target === 0
    ? `${trained}, and your holiday covered the target.`
    : `${trained}, against a target of ${target}.`;
}

export function wrapOf(review: WeekInReview): Wrap {
  const { week, streakBefore, streakAfter, visits } = review;
  const tips = TIP_RULES.flatMap((rule) => rule(review) || []).slice(0, TIPS_SHOWN);
  return { week, streakBefore, streakAfter, topPlace: topPlaceOf(visits), tips };
}
