import type { Db } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { fileNameOf } from '../../platform/photos/store';
import { notFound } from '../../platform/refusal';
import { transact } from '../../platform/transaction';
import { isVisibleTo } from '../../domain/chats/visibility';
import { selectVisibleProfilePhotos } from '../../domain/profile-photos/queries';
import { readPhoto } from './files';
import { storePhoto } from './uploads';
import { replaceProfilePhoto, setProfilePhoto } from './profile-photos';

async function maySeePhoto(db: Db, userId: string, photoKey: string): Promise<boolean> {
  const visible = await db
    .selectFrom('checkIns')
    .select('userId')
    .where('photoKey', '=', photoKey)
    .where(isVisibleTo(userId))
    .unionAll(
      db
        .selectFrom('uploads')
        .select('userId')
        .where((row) => row.and({ photoKey, userId })),
    )
    .executeTakeFirst();
  return Boolean(
    visible ??
    (await selectVisibleProfilePhotos(db, userId).where('photoKey', '=', photoKey).executeTakeFirst()),
  );
}

export const photoHandlers = {
  uploadPhoto: async ({ userId, readUpload }, services) => ({
    photoKey: await storePhoto(services, userId, readUpload, 'check-in'),
  }),

  setProfilePhoto: ({ userId, readUpload }, services) => setProfilePhoto(services, userId, readUpload),

  removeProfilePhoto: ({ userId }, services) =>
    transact(services, (tx) => replaceProfilePhoto(tx, userId, null)),

  async getPhoto({ userId, params: { photoKey }, query: { size } }, services) {
    if (!(await maySeePhoto(services.db, userId, photoKey))) throw notFound('photo');
    const name = fileNameOf(photoKey, size);
    const read = async (): Promise<Buffer> => {
      const bytes = await readPhoto(services, name);
      if (!bytes) throw notFound('photo');
      return bytes;
    };
    return { etag: name, read };
  },
} satisfies Partial<Handlers>;
