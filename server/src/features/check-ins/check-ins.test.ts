import { DAY_MS, MINUTE_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { northOfGym } from '../../testing';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

async function setUp() {
  const server = await serverForTest();
  const ada = await server.signIn();
  await ada.saveRoutine();
  const listed = async () =>
    (await ada.call('listCheckIns', { query: { from: '2027-01-01', to: '2027-01-31' } })).checkIns;
  const sessions = async () => (await ada.call('getHome')).week.sessions;
  return { server, clock: server.clock, ada, listed, sessions };
}

test('only the first verified check-in of a day counts', async () => {
  const { clock, ada, listed, sessions } = await setUp();
  const { id: placeId } = await ada.savePlace();
  for (const [fix, verified, counted, total] of [
    [{ ...northOfGym(151), placeId, placeName: 'Mitte' }, false, false, 0],
    [{ mocked: true }, false, false, 0],
    [{ ...northOfGym(149), accuracyM: 100, placeName: 'Mitte' }, true, true, 1],
    [{ accuracyM: 0 }, true, false, 1],
  ]) {
    clock.advance(MINUTE_MS);
    expect(await ada.checkIn(fix)).toMatchObject({ date: '2027-01-04', verified, counted });
    expect(await sessions()).toBe(total);
  }
  expect(await listed()).toMatchObject([
    { verdict: 'outside-places', placeName: 'Mitte', atSavedPlace: false },
    { verdict: 'mocked' },
    { verdict: 'counted', placeName: 'Iron Works', atSavedPlace: true, localTime: '12:03' },
    { verdict: 'already-counted' },
  ]);
});

test('with no places of my own, anywhere is a verified, unregistered place', async () => {
  const { server, ada, listed } = await setUp();
  const ben = await server.signIn();
  const { id: placeId } = await ben.savePlace();
  await ben.checkIn();
  expect(await ada.checkIn({ placeId })).toMatchObject({ verified: true, counted: true });
  expect(await listed()).toMatchObject([{ placeName: 'Unknown place', atSavedPlace: false }]);
});

test('the earliest capture counts even when it arrives last', async () => {
  const { ada, listed, sessions } = await setUp();
  const later = await ada.draftCheckIn();
  const firstAnswer = await ada.call('createCheckIn', { body: later });
  const earlier = await ada.checkIn({ capturedAt: '2027-01-04T10:00:00+01:00' });

  expect(await listed()).toMatchObject([
    { id: earlier.id, verdict: 'counted', capturedAt: '2027-01-04T09:00:00.000Z', sentLate: true },
    { id: later.id, verdict: 'already-counted', sentLate: false },
  ]);
  expect(await sessions()).toBe(1);
  expect(await ada.call('createCheckIn', { body: later })).toEqual(firstAnswer);
});

test('sending an id again returns the first answer and adds nothing, however late', TWO_SERVERS, async () => {
  const { server, clock, ada, listed } = await setUp();
  const body = await ada.draftCheckIn();
  const send = (changes) => ada.call('createCheckIn', { body: { ...body, ...changes } });
  const [first, ...repeats] = await Promise.all([send(), send(), send(), send()]);
  clock.advance(30 * DAY_MS);
  await server.restart();

  expect(first.counted).toBe(true);
  expect([...repeats, await send({ id: body.id.toUpperCase(), mocked: true })]).toEqual(Array(4).fill(first));
  expect(await listed()).toHaveLength(1);
});

test('of check-ins that arrive together, the earliest capture is the one counted', TWO_SERVERS, async () => {
  const { ada, listed, sessions } = await setUp();
  const drafts = await Promise.all(
    [5, 2, 7, 0, 3, 6, 1, 4].map((minute) =>
      ada.draftCheckIn({ capturedAt: `2027-01-04T11:0${minute}:00Z` }),
    ),
  );
  await Promise.all(drafts.map((body) => ada.call('createCheckIn', { body })));
  expect((await listed()).map(({ verdict }) => verdict)).toEqual([
    'counted',
    ...Array(7).fill('already-counted'),
  ]);
  expect(await sessions()).toBe(1);
});

test(
  "another user's id or photo, or a used photo, is refused, and nothing is lost",
  TWO_SERVERS,
  async () => {
    const { server, ada, listed } = await setUp();
    const ben = await server.signIn();
    const { id } = await ben.checkIn();
    const photoKey = await ada.uploadPhoto();

    await expect(ada.checkIn({ id, photoKey })).rejects.toMatchObject({ status: 409, code: 'id-taken' });
    await expect(ben.checkIn({ photoKey })).rejects.toMatchObject({ status: 400, code: 'photo-unavailable' });
    const race = await Promise.allSettled([ada.checkIn({ photoKey }), ada.checkIn({ photoKey })]);
    expect(race.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['photo-unavailable']);
    expect(await listed()).toMatchObject([{ photoKey, verdict: 'counted' }]);
  },
);

test.each([
  ['2027-01-11T05:29Z', { date: '2027-01-10', counted: true }, 1],
  ['2027-01-11T05:31Z', { status: 400, code: 'too-late' }, 0],
  ['2027-01-10T23:28Z', { date: '2027-01-10', counted: true }, 1],
  ['2027-01-10T23:27:59Z', { status: 400, code: 'captured-in-future' }, 0],
])('captured on Sunday at 23:30 and received at %s', async (receivedAt, answer, streak) => {
  const { clock, ada } = await setUp();
  await ada.saveRoutine({ sessionsPerWeek: 1 });
  clock.set(receivedAt);
  expect(await ada.checkIn({ capturedAt: '2027-01-10T23:30Z' }).catch((refusal) => refusal)).toMatchObject(
    answer,
  );
  expect((await ada.call('getHome')).streak.current).toBe(streak);
});

test('changing places never changes an earlier check-in', async () => {
  const { ada, listed } = await setUp();
  const place = await ada.savePlace();
  await ada.checkIn();
  await ada.checkIn({ ...northOfGym(1000), capturedAt: '2027-01-04T11:00:00Z' });
  const before = await listed();

  await ada.call('updatePlace', { params: place, body: { ...place, name: 'Moved', ...northOfGym(1000) } });
  await ada.call('deletePlace', { params: place });
  expect(await listed()).toEqual(before);
});
