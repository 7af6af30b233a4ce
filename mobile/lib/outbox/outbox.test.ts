import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, addDays, formatDate, latestRoutine } from '@fitness/core';
import { GYM, Phone, eventually } from '@/test/phone';
import { closeScreen, openScreen } from '@/test/screens';
import { serverForFile } from '@/test/server';

const UPLOAD = 'POST /checkins/photo';
const server = serverForFile();
let phone: Phone;

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
  await phone.signIn();
}, 90_000);
afterEach(() => {
  closeScreen();
  phone.quit();
});

const statuses = () => phone.writes.map(({ status }) => status);
const untilStatuses = (...wanted: string[]) => eventually(() => expect(statuses()).toEqual(wanted));
const savePlace = (changes = {}) =>
  phone.app.enqueue('createPlace', { body: { id: randomUUID(), name: 'Iron Works', ...GYM, ...changes } });

describe('the outbox', () => {
  test('keeps writes and their photo over a restart, and sends a lane in order', async () => {
    phone.setOnline(false);
    await savePlace();
    const id = await phone.checkIn();
    await phone.launch();
    expect(statuses()).toEqual(['waiting', 'waiting']);

    phone.setOnline(true);
    await untilStatuses('sent', 'sent');
    expect(await phone.checkInsOnServer()).toMatchObject([
      { id, placeName: 'Iron Works', verdict: 'counted' },
    ]);
  });

  test('retries a photo three times with backoff, then shows an error, and holds up no other lane', async () => {
    phone.network.dropsRequest = (request) => request === UPLOAD || request === 'GET /health';
    await phone.checkIn();
    await phone.app.enqueue('updateMe', { body: { displayName: 'Ada' } });
    await untilStatuses('waiting', 'sent');
    await untilStatuses('stalled', 'sent');

    const times = phone.network.timesOf(UPLOAD);
    expect(times).toHaveLength(4);
    [1, 2, 4].forEach((seconds, index) =>
      expect(times[index + 1]! - times[index]!).toBeGreaterThan(0.95 * seconds * SECOND_MS),
    );
    expect(phone.writes[0]?.problem).toMatch(/cannot be reached/);

    phone.setOnline(true);
    await phone.app.sendNow();
    expect(await phone.checkInsOnServer()).toHaveLength(1);
  });

  test.each(['request', 'file'])('an upload whose %s arrives empty is sent again', async (emptied) => {
    const emptyFile = new FormData();
    emptyFile.append('photo', new Blob([]));
    const send = globalThis.fetch;
    globalThis.fetch = (url, init) => {
      if (!(init?.body instanceof FormData)) return send(url, init);
      globalThis.fetch = send;
      const headers = { ...init.headers, 'content-type': 'multipart/form-data; boundary=x' };
      return send(url, emptied === 'file' ? { ...init, body: emptyFile } : { ...init, headers, body: '' });
    };
    const id = await phone.checkIn();
    await untilStatuses('sent');
    expect(phone.network.timesOf(UPLOAD)).toHaveLength(2);
    expect(await phone.checkInsOnServer()).toMatchObject([{ id }]);
  });

  test('a check-in whose photo is gone says so, and lets the next one through', async () => {
    phone.setOnline(false);
    await phone.app.discardPhoto(await phone.checkIn());
    await phone.checkIn();
    phone.setOnline(true);
    await untilStatuses('refused', 'sent');
    expect(phone.writes[0]?.problem).toMatch(/no longer on this device/);
  });

  test('a lost reply duplicates neither the check-in nor its photo', async () => {
    phone.network.dropsReply = (request) =>
      request === 'POST /checkins' && phone.network.timesOf(request).length === 1;
    await phone.checkIn();
    await untilStatuses('sent');
    expect(phone.network.timesOf('POST /checkins')).toHaveLength(2);
    expect(phone.network.timesOf(UPLOAD)).toHaveLength(1);
    expect(await phone.checkInsOnServer()).toMatchObject([{ verdict: 'counted' }]);
  });

  test('a refusal is kept with its reason, is never retried, and lets its lane go on', async () => {
    await savePlace({ radiusM: 1 });
    await phone.checkIn();
    await untilStatuses('refused', 'sent');
    await phone.launch();
    await phone.app.flushOutbox();
    expect(phone.writes[0]?.problem).toMatch(/radius/);
    expect(phone.network.timesOf('POST /places')).toHaveLength(1);
  });

  test('a photo that the server no longer holds is uploaded again', async () => {
    phone.setOnline(false);
    await phone.checkIn();
    phone.writes[0].request.body.photoKey = randomUUID();
    phone.setOnline(true);
    await untilStatuses('sent');
    expect(await phone.checkInsOnServer()).toMatchObject([{ verdict: 'counted' }]);
  });

  test('a write past a daily limit keeps its words, shows why, and is not sent again', async () => {
    const ticket = (text) => ({ body: { id: randomUUID(), text } });
    for (let sent = 0; sent < 20; sent += 1) await phone.app.callApi('sendTicket', ticket('Help'));
    await phone.app.enqueue('sendTicket', ticket('One more'));
    await untilStatuses('refused');
    await phone.launch();
    await phone.app.flushOutbox();
    expect(phone.writes).toMatchObject([
      { request: { body: { text: 'One more' } }, problem: expect.stringContaining('at most 20') },
    ]);
    expect(phone.network.timesOf('POST /tickets')).toHaveLength(21);
  });

  test('a refusal goes to the form that is waiting for it', async () => {
    await expect(phone.app.submit('updateMe', { body: { displayName: ' ' } })).rejects.toThrow(/empty/);
    await untilStatuses();
  });

  test('tells the user when the verdict is not the expected one', async () => {
    await savePlace({ lat: 0 });
    await phone.checkIn();
    await untilStatuses('sent', 'sent');
    expect(phone.writes[1]).toMatchObject({
      problem: expect.stringMatching(/did not count. Outside every saved place/),
      request: { expected: { verdict: 'outside-places' } },
    });
  });

  test('a lapsed check-in frees its lane, and is offered until the server answers', async () => {
    phone.network.dropsRequest = (request) => request === UPLOAD || request === 'GET /health';
    await phone.checkIn(Date.now() - 7 * HOUR_MS);
    await savePlace();
    await untilStatuses('stalled', 'sent');

    phone.setOnline(true);
    await phone.app.sendNow();
    await untilStatuses('refused', 'sent');
    expect(phone.network.timesOf('POST /checkins')).toHaveLength(1);
    expect(phone.writes[0]?.problem).toMatch(/six hours/);
  });

  test('a stuck photo holds up a new target and a new zone, but no pause', async () => {
    const routine = { trainingDays: [1, 3, 5], sessionsPerWeek: 3, reminderTime: '18:00', paused: true };
    phone.network.dropsRequest = (request) => request === UPLOAD;
    await phone.checkIn();
    await phone.app.enqueue('saveRoutine', { body: routine });
    await phone.app.enqueue('saveRoutine', {
      body: { ...routine, sessionsPerWeek: 4, only: ['sessionsPerWeek'] },
    });
    await phone.app.enqueue('updateMe', { body: { timezone: 'Asia/Tokyo' } });
    await untilStatuses('waiting', 'sent', 'waiting', 'waiting');

    phone.setOnline(true);
    await untilStatuses('sent', 'sent', 'sent', 'sent');
    const sent = phone.network.log
      .map(({ request }) => request)
      .filter((request) => !request.startsWith('GET'));
    expect(sent.slice(-3)).toEqual(['POST /checkins', 'PUT /routine', 'PATCH /me']);
  });

  test.each([
    ['stays forward', 0, 20],
    ['is put right again', HOUR_MS, 0],
  ])(
    'a check-in is not lost to a clock that is put forward offline and %s',
    async (_, backMs, ageMinutes) => {
      const realNowMs = Date.now;
      phone.setOnline(false);
      const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNowMs() + HOUR_MS);
      try {
        await phone.checkIn(phone.app.serverNowMs() - 20 * MINUTE_MS);
        clock.mockImplementation(() => realNowMs() + HOUR_MS - backMs);
        phone.setOnline(true);
        await untilStatuses('sent');
      } finally {
        clock.mockRestore();
      }
      const [saved] = await phone.checkInsOnServer();
      expect(saved?.verdict).toBe('counted');
      expect((Date.now() - Date.parse(saved!.capturedAt)) / MINUTE_MS).toBeCloseTo(ageMinutes, 0);
    },
  );

  test('a pause and a holiday that arrive days late say from when they apply', async () => {
    const { today: madeOn, ledger } = await phone.app.callApi('getHome', {});
    phone.setOnline(false);
    const paused = { ...latestRoutine(ledger.facts.routine!), paused: true };
    await phone.app.enqueue('saveRoutine', { body: { ...paused, madeOn } });
    const holiday = { id: randomUUID(), start: madeOn, end: addDays(madeOn, 9) };
    await phone.app.enqueue('bookHoliday', { body: { ...holiday, madeOn } });

    await server.setClockAhead(2 * DAY_MS);
    phone.setOnline(true);
    await untilStatuses('sent', 'sent');
    const arrival = formatDate((await phone.app.callApi('getHome', {})).today);
    expect(phone.writes.map(({ problem }) => problem)).toEqual([
      expect.stringContaining(`so it applies from ${arrival}.`),
      expect.stringContaining(`so it covers ${arrival} to ${formatDate(holiday.end)}.`),
    ]);

    // Until they are dismissed they stay in the outbox, where they must not mask what happens next.
    const home = openScreen('(account)/(training)/(tabs)/index');
    await home.press('Resume routine');
    await eventually(async () =>
      expect((await phone.app.callApi('getRoutine', {})).routine?.paused).toBe(false),
    );
    await eventually(() => phone.app.flushOutbox().then(() => expect(phone.writes).toHaveLength(2)));
    await eventually(() => expect(home.screen.queryByText('Resume routine')).toBeNull());
    expect(require('@/stores/toasts').useToasts.getState().toasts).toContainEqual(
      expect.objectContaining({ message: expect.stringMatching(/^Routine resumed/) }),
    );
  });

  test('an app that is closed just after sending still shows the check-in offline', async () => {
    await openScreen('(account)/(training)/(tabs)/index').sees('0/3');
    const stored = new Promise<Map<string, string>>((resolve) =>
      phone.app.useOutbox.subscribe(
        ({ writes }) => writes.length === 0 && resolve(new Map(phone.device.storage)),
      ),
    );
    await phone.checkIn();
    expect((await stored).get(`cache:${phone.login!.userId}`)).toContain('"sessions":[{');
  });

  test('a wrong phone clock does not expire a check-in', async () => {
    phone.app.useClock.setState({ skewMs: 9 * HOUR_MS });
    await phone.checkIn(Date.now());
    await untilStatuses('sent');
  });

  test('a write discarded between two attempts stays gone', async () => {
    phone.network.dropsRequest = (request) => request === UPLOAD;
    await phone.checkIn();
    await eventually(() => expect(phone.network.timesOf(UPLOAD)).toHaveLength(1));
    const sending = phone.app.flushOutbox();
    await phone.app.discardWrite(phone.writes[0]!);
    await sending;
    await phone.launch();
    expect(phone.writes).toEqual([]);
    expect(phone.device.files.size).toBe(0);
  });
});
