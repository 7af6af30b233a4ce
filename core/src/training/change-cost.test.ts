import { expect, test } from 'vitest';
import { FIRST_MONDAY, diary, noonOn, saving } from '../testing/scenarios';
import { addDays } from '../time/dates';
import { costOfChange } from './change-cost';

const zoneAt = (hours) => [{ fromMs: 0, minutes: hours * 60 }];
const withFacts = (basis, facts) => ({ ...basis, ledger: { settled: null, facts } });
const routine = (changes) => (basis) =>
  withFacts(basis, saving(basis.ledger.facts, basis.moment.today, changes));
const noHolidays = (basis) => withFacts(basis, { ...basis.ledger.facts, holidays: [] });
const zone = (hours, days) => (basis) => ({
  ...basis,
  offsets: zoneAt(hours),
  moment: { ...basis.moment, today: addDays(basis.moment.today, days) },
});

test.each([
  ['resuming on Sunday after a Friday pause', 'DDD.... ....P..', routine({}), 'endangers-week'],
  ['the same after training that day', 'DDD.... ....P.D', routine({}), undefined],
  ['the same with no streak to lose', '....... ....P..', routine({}), undefined],
  ['resuming on Monday', 'DDD.... ....P.. .', routine({}), undefined],
  ['resuming with enough training days left', 'DDD...P ...', routine({}), undefined],
  ['pausing', 'DDD.... ...', routine({ paused: true }), undefined],
  ['a target that is out of reach', 'DDD.... D...', routine({ sessionsPerWeek: 6 }), 'loses-week'],
  ['a target with no day to spare', 'DDD.... D...', routine({ sessionsPerWeek: 5 }), 'endangers-week'],
  ['a target with a day to spare', 'DDD.... D...', routine({ sessionsPerWeek: 4 }), undefined],
  ['a higher target in a week already lost', 'DDD.... .......', routine({ sessionsPerWeek: 6 }), undefined],
  ['deleting the holiday that qualified the week', 'DDD.... DDH', noHolidays, 'lowers-streak'],
  ['the same with too few days left', 'DDD.... HHH....', noHolidays, 'loses-week'],
  ['a zone where Sunday at 2/3 is over', 'DDD.... DD.....', zone(14, 1), 'lowers-streak'],
  ['the same with no streak', '....... DD.....', zone(14, 1), 'loses-week'],
  ['the same at 3/3', 'DDD.... DDD....', zone(14, 1), undefined],
  ['a zone where Sunday at 2/3 ends sooner', 'DDD.... DD.....', zone(9, 0), 'shortens-week'],
  ['a zone where a qualified week is yet to begin', 'DDD.... H', zone(-13, -1), undefined],
])('%s', (_, picture, change, kind) => {
  const today = addDays(FIRST_MONDAY, picture.replaceAll(' ', '').length - 1);
  const before = withFacts({ moment: noonOn(today), offsets: zoneAt(0) }, diary(picture));
  expect(costOfChange(before, change(before))?.kind).toBe(kind);
});
