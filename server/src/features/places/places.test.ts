import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { GYM } from '../../testing';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

test('a place is saved once, edited and deleted', async () => {
  const ada = await (await serverForTest()).signIn();
  const id = randomUUID();
  await ada.call('createPlace', { body: { id: id.toUpperCase(), name: 'Gym', ...GYM } });
  await ada.savePlace({ id });
  expect(await ada.call('listPlaces')).toEqual({ places: [{ id, name: 'Gym', ...GYM, radiusM: 150 }] });

  const edited = { name: 'Pool', lat: -33.856784, lng: 151.215297, radiusM: 500 };
  await ada.call('updatePlace', { params: { id }, body: edited });
  expect(await ada.call('listPlaces')).toEqual({ places: [{ id, ...edited }] });

  await ada.call('deletePlace', { params: { id } });
  await ada.call('deletePlace', { params: { id } });
  expect(await ada.call('listPlaces')).toEqual({ places: [] });
});

test("nobody can see or change another user's place", async () => {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const place = await ada.savePlace();

  await expect(ben.savePlace(place)).rejects.toMatchObject({ status: 409, code: 'id-taken' });
  await expect(
    ben.call('updatePlace', { params: place, body: { ...place, name: 'Mine' } }),
  ).rejects.toMatchObject({ status: 404 });
  await ben.call('deletePlace', { params: place });
  expect(await ben.call('listPlaces')).toEqual({ places: [] });
  expect(await ada.call('listPlaces')).toEqual({ places: [place] });
});

test('the cap of 50 holds when places arrive together', TWO_SERVERS, async () => {
  const ada = await (await serverForTest()).signIn();
  const results = await Promise.allSettled(Array.from({ length: 53 }, () => ada.savePlace()));
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(3).fill('too-many-places'));
  expect((await ada.call('listPlaces')).places).toHaveLength(50);
});
