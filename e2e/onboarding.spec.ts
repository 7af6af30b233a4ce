import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { GYM, expect, test } from './support';
import { goOffline, goOnline, untilStored } from './support/device';
import { button, takeInviteLink, tap, weekScore } from './support/screen';
import { enterAddress, enterName, pickDays } from './support/sign-up';

const ADA = 'ada@example.com';

test('acceptance 1: a new user picks Mon/Wed/Fri and sees 0/3 and a streak of 0', async ({
  openPhone,
  server,
}) => {
  server.clock.set('2027-01-04T23:30:00Z');
  const phone = await openPhone({ timezone: 'Europe/Berlin' });
  await expect(phone.getByText('This is a demo')).toBeVisible();
  await enterAddress(phone, ' Ada@Example.com ');
  await expect(phone.getByLabel('Display name')).toHaveValue('');
  await enterName(phone, 'Ada');
  await pickDays(phone, 'Monday', 'Wednesday', 'Friday');
  await expect(phone.getByText('Time zone: Berlin')).toBeVisible();
  await tap(phone, 'Next');
  // A double tap passes one step.
  await button(phone, 'Skip').dblclick();
  await expect(phone.getByText('Step 4 of 4')).toBeVisible();
  await goOffline(phone);
  await tap(phone, 'Skip');
  // The zone applies before the server has it.
  await expect(phone.getByRole('img', { name: /^Tuesday 5 January, today/ })).toBeVisible();
  await goOnline(phone);

  await expect(weekScore(phone)).toHaveText('0/3');
  await expect(phone.getByTestId('streak')).toHaveText('0');
  const ada = await server.signIn({ email: ADA });
  await expect
    .poll(() => ada.call('getRoutine', {}))
    .toMatchObject({ routine: { trainingDays: [1, 3, 5], sessionsPerWeek: 3 } });
  expect(await ada.call('getMe', {})).toMatchObject({ displayName: 'Ada', timezone: 'Europe/Berlin' });
  await phone.reload();
  await expect(weekScore(phone)).toHaveText('0/3');
});

test('onboarding explains bad input and loses no answer', async ({ openPhone, server }) => {
  const person = await server.signIn();
  const phone = await openPhone({ person });

  await test.step('a name and a training day are needed', async () => {
    await tap(phone, 'Next');
    await expect(phone.getByText('A name cannot be empty.')).toBeVisible();
    await enterName(phone, 'Ada');
    await tap(phone, 'Next');
    await expect(phone.getByText('Pick at least one training day.')).toBeVisible();
    await pickDays(phone, 'Sunday');
    await tap(phone, 'Increase sessions per week');
    await expect(phone.getByText('You picked 1 day for 2 sessions.')).toBeVisible();
    await pickDays(phone, 'Tuesday', 'Thursday');
  });

  await test.step('a time and a zone are taken as people type them', async () => {
    await phone.getByLabel('Reminder time').fill('25:00');
    await tap(phone, 'Next');
    await expect(phone.getByText('Enter a time, such as')).toBeVisible();
    await phone.getByLabel('Reminder time').fill('7pm');
    await tap(phone, /Time zone: UTC/);
    await phone.getByLabel('Search time zones').fill('new york');
    await tap(phone, /America\/New_York/, 'Next');
  });

  await test.step('a place needs a position', async () => {
    await phone.getByLabel('Place name').fill('Iron Works');
    await tap(phone, 'Next');
    await expect(phone.getByText('Set where this place is.')).toBeVisible();
    await tap(phone, 'Use my current location');
    await expect(phone.getByText('Pinned at 52.5200, 13.4050')).toBeVisible();
  });

  await test.step('nothing is lost by reloading or going back', async () => {
    await untilStored(phone, '13.405');
    await phone.reload();
    await expect(phone.getByLabel('Place name')).toHaveValue('Iron Works');
    await tap(phone, 'Back', 'Back');
    await expect(phone.getByLabel('Display name')).toHaveValue('Ada');
    await tap(phone, 'Next', 'Next', 'Next');
  });

  await test.step('the last step invites, and every answer is saved', async () => {
    await tap(phone, 'Invite a partner');
    const token = (await takeInviteLink(phone)).split('/').at(-1);
    expect(await person.call('getInvite', { params: { token } })).toMatchObject({
      inviter: { displayName: 'Ada' },
    });
    await expect(weekScore(phone)).toHaveText('0/2');
    await expect
      .poll(() => person.call('getRoutine', {}))
      .toMatchObject({ routine: { trainingDays: [0, 2, 4], reminderTime: '19:00' } });
    expect(await person.call('getMe', {})).toMatchObject({ timezone: 'America/New_York' });
    expect(await person.call('listPlaces', {})).toMatchObject({
      places: [{ name: 'Iron Works', ...GYM, radiusM: 150 }],
    });
  });
});

test('a code signs in, whether it is printed or mailed', async ({ openPhone, server }) => {
  await server.restart({ DEMO_SIGN_IN: '0' });
  const phone = await openPhone();

  await test.step('Welcome explains a bad address and an unreachable server', async () => {
    await expect(phone.getByText('There is no password.')).toBeVisible();
    await enterAddress(phone, 'ada');
    await expect(phone.getByText('Enter an e-mail address, such as')).toBeVisible();
    await expect(phone.getByText('This is a demo')).toBeHidden();
    await server.halt();
    await enterAddress(phone, 'adda@example.com');
    await expect(phone.getByText('The server cannot be reached.')).toBeVisible();
  });

  await test.step('without mail it points to the terminal, outlasts a reload, and the address can be changed', async () => {
    await server.restart();
    await tap(phone, 'Continue');
    await expect(phone.getByText('Look in the server’s terminal')).toBeVisible();
    await phone.reload();
    await tap(phone, 'Use another address');
    await expect(phone.getByLabel('E-mail address')).toHaveValue('adda@example.com');
  });

  const codes = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      codes.push(/code is (\d{6})/.exec(await text(stream))[1]);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  await test
    .step('the first mailed code signs in, after a wrong code and a resend', async () => {
      await server.restart({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
      await enterAddress(phone, ADA);
      const field = phone.getByLabel('Six-digit code');
      await expect(field).toBeFocused();
      await field.fill(codes[0] === '000000' ? '111111' : '000000');
      await expect(phone.getByRole('alert')).toContainText('code');
      server.clock.advance(120_000);
      await tap(phone, 'Send a new code');
      await expect(field).toHaveValue('');
      expect(codes).toHaveLength(2);
      await field.fill(` ${codes[0].slice(0, 3)} ${codes[0].slice(3)}`);
      await expect(phone.getByText('What should we call you?')).toBeVisible();
    })
    .finally(() => smtp.close());

  await test.step('with mail, a browser offers reminders by e-mail', async () => {
    await enterName(phone, 'Ada');
    await expect(phone.getByText('in the phone app only')).toBeVisible();
    await phone.getByRole('switch', { name: 'Remind me by e-mail' }).click();
    await expect(phone.getByText('18:00 on training days, by e-mail')).toBeVisible();
    await expect
      .poll(() => server.services.db.selectFrom('mailboxes').select('wantsReminders').execute())
      .toEqual([{ wantsReminders: 1 }]);
  });
});
