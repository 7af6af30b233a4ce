import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fitness/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { proofTables } from '../../platform/database/migrations/008-proof';
import { northOfGym } from '../../testing';
import { askToSkip, decide, pair, stateOf } from '../../testing/partners';
import { serverForTest } from '../../testing/vitest';

async function setUp() {
  const server = await serverForTest();
  const { clock } = server;
  const ada = await server.signIn();
  await ada.saveRoutine();
  let place = await ada.savePlace();
  const listed = async () =>
    (await ada.call('listCheckIns', { query: { from: '2027-01-01', to: '2027-01-31' } })).checkIns;
  return {
    server,
    clock,
    ada,
    place,
    listed,
    visits: async () => (await listed()).map(({ visit }) => visit),
    /** A day for each change: the place is edited, and then checked in at. */
    async trainAfter(...edits) {
      for (const changes of edits) {
        clock.advance(DAY_MS);
        place = { ...place, ...changes };
        await ada.call('updatePlace', { params: place, body: place });
        await ada.checkIn();
      }
    },
  };
}

test('a visit is a day, and a place is new for three', async () => {
  const { clock, ada, listed, trainAfter } = await setUp();
  for (const fix of [northOfGym(900), {}, {}]) {
    clock.advance(1000);
    await ada.checkIn(fix);
  }
  await trainAfter({}, {}, { radiusM: 100 });
  expect((await listed()).map(({ visit, newPlace }) => `${visit} ${newPlace}`)).toEqual([
    'null false',
    '1 true',
    '1 true',
    '2 true',
    '3 true',
    '4 false',
  ]);
});

test('renaming, widening, moving or saving a place again restarts its record', async () => {
  const { clock, ada, place, visits, trainAfter } = await setUp();
  await trainAfter({}, {}, { name: 'Sofa' }, {}, { radiusM: 200 }, {}, northOfGym(10), {});
  clock.advance(DAY_MS);
  await ada.call('deletePlace', { params: place });
  await ada.savePlace(place);
  await ada.checkIn();
  clock.advance(DAY_MS);
  await ada.savePlace({ ...place, id: randomUUID(), ...northOfGym(6500) });
  await ada.checkIn(northOfGym(6500));
  expect(await visits()).toEqual([1, 2, 1, 2, 1, 2, 1, 2, 1, 1]);
});

test('a simulated location is no visit', async () => {
  const { ada, visits, trainAfter } = await setUp();
  await ada.checkIn({ mocked: true });
  await trainAfter({});
  expect(await visits()).toEqual([null, 1]);
});

test('a stored name that saving only tidies is not renamed', async () => {
  const { server, ada, visits, trainAfter } = await setUp();
  const name = 'Iron  Works';
  await server.services.db.updateTable('places').set({ name }).execute();
  await ada.checkIn();
  await trainAfter({ name, radiusM: 100 });
  expect(await visits()).toEqual([1, 2]);
});

test('a day that arrives late or is withdrawn renumbers the days after it', async () => {
  const { clock, ada, visits } = await setUp();
  const first = await ada.checkIn();
  clock.advance(1000);
  const second = await ada.checkIn();
  clock.set('2027-01-06T04:30Z');
  await ada.checkIn();
  await ada.checkIn({ capturedAt: '2027-01-05T23:30:00Z' });
  expect(await visits()).toEqual([1, 1, 2, 3]);
  await ada.call('withdrawCheckIn', { params: first });
  expect(await visits()).toEqual([null, 1, 2, 3]);
  await ada.call('withdrawCheckIn', { params: second });
  expect(await visits()).toEqual([null, null, 1, 2]);
});

test('one visit counts once across midnight, and leaves the new day open', async () => {
  const { clock, ada } = await setUp();
  const verdicts = [];
  for (const instant of ['2027-01-04T23:58Z', '2027-01-05T00:01Z', '2027-01-05T06:00Z']) {
    clock.set(instant);
    verdicts.push((await ada.checkIn()).verdict);
  }
  expect(verdicts).toEqual(['counted', 'same-visit', 'counted']);
});

test('a caption is tidied, optional and at most 280 characters', async () => {
  const { clock, ada, listed } = await setUp();
  for (const caption of ['  Legs <b>day</b> ', '  ', '💪'.repeat(280)]) {
    clock.advance(1000);
    await ada.checkIn({ caption });
  }
  await expect(ada.checkIn({ caption: 'x'.repeat(281) })).rejects.toThrow('at most 280');
  expect((await listed()).map(({ caption }) => caption)).toEqual(['Legs <b>day</b>', null, '💪'.repeat(280)]);
});

const BEFORE_VISITS = `
  drop table "questions";
  drop index "checkInsByPlace";
  alter table "checkIns" add column "newPlace" integer not null default 0;
  update "checkIns" set "newPlace" = 1 where coalesce("visit", 1) = 1;
  alter table "checkIns" drop column "visit";
  alter table "checkIns" drop column "placeVersion";
  alter table "checkIns" drop column "caption";
  alter table "skipRequests" drop column "wasApproved";
`;

test('history from before the upgrade counts, and a skip that it displaced can return', async () => {
  const { server, ada, listed, visits, trainAfter } = await setUp();
  const ben = await server.signIn();
  await pair(ada, ben);
  await ada.checkIn({ mocked: true });
  await trainAfter({}, {}, northOfGym(10), {}, { name: 'Renamed' }, {});
  const pending = await askToSkip(ada, ben, '2027-01-11');
  const approved = await decide(ben, await askToSkip(ada, ben, '2027-01-12'));
  await trainAfter({ radiusM: 200 }, {}, {});
  const before = await listed();

  for (const statement of (BEFORE_VISITS + proofTables).split(';').filter((text) => text.trim()))
    await sql.raw(statement).execute(server.services.db);
  await server.restart();
  expect(await listed()).toEqual(before);
  await trainAfter({});
  expect(await visits()).toEqual([null, 1, 2, 1, 2, 1, 2, 1, 2, 3, 4]);

  for (const params of before.slice(7, 9)) await ada.call('withdrawCheckIn', { params });
  expect([await stateOf(ada, pending), await stateOf(ada, approved)]).toEqual(['withdrawn', 'approved']);
});
