import {
  DAYS_IN_WEEK,
  DAY_MS,
  DEMO_EMAIL,
  HOUR_MS,
  MINUTE_MS,
  addDays,
  datesBetween,
  weekdayOf,
} from '@fitness/core';
import { addOffer } from '../../server/src/features/offers/offers';
import { instantIn, wallClockIn } from '../../server/src/platform/zones';
import { type Host, type MovableClock, Person, type TestServer } from '../../server/src/testing';
import { askToSkip } from '../../server/src/testing/partners';
import { CAST, zonesAround } from './cast';
import { Chance, inTurn } from './chance';
import { type GroupPlan, type Member, startGroup } from './group';
import { happeningsOf } from './life';
import { drawAlbum, drawProfilePhoto } from './photos';
import { type Happening, play } from './timeline';
import { PLAYING_TODAY, todaysSteps } from './today';

/** A demo is used for this long, and the request that waits for the visitor outlasts it. */
export const FRESH_FOR_DAYS = 3;

const SEED = 7;
const HISTORY_WEEKS = 13;
const ASKED_AGO_MS = 25 * MINUTE_MS;
const TODAY_BEGAN_AGO_MS = 4 * HOUR_MS;
const OFFERS_LAST_MS = 60 * DAY_MS;
/** One of the visitor's partners, who left yesterday and so shows as covered. */
const ON_HOLIDAY = 'Priya';
const CAMERA_SHY = 'Jonas';
/** They set no profile photo. */
const WITH_INITIALS = ['Jonas', 'Tom'];

const OFFERS = [
  { brand: 'Made-Up Socks (demo)', text: '15% off socks that do not exist', code: 'DEMO-SOCKS' },
  { brand: 'Imaginary Oats (demo)', text: 'A free bag of make-believe porridge', code: 'DEMO-OATS' },
];

function groupPlan(homeZone: string): GroupPlan {
  const zones = zonesAround(homeZone);
  return {
    name: 'Demo Crew',
    roles: CAST.map((habits, index) => ({
      ...habits,
      awayDaysAgo: habits.firstName === ON_HOLIDAY ? 1 : habits.awayDaysAgo,
      email: index === 0 ? DEMO_EMAIL : `${habits.firstName.toLowerCase()}.${DEMO_EMAIL}`,
      displayName: `${habits.firstName} (demo)`,
      timezone: inTurn(zones, habits.zone),
    })),
    // prettier-ignore
    partners: [[0, 1], [0, 3], [0, 4], [0, 5], [0, 7], [2, 7], [4, 6], [1, 2]],
  };
}

function waitingRequest(asker: Member, visitor: Member, untilMs: number): Happening {
  const earliest = addDays(wallClockIn(asker.timezone, untilMs).date, FRESH_FOR_DAYS);
  const dates = datesBetween(earliest, addDays(earliest, 2));
  const date = inTurn(
    dates.filter((each) => asker.trainingDays.includes(weekdayOf(each))),
    0,
  );
  const reason = 'Helping my sister move house. That is a workout too, right?';
  return {
    atMs: untilMs - ASKED_AGO_MS,
    act: async () => void (await askToSkip(asker.person, visitor.person, date, reason)),
  };
}

async function removeLatestPhoto({ person, timezone }: Member, untilMs: number): Promise<void> {
  const to = wallClockIn(timezone, untilMs).date;
  const { checkIns } = await person.call('listCheckIns', {
    query: { from: addDays(to, -2 * DAYS_IN_WEEK), to },
  });
  for (const { id } of checkIns.slice(-1)) await person.call('removeCheckInPhoto', { params: { id } });
}

/** Spreads the steps over the last hours, or over what there has been of the day. */
function earlierToday(steps: Happening['act'][], zone: string, untilMs: number): Happening[] {
  const midnightMs = instantIn(zone, wallClockIn(zone, untilMs).date, '00:00');
  const fromMs = Math.max(midnightMs, untilMs - TODAY_BEGAN_AGO_MS);
  const stepMs = Math.floor((untilMs - fromMs) / steps.length);
  return steps.map((act, index) => ({ atMs: fromMs + index * stepMs, act }));
}

/** Gives a crew that was made on an earlier day its photos, stories and nudge for today. */
export async function playToday(server: Host, homeZone: string): Promise<void> {
  const members: Member[] = [];
  for (const role of groupPlan(homeZone).roles)
    members.push({ ...role, person: await Person.signIn(server, { email: role.email }) });
  for (const step of todaysSteps(members, new Chance(server.clock.nowMs()), server.clock)) await step();
}

/** Lives the group's last months on an empty server, up to the time on its clock. */
export async function seedDemo(server: TestServer<MovableClock>, homeZone: string): Promise<void> {
  const untilMs = server.clock.nowMs();
  const fromMs = untilMs - HISTORY_WEEKS * DAYS_IN_WEEK * DAY_MS;
  server.clock.set(fromMs);

  const chance = new Chance(SEED);
  const group = await startGroup(server, groupPlan(homeZone));
  const [visitor, partner] = [inTurn(group.members, 0), inTurn(group.members, 1)];
  for (const [take, member] of group.members.entries()) {
    if (!WITH_INITIALS.includes(member.firstName))
      await member.person.setProfilePhoto(await drawProfilePhoto(member, take));
  }
  const albums = await Promise.all(group.members.map((member) => drawAlbum(member, chance)));
  const happenings = happeningsOf({
    group,
    chance,
    fromMs,
    untilMs,
    photoOf: (member) => chance.pick(inTurn(albums, group.members.indexOf(member))),
    leaveTodayOpen: [visitor, ...group.members.filter(({ firstName }) => PLAYING_TODAY.includes(firstName))],
  });
  const today = earlierToday(todaysSteps(group.members, chance, server.clock), homeZone, untilMs);
  await play(server, [...happenings, ...today, waitingRequest(partner, visitor, untilMs)], untilMs);
  for (const member of group.members)
    if (member.firstName === CAMERA_SHY) await removeLatestPhoto(member, untilMs);

  for (const offer of OFFERS)
    await addOffer(server.services.db, { ...offer, expiresAtMs: untilMs + OFFERS_LAST_MS });

  // With no saved place, the visitor's own check-in counts wherever they are.
  for (const { id } of (await visitor.person.call('listPlaces')).places)
    await visitor.person.call('deletePlace', { params: { id } });
  // An address always gets the same token, so a browser left signed in to an earlier demo must be turned away.
  for (const { person } of group.members) await person.call('signOut');
}
