import { splitAtLinks } from './links';
import { breaksBefore } from './runs';

test.each([
  ['See https://example.com/a?b=1&c=2.', ['https://example.com/a?b=1&c=2']],
  ['(http://example.com/run), or HTTPS://example.org!', ['http://example.com/run', 'HTTPS://example.org']],
  ['“https://example.com/a”… https://example.com/b…', ['https://example.com/a', 'https://example.com/b']],
  ['https://example.com/wiki/Squat_(exercise)?', ['https://example.com/wiki/Squat_(exercise)']],
  ['www.example.com/a💪🏽\nat six ❤️', ['https://www.example.com/a']],
  ['javascript:alert(1) ftp://example.com file:///a fitness-accountability://inbox', []],
  ['done.so tired, mail sam@example.com or https://', []],
])('the links in %j, with no text lost', (message, links) => {
  const parts = splitAtLinks(message);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(links);
  expect(parts.map(({ text }) => text).join('')).toBe(message);
});

test('a run ends with another writer, a card, a pause or the day', () => {
  const nowMs = Date.parse('2027-01-06T10:04');
  const sent = (time: string) => ({ type: 'text', senderId: 'sam', createdAt: `2027-01-${time}` });
  const first = sent('06T10:00');
  expect(breaksBefore(sent('06T10:05'), first, nowMs)).toEqual({ startsRun: false });
  expect(breaksBefore({ ...first, createdAt: undefined }, first, nowMs)).toEqual({ startsRun: false });
  expect(breaksBefore(sent('06T10:06'), first, nowMs)).toEqual({ startsRun: true });
  expect(breaksBefore(first, { ...first, senderId: 'ada' }, nowMs)).toEqual({ startsRun: true });
  expect(breaksBefore(first, { ...first, type: 'checkin' }, nowMs)).toEqual({ startsRun: true });
  expect(breaksBefore(sent('05T00:01'), sent('04T23:59'), nowMs)).toEqual({
    day: 'Yesterday',
    startsRun: true,
  });
  expect(breaksBefore(sent('04T23:59'), undefined, nowMs).day).toBe('Monday 4 January');
});
