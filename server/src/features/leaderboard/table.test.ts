import { HOUR_MS, MINUTE_MS } from '@fitness/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { northOfGym } from '../../testing';
import { groupIn } from '../../testing/group-scene';
import { formGroup, join, leaderboardOf, standingsOf, trainAt, usersIn } from '../../testing/groups';
import { bookHoliday } from '../../testing/holidays';
import { alerts, askToSkip, decide, pair } from '../../testing/partners';
import { serverForTest } from '../../testing/vitest';

const BERLIN = 'Europe/Berlin';
const WORLDWIDE = { Lea: 'America/Los_Angeles', Ben: BERLIN, Kai: 'Pacific/Kiritimati' };

test('a day scores once, and unverified check-ins and skips score nothing', async () => {
  const { clock, group, Ada, Ben, Cy } = await groupIn({ Ada: BERLIN, Ben: BERLIN, Cy: BERLIN });
  expect(await standingsOf(Cy, group)).toEqual(['- Ada 0', '- Ben 0', '- Cy 0']);

  await Ada.savePlace();
  await Ada.checkIn(northOfGym(151));
  await Ada.checkIn({ mocked: true });
  await pair(Ben, Cy);
  await decide(Cy, await askToSkip(Ben, Cy, '2027-01-06'));
  await trainAt(clock, Cy, '2027-01-04T13:00Z', '2027-01-04T18:00Z');
  expect(await standingsOf(Ada, group)).toEqual(['1 Cy 1', '- Ada 0', '- Ben 0']);

  await trainAt(clock, Cy, '2027-01-05T13:00Z', '2027-01-06T13:00Z');
  await Ada.saveRoutine({ paused: true });
  const [cy, ada, ben] = (await leaderboardOf(Ada, group)).rows;
  expect(cy).toMatchObject({ checkIns: 3, target: 3, streak: 1, absence: null });
  expect(ada.absence).toBe('paused');
  expect(ben.days.join(' ')).toBe('missed rest excused rest upcoming rest rest');
});

test('a tie goes to the earlier capture, not the earlier upload, and then to whoever joined first', async () => {
  const { group, Ada, Ben, Cy } = await groupIn({ Ada: BERLIN, Ben: BERLIN, Cy: BERLIN });
  await Ben.checkIn();
  await Ada.checkIn();
  await Cy.checkIn({ capturedAt: '2027-01-04T09:00:00Z' });
  expect((await leaderboardOf(Ben, group)).rows).toMatchObject([
    { displayName: 'Cy', rank: 1, lostTieBy: null },
    { displayName: 'Ada', rank: 2, lostTieBy: 'earlier-check-in' },
    { displayName: 'Ben', rank: 3, lostTieBy: 'joined-first' },
  ]);
});

test('one instant scores by each member’s own date, and everyone sees the same table', async () => {
  const { clock, group, Lea, Ben, Kai } = await groupIn(WORLDWIDE);
  const everyone = [Lea, Ben, Kai];
  for (const person of everyone) await trainAt(clock, person, '2027-01-11T04:30Z');

  expect(await Promise.all(everyone.map((person) => leaderboardOf(person, group)))).toMatchObject([
    { week: '2027-W01', endsAt: '2027-01-11T08:00:00.000Z', finalAt: '2027-01-11T14:00:00.000Z' },
    { week: '2027-W02', endsAt: '2027-01-17T23:00:00.000Z', finalAt: '2027-01-18T14:00:00.000Z' },
    { week: '2027-W02', endsAt: '2027-01-17T10:00:00.000Z', finalAt: '2027-01-18T14:00:00.000Z' },
  ]);
  expect(await standingsOf(Lea, group)).toEqual(['1 Lea 1', '- Ben 0', '- Kai 0']);
  expect(await standingsOf(Ben, group)).toEqual(['1 Ben 1', '2 Kai 1', '- Lea 0']);
  for (const week of ['2027-W01', '2027-W02']) {
    const [first, ...rest] = await Promise.all(everyone.map((person) => leaderboardOf(person, group, week)));
    for (const { rows } of rest) expect(rows).toEqual(first.rows);
  }
});

test('week 53 spans the new year, up to its Sunday evening', async () => {
  const { clock, group, Ben } = await groupIn({ Ben: BERLIN }, '2026-12-28T12:00Z');
  await trainAt(clock, Ben, '2026-12-29T12:00Z', '2027-01-03T19:00Z');
  expect(await leaderboardOf(Ben, group)).toMatchObject({ week: '2026-W53', rows: [{ checkIns: 2 }] });

  await trainAt(clock, Ben, '2027-01-03T23:00Z');
  const board = await leaderboardOf(Ben, group);
  expect(board).toMatchObject({ week: '2027-W01', firstWeek: '2026-W53', rows: [{ checkIns: 1 }] });
  expect(await standingsOf(Ben, group, ' 2026-w53')).toEqual(['1 Ben 2']);
  for (const week of ['2027-W53', '2027-W00', '2027-01-04']) {
    await expect(leaderboardOf(Ben, group, week)).rejects.toThrow('Use a real week');
  }
});

test.each([
  ['spring', '2027-03-22T12:00Z', '2027-03-28T22:00:00.000Z', '2027-03-29T04:00:00.000Z'],
  ['autumn', '2027-10-25T12:00Z', '2027-10-31T23:00:00.000Z', '2027-11-01T05:00:00.000Z'],
])('a week with the %s clock change ends and closes by the wall clock', async (_, start, endsAt, finalAt) => {
  const { clock, group, Ben } = await groupIn({ Ben: BERLIN }, start);
  const { week, ...board } = await leaderboardOf(Ben, group);
  expect(board).toMatchObject({ endsAt, finalAt });

  await trainAt(clock, Ben, Date.parse(endsAt) - 1, endsAt);
  clock.set(Date.parse(finalAt) - 1);
  expect(await leaderboardOf(Ben, group, week)).toMatchObject({ finalAt, rows: [{ checkIns: 1 }] });
  clock.set(finalAt);
  expect(await leaderboardOf(Ben, group, week)).toMatchObject({ finalAt: null, rows: [{ checkIns: 1 }] });
});

test('a late offline check-in lands in its own week', async () => {
  const { clock, group, Ada, Ben } = await groupIn({ Ada: BERLIN, Ben: BERLIN });
  await trainAt(clock, Ada, '2027-01-10T22:45Z');
  const capturedAt = '2027-01-10T22:30:00Z';
  clock.set('2027-01-11T04:29Z');
  await Ben.checkIn({ capturedAt });
  clock.set('2027-01-11T04:31Z');
  await expect(Ada.checkIn({ capturedAt })).rejects.toMatchObject({ code: 'too-late' });

  expect(await standingsOf(Ada, group, '2027-W01')).toEqual(['1 Ben 1', '2 Ada 1']);
  expect(await standingsOf(Ada, group)).toEqual(['- Ada 0', '- Ben 0']);
});

test('the week of joining counts whole, and a newcomer is absent from earlier ones', async () => {
  const { server, clock, group, Ada } = await groupIn({ Ada: BERLIN });
  const { Ben, Cy } = await usersIn(server, { Ben: BERLIN, Cy: BERLIN });
  await Cy.checkIn();
  await trainAt(clock, Ben, '2027-01-05T12:00Z', '2027-01-06T12:00Z');
  clock.set('2027-01-10T22:59Z');
  await join(Ben, group);
  clock.set('2027-01-10T23:00Z');
  await join(Cy, group);

  expect(await standingsOf(Ada, group, '2027-W01')).toEqual(['1 Ben 2', '- Ada 0']);
  expect(await standingsOf(Ada, group)).toEqual(['- Ada 0', '- Ben 0', '- Cy 0']);
});

test('being overtaken is told once a day for each group, and never to someone on 0', async () => {
  const { clock, Ada, Ben, Cy, Di } = await groupIn({ Ada: BERLIN, Ben: BERLIN, Cy: BERLIN, Di: BERLIN });
  await formGroup(Ada, Ben);
  const told = async (person) =>
    (await alerts(person, 'overtaken')).map(({ title, body }) => `${title}. ${body}`);
  const byBen = 'Ben overtook you. You are now 2nd in Dawn Patrol.';

  await trainAt(clock, Ada, '2027-01-04T12:00Z');
  await trainAt(clock, Ben, '2027-01-04T13:00Z');
  await trainAt(clock, Cy, '2027-01-04T14:00Z');
  expect(await told(Ada)).toEqual([]);

  await trainAt(clock, Ben, '2027-01-05T12:00Z');
  await trainAt(clock, Cy, '2027-01-05T13:00Z');
  expect(await told(Ada)).toEqual([byBen, byBen]);

  await trainAt(clock, Di, '2027-01-05T14:00Z', '2027-01-05T23:00Z');
  expect(await told(Ada)).toEqual(['Di overtook you. You are now 4th in Dawn Patrol.', byBen, byBen]);
  for (const person of [Ben, Cy, Di]) expect(await told(person)).toEqual([]);
});

test('the order of uploads never changes the table', async () => {
  const server = await serverForTest();
  // The hours before each of these hold a midnight: Kiritimati's, then Berlin's and Los Angeles's, which end the week.
  const uploadTimes = ['2027-01-09T13:00Z', '2027-01-11T02:00Z', '2027-01-11T11:00Z'].map(Date.parse);
  // Each is at least two hours from that midnight: of one visit across it, the first to arrive is what counts.
  const halfHoursAgo = fc.constantFrom(0, 1, 2, 10, 11);
  const capture = fc.record({ who: fc.nat(2), batch: fc.nat(2), halfHoursAgo });

  async function tablesAfter(captures, atOnce) {
    server.clock.set('2027-01-09T00:00Z');
    const people = Object.values(await usersIn(server, WORLDWIDE));
    const group = await formGroup(...people);
    for (const [index, nowMs] of uploadTimes.entries()) {
      server.clock.set(nowMs);
      const uploads = [];
      for (const { who, halfHoursAgo } of captures.filter(({ batch }) => batch === index)) {
        const capturedAt = new Date(nowMs - halfHoursAgo * 30 * MINUTE_MS).toISOString();
        uploads.push(people[who].checkIn({ capturedAt }));
        if (!atOnce) await uploads.at(-1);
      }
      await Promise.all(uploads);
    }
    server.clock.advance(3 * HOUR_MS);
    const boards = [await leaderboardOf(people[0], group, '2027-W01'), await leaderboardOf(people[0], group)];
    return boards.flatMap(({ rows }) => rows.map((row) => ({ ...row, userId: null })));
  }

  const orders = fc
    .array(capture, { minLength: 9, maxLength: 12 })
    .chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));
  const property = fc.asyncProperty(orders, fc.boolean(), async ([captures, shuffled], atOnce) => {
    const expected = await tablesAfter(captures, false);
    expect(expected.some(({ rank }) => rank === 2)).toBe(true);
    expect(await tablesAfter(shuffled, atOnce)).toEqual(expected);
  });
  await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
});

test('a week that has not begun does not tell the group when someone will be away', async () => {
  const { group, Ada, Ben } = await groupIn({ Ada: BERLIN, Ben: BERLIN });
  const before = await leaderboardOf(Ben, group, '2027-W10');
  await bookHoliday(Ada, '2027-03-09', '2027-03-12');
  expect(await leaderboardOf(Ben, group, '2027-W10')).toEqual(before);
});
