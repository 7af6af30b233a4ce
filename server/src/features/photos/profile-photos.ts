import { routes, urlOf } from '@fitness/core';
import type { ReadUpload } from '../../platform/http/handlers';
import type { Services } from '../../platform/services';
import { type Tx, transact } from '../../platform/transaction';
import { changeProfile } from '../../domain/chats/profiles';
import { lockUser } from '../../domain/training/users';
import { erasePhotos } from './files';
import { claimPhoto, storePhoto } from './uploads';

/** Null removes it, and a picture from a sign-in provider too. */
export async function replaceProfilePhoto(tx: Tx, userId: string, photoKey: string | null): Promise<void> {
  const { db } = tx;
  const user = await lockUser(tx, userId);
  if (photoKey) await claimPhoto(tx, userId, photoKey);
  else if (!user.avatarUrl) return;

  const earlier = await db
    .deleteFrom('profilePhotos')
    .where('userId', '=', userId)
    .returning('photoKey')
    .executeTakeFirst();
  if (earlier) await erasePhotos(tx, [earlier.photoKey]);
  if (photoKey) await db.insertInto('profilePhotos').values({ userId, photoKey }).execute();
  const avatarUrl =
    photoKey && urlOf(routes.getPhoto, { params: { photoKey }, query: { size: 'thumbnail' } });
  await changeProfile(tx, userId, { avatarUrl });
}

/** Nobody learns the key until it has been claimed, so a photo from the library can never serve a check-in. */
export async function setProfilePhoto(
  services: Services,
  userId: string,
  readUpload: ReadUpload,
): Promise<void> {
  const photoKey = await storePhoto(services, userId, readUpload, 'profile');
  await transact(services, (tx) => replaceProfilePhoto(tx, userId, photoKey));
}
