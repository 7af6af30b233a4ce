import { randomUUID } from 'node:crypto';
import { clientEvents, routes } from '@fitness/core';
import { expect, test } from 'vitest';
import { GYM, MON_WED_FRI, makePhoto } from '../testing';
import { formGroup, inviteTo, leaderboardOf, remove } from '../testing/groups';
import { askToSkip, pair } from '../testing/partners';
import { hearEverything, listen } from '../testing/sockets';
import { TWO_SERVERS, serverForTest } from '../testing/vitest';
import { unzip } from '../testing/zip';

const SECRET = 'Confidential';
// Each ends the walker's login, so they come last.
const FAREWELLS = ['signOut', 'deleteMe'];
const HOME = { lat: 48.13579, lng: 11.24681 };

/** A valid value for each required field in the contract. Ids are filled in by the walk. */
const SAMPLES = {
  ...GYM,
  ...MON_WED_FRI,
  email: 'visitor@example.com',
  code: '123456',
  seal: 'abc',
  name: 'Visitor',
  body: 'Hello',
  emoji: '💪',
  from: '2027-01-01',
  to: '2027-01-31',
  date: '2027-01-07',
  capturedAt: '2027-01-04T12:00:00Z',
  accuracyM: 10,
  week: '2027-W01',
  after: '0',
  seq: 1,
  position: 1,
  decision: 'approved',
  topic: 'skips',
  enabled: true,
  provider: 'apple',
  idToken: 'not-a-token',
  start: '2027-02-01',
  end: '2027-02-03',
  text: 'Hello',
  phoneHash: 'a'.repeat(64),
  contactHashes: ['b'.repeat(64)],
};

/** The route's request, as JSON, with each of the ids in turn. A field named like a known id always gets that one. */
function requestsFor(name, ids) {
  // A group made with the photo's key as its id would echo a secret that the walk itself sent.
  const uuids = Object.values(ids).filter((id) => id !== ids.token && id !== ids.photoKey);
  return [...uuids, randomUUID()].map((id) => {
    const parts = ['params', 'query', 'body']
      .filter((part) => routes[name][part])
      .map((part) => {
        const schema = routes[name][part];
        const fields = Object.keys(schema.shape).map((key) => [
          key,
          ids[key] ?? (/^id$|Id$/.test(key) ? id : SAMPLES[key]),
        ]);
        const value = Object.fromEntries(fields);
        expect(schema.safeParse(value).error, `Add the fields of ${name} to SAMPLES`).toBeUndefined();
        return [part, value];
      });
    return JSON.stringify(Object.fromEntries(parts));
  });
}

test.each(['a stranger', 'an ex-partner', 'an ex-member'])(
  'no route or event lets %s see or change anything',
  TWO_SERVERS,
  async (who) => {
    const server = await serverForTest();
    const [ada, ben, outsider] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
    await ada.saveRoutine();
    await outsider.saveRoutine();
    const { token } = await ada.call('createInvite', { body: {} });
    const wasPartner = who === 'an ex-partner';
    const old = await (wasPartner ? outsider : ben).call('acceptInvite', { params: { token } });
    const chatId = await pair(ada, ben);
    const wasMember = who === 'an ex-member';
    const group = await formGroup(ada, ben, ...(wasMember ? [outsider] : []));
    const groupInvite = await inviteTo(wasMember ? outsider : ben, group);
    if (!wasMember) await (await server.signIn()).call('acceptInvite', { params: groupInvite });
    const place = await ada.savePlace({ name: SECRET, ...HOME });
    const photoKey = await ada.uploadPhoto();
    const checkIn = await ada.checkIn({ photoKey, ...HOME });
    const say = async (chatId) =>
      (await ada.call('sendMessage', { body: { id: randomUUID(), chatId, body: SECRET } })).message.id;
    const chats = [
      { chatId, messageId: await say(chatId) },
      { chatId: old.chatId, messageId: await say(old.chatId) },
      { chatId: group.chatId, messageId: await say(group.chatId), token: groupInvite.token },
    ];
    if (wasPartner) await ada.call('endPartnership', { params: { userId: outsider.id } });
    if (wasMember) await remove(ada, group, outsider);
    const { code } = await ada.call('getGroup', { params: group });

    const { socket, heard } = await listen(server, outsider);
    const skip = await askToSkip(ada, ben, '2027-01-08', SECRET);
    await say(chatId);
    await say(group.chatId);
    const holiday = { id: randomUUID(), start: '2027-03-08', end: '2027-03-09' };
    await ada.call('bookHoliday', { body: holiday });
    await ada.call('matchContacts', { body: { phoneHash: 'c'.repeat(64), contactHashes: [] } });
    const known = {
      holidayId: holiday.id,
      token,
      photoKey,
      userId: ada.id,
      partnerId: ada.id,
      placeId: place.id,
      checkInId: checkIn.id,
      skipId: skip.id,
      groupId: group.id,
    };
    const requestsTo = (name) => {
      const distinct = new Set(chats.flatMap((chat) => requestsFor(name, { ...known, ...chat })));
      return [...distinct].map((request) => JSON.parse(request));
    };
    const adasView = () =>
      Promise.all([
        ada.call('getHome'),
        ada.call('listPlaces'),
        ada.call('listPartners'),
        ada.call('listSkipRequests', { query: {} }),
        ada.call('listMessages', { params: { chatId }, query: {} }),
        ada.call('getGroup', { params: group }),
        ada.call('listGroups'),
        ada.call('listHolidays'),
        ada.call('listPartnerRequests'),
        ada.call('getContactMatching'),
        ada.call('listCheckIns', { query: { from: SAMPLES.from, to: SAMPLES.to } }),
        leaderboardOf(ada, group),
      ]);
    const before = await adasView();
    const secrets = new RegExp(
      [SECRET, holiday.end, code, ada.email, ben.id, photoKey, HOME.lat, HOME.lng].join('|'),
    );

    // An ex-member keeps Ben's id, in that one list, to report or block him by.
    const besidesPastCompanions = (text) => (wasMember ? text.replace(ben.id, '') : text);

    for (const [event, name] of Object.entries(clientEvents)) {
      for (const { body } of requestsTo(name)) {
        const answer = await socket.emitWithAck(event, body);
        expect(answer, event).toMatchObject({ status: 404 });
        expect(JSON.stringify(answer), event).not.toMatch(secrets);
      }
    }
    const file = await makePhoto();
    for (const name of Object.keys(routes).filter((name) => !FAREWELLS.includes(name))) {
      for (const request of requestsTo(name)) {
        const response = await outsider.send(name, { ...request, file });
        expect(response.status, name).toBeLessThan(500);
        if (!routes[name].public) expect(response.status, name).not.toBe(401);
        if (routes[name].download) expect(response.ok, name).toBe(name === 'exportMe');
        const text = await response.text();
        expect(name === 'listPastCompanions' ? besidesPastCompanions(text) : text, name).not.toMatch(secrets);
      }
    }
    const { 'data.json': exported } = await unzip(await outsider.call('exportMe'));
    expect(besidesPastCompanions(String(exported))).not.toMatch(secrets);
    await hearEverything(server, socket);
    await outsider.call('signOut');
    await (await server.signIn({ email: outsider.email })).call('deleteMe');
    expect(JSON.stringify(heard)).not.toMatch(secrets);
    expect(JSON.stringify(heard)).not.toContain(ada.id);
    expect(await adasView()).toEqual(before);
  },
);
