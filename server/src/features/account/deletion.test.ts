import { randomUUID } from 'node:crypto';
import { DAY_MS, DELETED_USER, MINUTE_MS } from '@fitness/core';
import { expect, test, vi } from 'vitest';
import { schedule } from '../../platform/jobs';
import { DAILY_REVIEW } from '../../domain/training/reviews';
import { findContacts } from '../../testing/contacts';
import { listPhotoFiles, readEveryTable } from '../../testing/contents';
import { ADA, OTHERS_WORD, useEveryFeature } from '../../testing/every-feature';
import { formGroup, leaderboardOf, usersIn } from '../../testing/groups';
import { messagesIn, say } from '../../testing/messages';
import { askToSkip, decide, pair } from '../../testing/partners';
import { listen } from '../../testing/sockets';
import { TWO_SERVERS, serverForTest, serverWithProviders } from '../../testing/vitest';
import { unzip } from '../../testing/zip';
import { readPhotoKeys } from '../photos/files';

async function community() {
  const { server, provider } = await serverWithProviders();
  return { server, provider, ...(await useEveryFeature(server, provider)) };
}

async function tablesHolding(server, traces) {
  return Object.entries(await readEveryTable(server)).flatMap(([table, rows]) =>
    traces.filter((trace) => JSON.stringify(rows).includes(trace)).map((trace) => `${table}: ${trace}`),
  );
}

test(
  'deleting an account that used every feature leaves nothing of it, and harms nobody',
  TWO_SERVERS,
  async () => {
    const { server, provider, ada, ben, dan, group, chatId } = await community();
    const { db, log } = server.services;
    const emptyTables = Object.entries(await readEveryTable(server)).filter(([, rows]) => rows.length === 0);
    expect(emptyTables, 'Make useEveryFeature fill these').toEqual([]);

    const { phoneHash } = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', ada.id)
      .executeTakeFirst();
    const contacts = await db
      .selectFrom('contactHashes')
      .select('hash')
      .where('ownerId', '=', ada.id)
      .execute();
    const dansHash = (await db.selectFrom('users').selectAll().where('id', '=', dan.id).executeTakeFirst())
      .phoneHash;
    const photoKeys = await readPhotoKeys(db, ada.id);
    const hashes = [phoneHash, ...contacts.map(({ hash }) => hash).filter((hash) => hash !== dansHash)];
    const traces = [
      ada.id,
      ...Object.values(ADA).map(String),
      ...hashes,
      ...photoKeys,
      ...provider.refreshTokens,
    ];
    const othersFiles = (await listPhotoFiles(server)).filter(
      (name) => !photoKeys.some((key) => name.includes(key)),
    );
    const streaks = async () =>
      (await leaderboardOf(ben, group)).rows
        .filter(({ userId }) => userId !== ada.id)
        .map(({ streak }) => streak);
    const finalBefore = await leaderboardOf(ben, group, '2027-W01');
    const { changeSeq } = await ben.call('listMessages', { params: { chatId }, query: {} });
    expect([photoKeys.length, othersFiles.length, provider.refreshTokens.size]).toEqual([5, 6, 1]);
    expect(await streaks()).toEqual([1, 0]);
    const { socket } = await listen(server, ada);
    const errors = vi.spyOn(log, 'error');

    await ada.call('deleteMe');

    expect(await listPhotoFiles(server)).toEqual(othersFiles);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(ada.call('getMe')).rejects.toMatchObject({ status: 401 });
    await expect(listen(server, ada)).rejects.toThrow('Sign in');
    expect(
      await tablesHolding(
        server,
        traces.filter((trace) => !photoKeys.includes(trace) && !provider.refreshTokens.has(trace)),
      ),
    ).toEqual([]);
    server.clock.advance(MINUTE_MS);
    await server.runJobs();
    await expect.poll(() => tablesHolding(server, traces), { timeout: 20_000 }).toEqual([]);
    expect(provider.refreshTokens.size).toBe(0);

    await ben.saveRoutine({ reminderTime: '07:00' });
    expect(await streaks()).toEqual([1, 0]);
    expect((await leaderboardOf(ben, group, '2027-W01')).rows).toEqual(
      finalBefore.rows.map((row) =>
        row.userId === ada.id ? { ...row, userId: null, displayName: DELETED_USER, avatarUrl: null } : row,
      ),
    );
    expect((await ben.call('getGroup', { params: group })).ownerId).toBe(ben.id);
    expect((await ben.call('getChat', { params: { chatId } })).title).toBe(DELETED_USER);
    expect(
      (await ben.call('listChatChanges', { params: { chatId }, query: { after: changeSeq } })).erased,
    ).toBe(true);
    for (const id of [chatId, group.chatId]) {
      const reply = (await messagesIn(ben, id)).find(({ body }) => body === 'Well said');
      expect(reply).toMatchObject({
        reactions: [],
        replyTo: { senderId: null, senderName: null, body: null },
      });
    }
    const { skipRequests } = await ben.call('listSkipRequests', { query: {} });
    expect(skipRequests).toMatchObject([
      { status: 'withdrawn' },
      { status: 'approved', partnerName: DELETED_USER },
    ]);
    await ben.call('deleteClosedChat', { params: { chatId } });
    expect(await ben.call('listPartners')).toEqual({ partners: [], closedChats: [] });

    // As a review does that runs during the deletion.
    await schedule(db, DAILY_REVIEW, [ada.id], server.clock.nowMs());
    server.clock.advance(14 * DAY_MS);
    await server.runJobs();
    expect(errors).not.toHaveBeenCalled();
    expect(await tablesHolding(server, traces)).toEqual([]);
  },
);

test(
  "the export holds a user's data and photos, and nothing private of anyone else",
  TWO_SERVERS,
  async () => {
    const { provider, ada, ben, cat, dan } = await community();
    const { 'data.json': json, ...photos } = await unzip(await ada.call('exportMe'));
    const data = JSON.parse(String(json));
    expect(data).toMatchObject({
      profile: { email: ADA.email, displayName: ADA.displayName },
      places: [{ lat: ADA.lat, lng: ADA.lng }],
      skipDecisions: expect.arrayContaining([expect.objectContaining({ note: ADA.word })]),
    });
    expect(Object.keys(data).filter((part) => data[part].length === 0)).toEqual([]);
    expect(Object.keys(photos)).toHaveLength(4);
    for (const { date, photoKey } of data.checkIns)
      expect(photos[`photos/${date}-${photoKey}.jpg`]).toEqual(
        await ada.call('getPhoto', { params: { photoKey }, query: {} }),
      );
    for (const secret of [
      OTHERS_WORD,
      ben.email,
      cat.email,
      dan.email,
      '52.52',
      ada.token,
      ...provider.refreshTokens,
    ])
      expect(String(json)).not.toContain(secret);
  },
);

test.each([0, 3, 8])(
  'writes that race a deletion are done or refused cleanly (after %i)',
  TWO_SERVERS,
  async (delayedBy) => {
    const server = await serverForTest();
    const { ada, ben, cat, dan } = await usersIn(server, {
      ada: 'UTC',
      ben: 'UTC',
      cat: 'UTC',
      dan: 'UTC',
    });
    const chatId = await pair(ada, ben);
    await pair(ada, dan);
    const group = await formGroup(ada, ben);
    const skip = await askToSkip(ada, ben, '2027-01-08');
    const invite = await ada.call('createInvite', { body: {} });
    const [adasCheckIn, bensCheckIn] = [await ada.draftCheckIn(), await ben.draftCheckIn()];
    const own = [
      () => ada.uploadPhoto(),
      () => say(ada, chatId, ADA.word),
      () => ada.call('createCheckIn', { body: adasCheckIn }),
      () => ada.call('sendTicket', { body: { id: randomUUID(), text: ADA.word } }),
      () => ada.call('createInvite', { body: {} }),
      () => ada.call('switchTopic', { params: { topic: 'skips' }, body: { enabled: false } }),
      () => say(ada, group.chatId, ADA.word),
      () => findContacts(ada, ADA.number),
      () => ada.savePlace(),
      () => ada.uploadPhoto(),
      () => ada.call('deleteMe'),
    ];
    const statusOf = (attempt) =>
      attempt().then(
        () => 200,
        ({ status }) => status,
      );

    const early = own.slice(0, delayedBy).map(statusOf);
    const mustSucceed = [
      ada.call('deleteMe').catch((error) => expect(error.status).toBe(401)),
      dan.call('deleteMe'),
      ben.call('createCheckIn', { body: bensCheckIn }),
    ];
    const others = [
      () => decide(ben, skip),
      () => ben.call('getSkipRequest', { params: skip }),
      () => cat.call('acceptInvite', { params: invite }),
      () => ben.call('blockUser', { params: { userId: ada.id } }),
    ].map(statusOf);
    const late = own.slice(delayedBy).map(statusOf);
    await Promise.all(mustSucceed);
    for (const status of await Promise.all([...early, ...late]))
      expect([200, 401, 404, 409]).toContain(status);
    // A 401 would sign out someone who has done nothing.
    for (const status of await Promise.all(others)) expect([200, 404, 409, 410]).toContain(status);

    server.clock.advance(MINUTE_MS);
    await server.runJobs();
    expect(await tablesHolding(server, [ada.id, dan.id, ADA.word])).toEqual([]);
    expect((await listPhotoFiles(server)).filter((name) => !name.includes(bensCheckIn.photoKey))).toEqual([]);
  },
);
