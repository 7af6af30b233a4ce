import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { GYM, expect, test } from './support';
import { button } from './support/check-in';

const ADA = 'ada@example.com';

async function enterAddress(phone, email = ADA) {
  await phone.getByLabel('E-mail address').fill(email);
  await button(phone, 'Continue').click();
}

async function enterNameAndDays(phone) {
  await phone.getByLabel('Display name').fill('Ada');
  await button(phone, 'Next').click();
  for (const name of ['Monday', 'Wednesday', 'Friday']) await phone.getByRole('checkbox', { name }).click();
}

test('acceptance 1: a new user picks Mon/Wed/Fri and sees 0/3 and a streak of 0', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ timezone: 'Europe/Berlin' });
  await expect(phone.getByText('This is a demo')).toBeVisible();
  await enterAddress(phone, ' Ada@Example.com ');
  await expect(phone.getByLabel('Display name')).toHaveValue('');
  await enterNameAndDays(phone);
  await button(phone, 'Next').click();
  await expect(phone.getByText('Time zone: Berlin')).toBeVisible();
  await button(phone, 'Next').click();
  await button(phone, 'Skip').click();
  await expect(phone.getByText('Step 5 of 5')).toBeVisible();
  await button(phone, 'Skip').click();

  await expect(phone.getByTestId('week-score')).toHaveText('0/3');
  await expect(phone.getByTestId('streak')).toHaveText('0');
  const ada = await server.signIn({ email: ADA });
  await expect
    .poll(() => ada.call('getRoutine', {}))
    .toMatchObject({ routine: { trainingDays: [1, 3, 5], sessionsPerWeek: 3 } });
  expect(await ada.call('getMe', {})).toMatchObject({ displayName: 'Ada', timezone: 'Europe/Berlin' });
  await phone.reload();
  await expect(phone.getByTestId('week-score')).toHaveText('0/3');
});

test('each step explains bad input, nothing is lost by going back or reloading, and the last step invites', async ({
  openPhone,
  server,
}) => {
  const person = await server.signIn();
  const phone = await openPhone({ person });
  await button(phone, 'Next').click();
  await expect(phone.getByText('A name cannot be empty.')).toBeVisible();
  await phone.getByLabel('Display name').fill('Ada');
  await button(phone, 'Next').click();
  await button(phone, 'Next').click();
  await expect(phone.getByText('Pick at least one training day.')).toBeVisible();
  await phone.getByRole('checkbox', { name: 'Sunday' }).click();
  await button(phone, 'Increase sessions per week').click();
  await expect(phone.getByText('You picked 1 day for 2 sessions.')).toBeVisible();
  for (const name of ['Tuesday', 'Thursday']) await phone.getByRole('checkbox', { name }).click();
  await button(phone, 'Next').click();

  await phone.getByLabel('Reminder time').fill('25:00');
  await button(phone, 'Next').click();
  await expect(phone.getByText('Enter a time, such as')).toBeVisible();
  await phone.getByLabel('Reminder time').fill('7pm');
  await phone.getByRole('button', { name: 'Time zone: UTC' }).click();
  await phone.getByLabel('Search time zones').fill('new york');
  await phone.getByRole('button', { name: 'America/New_York' }).click();
  await button(phone, 'Next').click();

  await phone.getByLabel('Place name').fill('Iron Works');
  await button(phone, 'Next').click();
  await expect(phone.getByText('Set where this place is.')).toBeVisible();
  await button(phone, 'Use my current location').click();
  await expect(phone.getByText('Pinned at 52.5200, 13.4050')).toBeVisible();
  await phone.waitForFunction(`localStorage.getItem('cache:${person.id}').includes('13.405')`);
  await phone.reload();
  await expect(phone.getByLabel('Place name')).toHaveValue('Iron Works');
  for (let step = 0; step < 3; step++) await button(phone, 'Back').click();
  await expect(phone.getByLabel('Display name')).toHaveValue('Ada');
  for (let step = 0; step < 4; step++) await button(phone, 'Next').click();
  await button(phone, 'Invite a partner').click();
  const token = (await phone.getByTestId('invite-link').innerText()).split('/').at(-1);
  expect(await person.call('getInvite', { params: { token } })).toMatchObject({
    inviter: { displayName: 'Ada' },
  });
  await button(phone, 'Close').last().click();

  await expect(phone.getByTestId('week-score')).toHaveText('0/2');
  await expect
    .poll(() => person.call('getRoutine', {}))
    .toMatchObject({ routine: { trainingDays: [0, 2, 4], reminderTime: '19:00' } });
  expect(await person.call('getMe', {})).toMatchObject({ timezone: 'America/New_York' });
  expect(await person.call('listPlaces', {})).toMatchObject({
    places: [{ name: 'Iron Works', ...GYM, radiusM: 150 }],
  });
});

test('a mailed code signs in, after a change of address, a wrong code and a resend', async ({
  openPhone,
  server,
}) => {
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
  try {
    await server.restart({ DEMO_SIGN_IN: '0', SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
    const phone = await openPhone();
    await enterAddress(phone, 'ada');
    await expect(phone.getByText('Enter an e-mail address, such as')).toBeVisible();
    await expect(phone.getByText('This is a demo')).toBeHidden();
    await enterAddress(phone, 'adda@example.com');
    await button(phone, 'Use another address').click();
    await expect(phone.getByLabel('E-mail address')).toHaveValue('adda@example.com');
    await enterAddress(phone);

    const field = phone.getByLabel('Six-digit code');
    await expect(field).toBeFocused();
    await field.fill(codes.at(-1) === '000000' ? '111111' : '000000');
    await expect(phone.getByRole('alert')).toContainText('code');
    server.clock.advance(120_000);
    await button(phone, 'Send a new code').click();
    await expect(field).toHaveValue('');
    expect(codes).toHaveLength(3);
    await field.fill(` ${codes[2].slice(0, 3)} ${codes[2].slice(3)}`);
    await expect(phone.getByText('What should we call you?')).toBeVisible();
  } finally {
    smtp.close();
  }
});

test('Welcome explains an unreachable server, and a code that is printed in the terminal', async ({
  openPhone,
  server,
}) => {
  await server.restart({ DEMO_SIGN_IN: '0' });
  const phone = await openPhone();
  await expect(phone.getByText('There is no password.')).toBeVisible();
  await server.halt();
  await enterAddress(phone);
  await expect(phone.getByText('The server cannot be reached.')).toBeVisible();
  await server.restart();
  await button(phone, 'Continue').click();
  await expect(phone.getByText("Look in the server's terminal")).toBeVisible();
});
