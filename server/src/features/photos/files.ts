import type { Db } from '../../platform/database/tables';
import { type Job, schedule } from '../../platform/jobs';
import { PHOTO_SIZES, fileNameOf, findPhoto } from '../../platform/photos/store';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';

export type PhotoTable = 'checkIns' | 'profilePhotos' | 'uploads';

/** Null if the file is lost, which trying again would not mend. */
export async function readPhoto({ photos, log }: Services, name: string): Promise<Buffer | null> {
  const bytes = await findPhoto(photos, name);
  if (!bytes) log.warn({ file: name }, 'A photo is missing from the store');
  return bytes;
}

/** Of a user's check-ins, profile and unclaimed uploads. */
export async function readPhotoKeys(db: Db, userId: string): Promise<string[]> {
  const keysIn = (table: PhotoTable) => db.selectFrom(table).select('photoKey').where('userId', '=', userId);
  const rows = await keysIn('checkIns')
    .unionAll(keysIn('profilePhotos'))
    .unionAll(keysIn('uploads'))
    .execute();
  return rows.flatMap(({ photoKey }) => photoKey ?? []);
}

export async function removePhotoFiles({ photos }: Services, photoKey: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map((size) => photos.remove(fileNameOf(photoKey, size))));
}

export const erasePhotoJob: Job = { kind: 'erase-photo', prepare: removePhotoFiles };

/** Files cannot be rolled back, so they go by a job that commits with the rows' removal. */
export async function erasePhotos({ db, nowMs }: Tx, photoKeys: string[], afterMs = 0): Promise<void> {
  for (const photoKey of photoKeys) await schedule(db, erasePhotoJob.kind, [photoKey], nowMs + afterMs);
}
