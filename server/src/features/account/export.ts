import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { fileNameOf } from '../../platform/photos/store';
import type { Services } from '../../platform/services';
import type { ReadContext } from '../../platform/transaction';
import { selectSkips, skipRequestOf } from '../../domain/skips/views';
import { readRoutineHistory } from '../../domain/training/facts';
import { readPhoto } from '../photos/photos';
import { ME_COLUMNS } from './logins';

const OWN_TABLES = [
  'places',
  'holidays',
  'heldDays',
  'medals',
  'reactions',
  'mutedTopics',
  'notifications',
  'partners',
  'pastCompanions',
  'blocks',
  'identities',
  'finalRows',
] as const;

async function readOwnRows({ db, nowMs }: ReadContext, userId: string): Promise<Record<string, unknown>> {
  const rows: Record<string, unknown> = {
    profile: await db
      .selectFrom('users')
      .select([...ME_COLUMNS, 'createdAtMs'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    routine: await readRoutineHistory(db, userId),
    messages: await db
      .selectFrom('messages')
      .select(['id', 'chatId', 'type', 'body', 'createdAtMs'])
      .where('senderId', '=', userId)
      .orderBy('createdAtMs')
      .execute(),
    // A former partner's note went with their chat. The user's own reason is still theirs.
    skipRequests: (await selectSkips(db).where('userId', '=', userId).execute()).map((row) => ({
      ...skipRequestOf(row, nowMs),
      reason: row.reason,
    })),
    skipDecisions: await db
      .selectFrom('skipRequests')
      .select(['id', 'status', 'note'])
      .where('partnerId', '=', userId)
      .where('chatId', 'is not', null)
      .execute(),
    // Without the status, which goes on following a former partner's training.
    notesToFormerPartners: await db
      .selectFrom('skipRequests')
      .select(['id', 'note'])
      .where('partnerId', '=', userId)
      .where('chatId', 'is', null)
      .where('note', 'is not', null)
      .execute(),
    partnerRequests: await db
      .selectFrom('partnerRequests')
      .selectAll()
      .where('fromId', '=', userId)
      .execute(),
    groups: await db
      .selectFrom('chatMembers')
      .innerJoin('groups', 'groups.chatId', 'chatMembers.chatId')
      .select(['name', 'joinedOn'])
      .where('userId', '=', userId)
      .execute(),
    tickets: await db
      .selectFrom('tickets')
      .select(['text', 'createdAtMs'])
      .where('userId', '=', userId)
      .execute(),
    wraps: (await db.selectFrom('wraps').select('wrap').where('userId', '=', userId).execute()).map(
      ({ wrap }): unknown => JSON.parse(wrap),
    ),
  };
  for (const table of OWN_TABLES)
    rows[table] = await db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  return rows;
}

/** A zip of `data.json` and the photos. Photos are read one at a time, as the download goes. */
export async function exportAccount(services: Services, userId: string): Promise<Readable> {
  const { db, clock } = services;
  const checkIns = await db
    .selectFrom('checkIns')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('capturedAtMs')
    .execute();
  const data = { ...(await readOwnRows({ db, nowMs: clock.nowMs() }, userId)), checkIns };

  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json', { mtime: new Date(clock.nowMs()) });
  const addPhotos = async (): Promise<void> => {
    for (const { photoKey, date, capturedAtMs } of checkIns) {
      const bytes = photoKey && (await readPhoto(services, fileNameOf(photoKey, 'full')));
      if (!bytes) continue;
      const photo = Readable.from(bytes);
      zip.addReadStream(photo, `photos/${date}-${photoKey}.jpg`, {
        compress: false,
        mtime: new Date(capturedAtMs),
      });
      await finished(photo);
    }
    zip.end();
  };
  addPhotos().catch((error: Error) => output.destroy(error));
  return output;
}
