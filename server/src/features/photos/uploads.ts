import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@fitness/core';
import { countTowardLimit, overDailyLimit } from '../../platform/daily-limits';
import { type Param, firstOrThrow, prepared } from '../../platform/database/prepared';
import type { ReadUpload } from '../../platform/http/handlers';
import type { Job } from '../../platform/jobs';
import { developPhoto } from '../../platform/photos/develop';
import { PHOTO_SIZES, fileNameOf } from '../../platform/photos/store';
import { invalid, unavailable } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { type Tx, transact } from '../../platform/transaction';
import { turns } from '../../platform/turns';
import { erasePhotos, removePhotoFiles } from './files';

const UNCLAIMED_KEPT_MS = DAY_MS;

/** Each user has one photo at a time in the shared queue, so that sending many puts nobody else further back. */
const inUsersTurn = turns({ atOnce: 1, maxWaiting: 100 });

type Purpose = 'check-in' | 'profile';

/** Past the day's limit, a check-in's photo takes the place of the oldest unclaimed upload, whose key is returned. */
async function recordUpload(
  tx: Tx,
  userId: string,
  photoKey: string,
  purpose: Purpose,
): Promise<string | undefined> {
  const { db, nowMs } = tx;
  const isWithinLimit = await countTowardLimit(tx, userId, 'photos');
  if (!isWithinLimit && purpose === 'profile') throw overDailyLimit(tx, 'photos');
  const replaced = isWithinLimit ? undefined : await dropOldestUpload(tx, userId);
  await db.insertInto('uploads').values({ photoKey, userId, uploadedAtMs: nowMs }).execute();
  return replaced;
}

async function dropOldestUpload(tx: Tx, userId: string): Promise<string | undefined> {
  const own = tx.db.selectFrom('uploads').select('photoKey').where('userId', '=', userId);
  const dropped = await tx.db
    .deleteFrom('uploads')
    .where('photoKey', '=', own.orderBy('uploadedAtMs').limit(1))
    .returning('photoKey')
    .executeTakeFirst();
  if (dropped) await erasePhotos(tx, [dropped.photoKey]);
  return dropped?.photoKey;
}

export function storePhoto(
  services: Services,
  userId: string,
  readUpload: ReadUpload,
  purpose: Purpose,
): Promise<string> {
  return inUsersTurn(userId, async () => {
    const developed = await developPhoto(readUpload, purpose === 'profile' ? 'square' : 'whole');
    const photoKey = randomUUID();
    // The row goes first, so that files left by a crash are swept with it.
    const replaced = await transact(services, (tx) => recordUpload(tx, userId, photoKey, purpose));
    try {
      // Without waiting for its job: a minute's worth of uploads would be far past the limit.
      if (replaced) await removePhotoFiles(services, replaced);
      await Promise.all(
        PHOTO_SIZES.map((size) => services.photos.put(fileNameOf(photoKey, size), developed[size])),
      );
    } catch (error) {
      throw unavailable('The server could not store the photo just now. Try again in a moment.', error);
    }
    return photoKey;
  });
}

const deleteUpload = prepared((db, upload: Param<{ photoKey: string; userId: string }>) =>
  db
    .deleteFrom('uploads')
    .where((row) => row.and(upload))
    .returning('photoKey'),
);

/** An upload can be claimed once, by the user who made it. */
export async function claimPhoto({ db }: Tx, userId: string, photoKey: string): Promise<void> {
  firstOrThrow(await deleteUpload(db, { photoKey, userId }), () =>
    invalid(
      'photo-unavailable',
      'That photo is not yours, or already belongs to a check-in. Take a new one.',
    ),
  );
}

export const sweepUploadsJob: Job = {
  kind: 'sweep-uploads',
  perpetual: true,
  async run(tx) {
    const stale = await tx.db
      .deleteFrom('uploads')
      .where('uploadedAtMs', '<=', tx.nowMs - UNCLAIMED_KEPT_MS)
      .returning('photoKey')
      .execute();
    await erasePhotos(
      tx,
      stale.map(({ photoKey }) => photoKey),
    );
    return tx.nowMs + MINUTE_MS;
  },
};
