import { randomUUID } from 'node:crypto';
import { HOUR_MS, addDays, latestRoutine } from '@fitness/core';
import fc from 'fast-check';
import { Phone, eventually } from '@/test/phone';
import { closeScreen, openScreen } from '@/test/screens';
import { serverForFile } from '@/test/server';

const server = serverForFile();
let phone: Phone;
let partnerId: string;

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
}, 90_000);
afterEach(() => {
  closeScreen();
  phone.quit();
});

const readHome = () => phone.app.callApi('getHome', {});
const shownFrom = (home) => require('.').trainingAt(home, phone.writes, phone.app.serverNowMs());
const setTime = (atMs: number) => phone.app.useClock.setState({ skewMs: Math.round(atMs - Date.now()) });

async function reconnect(at?: string) {
  if (at) setTime(Date.parse(at));
  await server.setClockAhead(phone.app.useClock.getState().skewMs);
  phone.setOnline(true);
  await phone.app.flushOutbox();
}

function saveRoutine(training, changes) {
  const routine = { ...latestRoutine(training.ledger.facts.routine), ...changes };
  return phone.app.enqueue(
    'saveRoutine',
    require('@/lib/routine/change').routineChange(training, routine).request,
  );
}

async function findPartner() {
  const { callApi } = phone.app;
  const { token, user } = await callApi('signInAsDemo', { body: { email: `${randomUUID()}@example.com` } });
  await callApi('acceptInvite', { params: await callApi('createInvite', { body: {} }) }, { token });
  partnerId = user.id;
  return async function approveFirstSkip() {
    const [params] = (await callApi('listSkipRequests', { query: { status: 'pending' } }, { token }))
      .skipRequests;
    // The week's cap may refuse it.
    if (params)
      await callApi('decideSkip', { params, body: { decision: 'approved' } }, { token }).catch(
        () => undefined,
      );
  };
}

const ACTIONS = {
  checkIn: () => phone.checkIn(),
  pause: (training) => saveRoutine(training, { paused: true }),
  resume: (training) => saveRoutine(training, { paused: false }),
  retarget: (training, pick) => saveRoutine(training, { sessionsPerWeek: 1 + (pick % 4) }),
  book({ today: madeOn }, pick) {
    const start = addDays(madeOn, pick % 3);
    const body = { id: randomUUID(), start, end: addDays(start, pick % 4), madeOn };
    return phone.app.enqueue('bookHoliday', { body });
  },
  cancel(_, pick, holidays) {
    const { id, ...span } = holidays[pick % holidays.length] ?? {};
    return id && phone.app.enqueue('deleteHoliday', { params: { id }, span });
  },
  comeHome({ today }, _, holidays) {
    const { id, start } = holidays.find(({ start, end }) => start <= today && today < end) ?? {};
    return id && phone.app.enqueue('endHoliday', { params: { id }, span: { start, end: today } });
  },
  askToSkip({ today }, pick) {
    return phone.app.enqueue('requestSkip', {
      body: { id: randomUUID(), partnerId, date: addDays(today, pick % 3) },
    });
  },
  travel(_, pick) {
    const [name, hours] = [
      ['Asia/Tokyo', 9],
      ['Pacific/Honolulu', -10],
      ['UTC', 0],
    ][pick % 3];
    const { request } = require('@/lib/zones').zoneChange({ name, offsetMinutes: hours * 60 });
    return phone.app.enqueue('updateMe', request);
  },
};

const anyStep = fc.record({
  action: fc.constantFrom('checkIn', 'checkIn', 'checkIn', ...Object.keys(ACTIONS)),
  pick: fc.nat(11),
  // No sum of these is six hours, where a check-in's fate would hang on how fast the test runs.
  hoursAfter: fc.constantFrom(1.1, 1.1, 1.1, 4.3, 9, 25),
});
const anySpellsOffline = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 5 }), {
  minLength: 10,
  maxLength: 10,
});

/** HISTORY_RUNS=100 tries more. */
test('the week that the app shows offline is what the server then decides, over random histories', async () => {
  const agrees = fc.asyncProperty(anySpellsOffline, async (spells) => {
    await reconnect('2031-01-09T09:02Z');
    await phone.signIn();
    const approveFirstSkip = await findPartner();
    for (const steps of spells) {
      await approveFirstSkip();
      const home = await readHome();
      const { holidays } = await phone.app.callApi('listHolidays', {});
      phone.setOnline(false);
      for (const { action, pick, hoursAfter } of steps) {
        await ACTIONS[action](shownFrom(home), pick, holidays);
        setTime(phone.app.serverNowMs() + hoursAfter * HOUR_MS);
      }
      const { today, week, streak, risk } = shownFrom(home);

      await reconnect();
      expect(await readHome()).toMatchObject({ today, week, streak, atRisk: risk !== null });
      await Promise.all(phone.writes.map(phone.app.discardWrite));
    }
  });
  const numRuns = Number(process.env.HISTORY_RUNS ?? 15);
  await fc.assert(agrees, { seed: 20270110, numRuns, unbiased: true, endOnFailure: true });
});

describe('with a streak of 1, at 0/3 on Friday', () => {
  beforeEach(async () => {
    await reconnect('2031-01-06T10:00Z');
    await phone.signIn();
    for (const day of [6, 7, 8]) {
      await reconnect(`2031-01-0${day}T11:00Z`);
      await phone.checkIn();
      await phone.app.flushOutbox();
    }
    await Promise.all(phone.writes.map(phone.app.discardWrite));
    await reconnect('2031-01-17T10:00Z');
  });

  test.each(['2031-01-18T10:00Z', '2031-01-21T10:00Z'])(
    'a pause that was accepted on Friday still starts on Friday at %s, with no newer Home',
    async (later) => {
      const home = await readHome();
      await saveRoutine(shownFrom(home), { paused: true });
      await eventually(() => expect(phone.writes).toMatchObject([{ status: 'sent' }]));
      phone.setOnline(false);
      setTime(Date.parse(later));
      expect(shownFrom(home).ledger.facts.routine.pauses).toEqual([{ start: '2031-01-17', liftedOn: null }]);
    },
  );

  test('a lower target that arrives after Monday 06:00 says that it starts a week later', async () => {
    await reconnect('2031-01-19T20:00Z');
    const home = await readHome();
    phone.setOnline(false);
    await saveRoutine(shownFrom(home), { sessionsPerWeek: 1 });
    await reconnect('2031-01-20T08:00Z');
    expect(phone.writes[0]?.problem).toMatch(/you made it. Your target of 1 starts on Mon 27 Jan.$/);
  });

  test('a new reminder time does not lift a pause that was made on another device', async () => {
    const home = await readHome();
    const routine = latestRoutine(home.ledger.facts.routine!);
    await phone.app.callApi('saveRoutine', { body: { ...routine, paused: true } });
    await saveRoutine(shownFrom(home), { reminderTime: '07:00' });
    await phone.app.flushOutbox();
    expect(await phone.app.callApi('getRoutine', {})).toEqual({
      routine: { ...routine, paused: true, reminderTime: '07:00' },
    });
  });

  test('nor does an editor that was open when the pause arrived', async () => {
    const editor = openScreen('(account)/(training)/settings/routine');
    await editor.sees('Pause routine');
    editor.type('Reminder time', '07:00');
    const routine = { ...latestRoutine((await readHome()).ledger.facts.routine!), paused: true };
    await phone.app.callApi('saveRoutine', { body: routine });
    await editor.sees(/The pause covers this week/);
    await editor.press('Save');
    await eventually(async () =>
      expect(await phone.app.callApi('getRoutine', {})).toEqual({
        routine: { ...routine, reminderTime: '07:00' },
      }),
    );
  });

  test('Resume asks first on Sunday, while the check-in that makes it harmless is unsent', async () => {
    await saveRoutine(shownFrom(await readHome()), { paused: true });
    await phone.app.flushOutbox();
    await reconnect('2031-01-19T19:00Z');
    phone.network.dropsRequest = (request) => request === 'POST /checkins/photo';
    await phone.checkIn();
    const home = openScreen('(account)/(training)/(tabs)/index');
    await home.press('Resume routine');
    await home.sees(/has not been sent yet. Without it, this week would be at risk/);
    expect((await phone.app.callApi('getRoutine', {})).routine?.paused).toBe(true);
  });
});
