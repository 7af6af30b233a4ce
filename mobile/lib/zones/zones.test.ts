import { searchZones, zonesDiffer } from '.';

const ZONES = ['America/New_York', 'America/Sao_Paulo', 'America/St_Johns', 'Europe/Berlin'].map((name) => ({
  name,
  offsetMinutes: 0,
}));

test.each([
  [' new york', ['America/New_York']],
  ['america/new_y', ['America/New_York']],
  ['São Paulo', ['America/Sao_Paulo']],
  ["St. John's", ['America/St_Johns']],
  ['(', []],
])('searching for "%s"', (typed, names) => {
  expect(searchZones(ZONES, typed).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['UK', 'Europe/London'],
  ['Pacific time', 'America/Los_Angeles'],
  ['Eastern Standard Time', 'America/New_York'],
  ['mumbai', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['CET', 'Europe/Berlin'],
  ['GMT +5:30', 'Asia/Kolkata'],
  ['utc-8', 'America/Los_Angeles'],
])('"%s" finds %s first', (typed, name) => {
  const zones = Object.entries({
    'Pacific/Fiji': 720,
    'Europe/Kyiv': 120,
    'Europe/Athens': 120,
    'America/Indiana/Knox': -360,
    'America/Los_Angeles': -480,
    'America/New_York': -300,
    'Asia/Kolkata': 330,
    'Europe/Berlin': 60,
    'Europe/London': 0,
  }).map(([name, offsetMinutes]) => ({ name, offsetMinutes }));
  expect(searchZones(zones, typed)[0]?.name).toBe(name);
});

test.each([
  ['another zone', 'Europe/Berlin', 60, true],
  ['an alias', 'Asia/Calcutta', 330, false],
  ['the same zone with stale rules', 'Asia/Kolkata', 300, false],
])('%s', (_case, name, offsetMinutes, differs) => {
  const account = { timezone: 'Asia/Kolkata', offsets: [{ fromMs: 0, minutes: 330 }] };
  expect(zonesDiffer({ name, offsetMinutes }, account, Date.parse('2027-01-04T10:00Z'))).toBe(differs);
});
