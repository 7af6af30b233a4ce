import type { Handlers } from '../../platform/http/handlers';
import { transact } from '../../platform/transaction';
import { createPlace, readPlaces, updatePlace } from './places';

export const placeHandlers = {
  async listPlaces({ userId }, { db }) {
    const places = await readPlaces(db, userId);
    return { places: places.map(({ id, name, lat, lng, radiusM }) => ({ id, name, lat, lng, radiusM })) };
  },

  createPlace: ({ userId, body }, services) => transact(services, (tx) => createPlace(tx, userId, body)),

  updatePlace: ({ userId, params, body }, services) =>
    transact(services, (tx) => updatePlace(tx, userId, { ...params, ...body })),

  async deletePlace({ userId, params: { id } }, { db }) {
    await db
      .deleteFrom('places')
      .where((row) => row.and({ id, userId }))
      .execute();
  },
} satisfies Partial<Handlers>;
