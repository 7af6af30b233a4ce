import { randomUUID } from 'node:crypto';
import { addDays, addWeeks, mondayOf, utcDateOf } from '@fitness/core';
import { Phone, eventually } from '@/test/phone';
import { serverForFile } from '@/test/server';

const server = serverForFile();
const MONDAY = addWeeks(mondayOf(utcDateOf(Date.now())), 1);
const TUESDAY = addDays(MONDAY, 1);
let phone: Phone;

const scheduled = (id: string) => phone.device.alerts.get(`training:${id}`);
const runTask = () => phone.device.tasks.get('catch-up')!();
const raisedTitles = () => phone.device.raised.map(({ title }) => title);

/** The system drops each alert that it has shown. */
async function moveTo(date: string, time: string) {
  const nowMs = Date.parse(`${date}T${time}Z`);
  for (const [id, { trigger }] of phone.device.alerts) {
    if (trigger.date + phone.app.useClock.getState().skewMs <= nowMs) phone.device.alerts.delete(id);
  }
  await server.setClockAhead(nowMs - Date.now());
  await phone.app.callApi('getHealth', {});
}

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
  await moveTo(MONDAY, '07:00');
  await phone.signIn();
  await runTask();
}, 90_000);
afterEach(() => phone.quit());

test('a queued check-in, a queued switch and signing out each take their alerts away', async () => {
  expect(scheduled(`reminder-${MONDAY}`)).toBeDefined();
  expect(scheduled(`risk-${TUESDAY}`)).toBeDefined();
  phone.setOnline(false);
  await phone.checkIn();
  await eventually(() =>
    expect([scheduled(`reminder-${MONDAY}`), scheduled(`risk-${TUESDAY}`)]).toEqual([undefined, undefined]),
  );

  const kinds = () =>
    new Set([...phone.device.alerts.keys()].flatMap((id) => id.match(/reminder|risk/) ?? []));
  expect(kinds()).toEqual(new Set(['reminder', 'risk']));
  await phone.app.enqueue('switchTopic', { params: { topic: 'reminders' }, body: { enabled: false } });
  await eventually(() => expect(kinds()).toEqual(new Set(['risk'])));

  phone.app.signOut();
  await eventually(() => expect(phone.device.alerts.size).toBe(0));
});

test('a later reminder time does not fire again on the same day', async () => {
  await moveTo(MONDAY, '18:30');
  const wednesdaysTime = () =>
    new Date(
      scheduled(`reminder-${addDays(MONDAY, 2)}`)!.trigger.date + phone.app.useClock.getState().skewMs,
    ).toISOString();
  const body = { trainingDays: [1, 3, 5], sessionsPerWeek: 3, reminderTime: '20:00' };
  await phone.app.enqueue('saveRoutine', { body });
  await eventually(() => expect(wednesdaysTime()).toContain('T20:00'));
  await runTask();
  expect(scheduled(`reminder-${MONDAY}`)).toBeUndefined();
});

test('reminders and the expiry warning are set again after a force-stop, offline too', async () => {
  phone.setOnline(false);
  await phone.checkIn();
  await eventually(() => {
    expect([...phone.device.alerts.keys()]).toContainEqual(expect.stringMatching(/^check-in-expiry/));
    expect(phone.device.storage.get(`cache:${phone.login!.userId}`)).toContain('getHome');
  });
  await phone.app.reapplyAlerts();
  // Android goes on listing these, though their alarms are gone.
  const dead = new Map(phone.device.alerts);
  const setAgain = () => [...phone.device.alerts].filter(([id, alert]) => dead.get(id) !== alert);

  await phone.launch();
  await eventually(() => expect(new Set(setAgain().map(([id]) => id))).toEqual(new Set(dead.keys())));
});

test('a closed app learns of a holiday booked elsewhere', async () => {
  await phone.app.callApi('bookHoliday', { body: { id: randomUUID(), start: MONDAY, end: MONDAY } });
  phone.launchInBackground();
  await runTask();
  expect(scheduled(`reminder-${MONDAY}`)).toBeUndefined();
});

test("the server's at-risk alert is announced only on a day when the phone raised none", async () => {
  async function pollAfterReviewOn(date: string) {
    await moveTo(date, '09:05');
    await server.runJobs();
    await runTask();
  }
  phone.launchInBackground();
  await phone.app.restoreLogin();
  await pollAfterReviewOn(TUESDAY);
  const { notifications } = await phone.app.callApi('listNotifications', { query: {} });
  expect(notifications).toMatchObject([{ kind: 'at-risk' }]);
  expect(raisedTitles()).toEqual([]);

  await phone.app.cancelAllAlerts();
  await pollAfterReviewOn(addDays(MONDAY, 2));
  expect(raisedTitles()).toEqual(['Add a day this week']);
});
