// Records what this release stores, on the server and on a phone: npm run samples -- format-2
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { RouteName } from '@fitness/core';
import { MovableClock, type Person, TestServer } from '../server/src/testing';
import { type Community, useEveryFeature } from '../server/src/testing/every-feature';
import { startIdentityProvider } from '../server/src/testing/identity-provider';
import { type Neighbours, reachRareStates } from '../server/src/testing/rare-states';
import {
  type Manifest,
  SAMPLES_DIR,
  answerTo,
  inboxesAWeekLater,
  packSample,
  unusedColumnsIn,
  writeManifest,
} from '../server/src/testing/samples';
import { MOBILE_DIR } from './lib/paths';
import { run, runScript, say } from './lib/run';

const PLAIN_READS: RouteName[] = [
  'getMe',
  'getHome',
  'getRoutine',
  'listPlaces',
  'listHolidays',
  'listPartners',
  'listGroups',
  'listMedals',
  'getChallenge',
  'listOffers',
  'listBlocked',
  'listMutedTopics',
  'listPartnerRequests',
  'listPastCompanions',
  'listGrants',
];
const LISTS: RouteName[] = ['listWeeks', 'listWraps', 'listSkipRequests', 'listNotifications'];

async function readsOf(
  person: Person,
  { group, chatId }: Community | Neighbours,
): Promise<[RouteName, object][]> {
  const query = { from: '2026-12-28', to: '2027-01-12' };
  const { checkIns } = await person.call('listCheckIns', { query });
  const { avatarUrl } = await person.call('getMe');
  const photoKeys = [...checkIns.map(({ photoKey }) => photoKey), avatarUrl?.match(/photos\/([\w-]+)/)?.[1]];
  return [
    ...PLAIN_READS.map((route): [RouteName, object] => [route, {}]),
    ...LISTS.map((route): [RouteName, object] => [route, { query: {} }]),
    ['listCheckIns', { query }],
    ['getCalendar', { query }],
    ['getStreakMakeup', { params: { userId: person.id } }],
    ['getGroup', { params: { id: group.id } }],
    ['getLeaderboard', { params: { id: group.id }, query: {} }],
    ['getLeaderboard', { params: { id: group.id }, query: { week: '2027-W01' } }],
    ['listMessages', { params: { chatId }, query: {} }],
    ['listMessages', { params: { chatId: group.chatId }, query: {} }],
    ...photoKeys
      .filter(Boolean)
      .map((photoKey): [RouteName, object] => ['getPhoto', { params: { photoKey }, query: {} }]),
  ];
}

async function recordServer(
  server: TestServer<MovableClock>,
  community: Community,
  neighbours: Neighbours,
  format: string,
) {
  const { ada, ben, cat, dan } = community;
  const { eve, finn } = neighbours;
  const answers: Manifest['answers'] = [];
  for (const [by, person] of Object.entries({ ada, ben, eve, finn })) {
    for (const [route, request] of await readsOf(person, by in community ? community : neighbours))
      answers.push({ by, route, request, answer: await answerTo(person, route, request) });
  }
  const { DATA_DIR } = server.services.settings;
  const unused = unusedColumnsIn(DATA_DIR);
  if (unused.length > 0)
    throw new Error(`Make every-feature.ts or rare-states.ts fill ${unused.join(', ')}.`);
  await packSample(DATA_DIR, format);

  const nowMs = server.clock.nowMs();
  const sessions = Object.fromEntries(
    Object.entries({ ada, ben, cat, dan, eve, finn }).map(([name, { token, id }]) => [
      name,
      { token, userId: id },
    ]),
  );
  const inboxes = await inboxesAWeekLater(server, sessions);
  await writeManifest(format, { nowMs, sessions, answers, inboxesAWeekLater: inboxes });
}

await runScript(async () => {
  const format = process.argv[2] ?? '';
  if (!/^format-\d+$/.test(format)) throw new Error('Name the sample, as in: npm run samples -- format-2');
  await rm(join(SAMPLES_DIR, format), { recursive: true, force: true });

  delete process.env.TEST_DATABASE_URL;
  const clock = new MovableClock(0);
  const provider = await startIdentityProvider(clock);
  const server = await TestServer.start(clock, provider.settings);
  try {
    const neighbours = await reachRareStates(server, provider);
    await recordServer(server, await useEveryFeature(server, provider), neighbours, format);
  } finally {
    await Promise.all([server.dispose(), provider.stop()]);
  }

  // The app loads only under Jest's stand-ins for the native modules.
  const options = { cwd: MOBILE_DIR, env: { SAMPLE_FORMAT: format } };
  await run(options)`jest --selectProjects iOS --testMatch **/test/samples/record.ts`;
  say(`Recorded samples/${format}.`);
});
