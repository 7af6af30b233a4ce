import { PassThrough, Readable, addAbortSignal } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Db } from '../../platform/database/tables';
import { fileNameOf } from '../../platform/photos/store';
import type { Services } from '../../platform/services';
import type { ReadContext } from '../../platform/transaction';
import { turns } from '../../platform/turns';
import { findProfilePhoto } from '../../domain/profile-photos/queries';
import { selectSkips, skipRequestOf } from '../../domain/skips/views';
import { readRoutineHistory } from '../../domain/training/facts';
import { readPhoto } from '../photos/files';
import { readAllWraps } from '../wraps/wraps';
import { ME_COLUMNS } from './logins';

const MESSAGES_AT_ONCE = 100;

// A photo's checksum holds up everyone else, so a user's downloads take turns to read one.
const inTurn = turns({ atOnce: 1, maxWaiting: Infinity });

const OWN_TABLES = [
  'places',
  'holidays',
  'heldDays',
  'medals',
  'reactions',
  'questions',
  'mutedTopics',
  'notifications',
  'mailQueue',
  'partners',
  'nudges',
  'pastCompanions',
  'blocks',
  'identities',
  'finalRows',
  'keptRows',
] as const;

async function readOwnRows({ db, nowMs }: ReadContext, userId: string): Promise<Record<string, unknown>> {
  const rows: Record<string, unknown> = {
    profile: await db
      .selectFrom('users')
      .select([...ME_COLUMNS, 'createdAtMs'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    mail: await db
      .selectFrom('mailboxes')
      .select(['openedAtMs', 'wantsReminders', 'remindedOn', 'atRiskOn', 'lastChanceOn'])
      .select(['countedOn', 'skipMails', 'otherMails'])
      .where('userId', '=', userId)
      .executeTakeFirst(),
    routine: await readRoutineHistory(db, userId),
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
    wraps: await readAllWraps({ db, nowMs }, userId),
  };
  for (const table of OWN_TABLES)
    rows[table] = await db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  return rows;
}

async function* readOwnMessages(db: Db, senderId: string): AsyncGenerator<object> {
  const own = db.selectFrom('messages').where('senderId', '=', senderId);
  for (const { chatId } of await own.select('chatId').distinct().execute()) {
    let afterSeq: number | undefined = 0;
    while (afterSeq !== undefined) {
      const page: { seq: number }[] = await own
        .select(['id', 'chatId', 'seq', 'type', 'body', 'createdAtMs'])
        .where('chatId', '=', chatId)
        .where('seq', '>', afterSeq)
        .orderBy('seq')
        .limit(MESSAGES_AT_ONCE)
        .execute();
      yield* page;
      afterSeq = page[MESSAGES_AT_ONCE - 1]?.seq;
    }
  }
}

async function* jsonOf(rows: object, messages: AsyncIterable<object>): AsyncGenerator<string> {
  yield JSON.stringify(rows, null, 2).replace(/\n}$/, ',\n  "messages": [');
  let comma = '';
  for await (const message of messages) {
    yield `${comma}\n    ${JSON.stringify(message)}`;
    comma = ',';
  }
  yield '\n  ]\n}';
}

/** A zip of `data.json` and the photos. Messages and photos are read as the download goes. */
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
  const dropped = new AbortController();
  output.once('close', () => dropped.abort());
  const add = (name: string, content: Readable, madeAtMs: number): Promise<void> => {
    zip.addReadStream(content, name, { compress: name.endsWith('.json'), mtime: new Date(madeAtMs) });
    return finished(addAbortSignal(dropped.signal, content));
  };
  const addPhoto = async (
    name: string,
    photoKey: string | null | undefined,
    madeAtMs: number,
  ): Promise<void> => {
    const bytes = photoKey && (await inTurn(userId, () => readPhoto(services, fileNameOf(photoKey, 'full'))));
    // The zip keeps every stream to the end, and one made by `Readable.from` would keep its bytes too.
    if (bytes) await add(name, new PassThrough().end(bytes), madeAtMs);
  };
  const fill = async (): Promise<void> => {
    await add('data.json', Readable.from(jsonOf(data, readOwnMessages(db, userId))), clock.nowMs());
    for (const { photoKey, date, capturedAtMs } of checkIns)
      await addPhoto(`photos/${date}-${photoKey}.jpg`, photoKey, capturedAtMs);
    await addPhoto('profile.jpg', (await findProfilePhoto(db, userId))?.photoKey, clock.nowMs());
    zip.end();
  };
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
