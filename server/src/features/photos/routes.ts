import type { Db } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { notFound } from '../../platform/refusal';
import { isVisibleToMember } from '../chats/queries';
import { fileNameOf, storePhoto } from './photos';

async function maySeePhoto(db: Db, userId: string, photoKey: string): Promise<boolean> {
  const owned = (table: 'checkIns' | 'uploads') =>
    db
      .selectFrom(table)
      .select('userId')
      .where((row) => row.and({ photoKey, userId }));
  const postedToUser = db
    .selectFrom('checkIns')
    .innerJoin('messages', (join) => join.onRef('subjectId', '=', 'checkIns.id').on('type', '=', 'checkin'))
    .innerJoin('chatMembers', (join) => join.on(isVisibleToMember))
    .select('chatMembers.userId')
    .where('photoKey', '=', photoKey)
    .where('chatMembers.userId', '=', userId);
  return (
    (await owned('checkIns').unionAll(owned('uploads')).unionAll(postedToUser).executeTakeFirst()) !==
    undefined
  );
}

export const photoHandlers = {
  uploadPhoto: async ({ userId, file }, services) => ({ photoKey: await storePhoto(services, userId, file) }),

  async getPhoto({ userId, params: { photoKey }, query: { size } }, { db, photos }) {
    if (!(await maySeePhoto(db, userId, photoKey))) throw notFound('photo');
    const name = fileNameOf(photoKey, size);
    return { etag: name, read: () => photos.get(name) };
  },
} satisfies Partial<Handlers>;
