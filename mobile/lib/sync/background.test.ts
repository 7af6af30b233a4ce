import { HOUR_MS, MINUTE_MS } from '@fitness/core';
import { Phone, eventually } from '@/test/phone';
import { serverForFile } from '@/test/server';

const server = serverForFile();
let phone: Phone;

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
  await phone.signIn();
}, 90_000);
afterEach(() => phone.quit());

const statuses = () => phone.writes.map(({ status }) => status);

describe('while the app is closed', () => {
  const alertTimes = () =>
    [...phone.device.alerts.values()]
      .filter(({ identifier }) => !identifier.startsWith('training:'))
      .map(({ trigger }) => trigger.date);

  test('the background task sends the outbox and withdraws the warning', async () => {
    phone.setOnline(false);
    const id = await phone.checkIn();
    await eventually(() => expect(alertTimes()).toHaveLength(1));
    phone.launchInBackground();
    const task = phone.device.tasks.get([...phone.device.registeredTasks][0]!)!;
    expect(await task()).toBe('failed');

    phone.setOnline(true);
    expect(await task()).toBe('success');
    expect(await phone.checkInsOnServer()).toMatchObject([{ id }]);
    expect(alertTimes()).toEqual([]);
    // No screen has fetched the result, so the write must go on standing in for it.
    expect(statuses()).toEqual(['sent']);
  });

  test('the warning comes five hours after capture on a wrong phone clock, and goes at sign-out', async () => {
    await server.setClockAhead(3 * HOUR_MS);
    await phone.app.callApi('getHealth', {});
    phone.setOnline(false);
    await phone.checkIn();
    await eventually(() => expect(alertTimes()).toHaveLength(1));
    expect(Math.abs(alertTimes()[0]! - Date.now() - 5 * HOUR_MS)).toBeLessThan(MINUTE_MS);

    phone.app.signOut();
    await eventually(() => expect(alertTimes()).toEqual([]));
  });

  test('a group of alerts comes to equal its list, and other groups are left alone', async () => {
    const alert = (id: string, hours: number) => ({
      id,
      atMs: Date.now() + hours * HOUR_MS,
      title: id,
      body: '',
      path: '/',
    });
    await phone.app.setAlerts('other', [alert('kept', 1)]);
    void phone.app.setAlerts('days', [alert('monday', 1), alert('tuesday', 2)]);
    await phone.app.setAlerts('days', [alert('tuesday', 3), alert('past', -1)]);
    expect([...phone.device.alerts.keys()]).toEqual(['other:kept', 'days:tuesday']);
  });

  test.each([true, false])('permission is asked once, and the answer %s blocks nothing', async (agrees) => {
    Object.assign(phone.device, { alertsAllowed: false, agreesToAlerts: agrees });
    phone.setOnline(false);
    await phone.checkIn();
    await phone.app.askForAlerts();
    await phone.app.askForAlerts();
    expect(phone.device.timesAsked).toBe(1);
    expect(alertTimes()).toHaveLength(agrees ? 1 : 0);

    phone.setOnline(true);
    await eventually(() => expect(statuses()).toEqual(['sent']));
  });
});
