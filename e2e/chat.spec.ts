import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Person } from '../server/src/testing';
import { pair as pairUp } from '../server/src/testing/partners';
import { expect, test as base } from './support';
import { button, checkInByPhone } from './support/check-in';
import { signUpWithRoutine } from './support/training';

const test = base.extend<{ pair: { maya: Person; sam: Person; chatId: string; path: string } }>({
  async pair({ server }, provide) {
    const maya = await signUpWithRoutine(server);
    const sam = await server.signIn({ displayName: 'Sam Reyes' });
    await sam.saveRoutine();
    const chatId = await pairUp(maya, sam);
    await provide({ maya, sam, chatId, path: `/chat/${chatId}` });
  },
});

async function say(phone: Page, text: string) {
  await phone.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(phone, 'Send').click();
}

test("acceptance 2: a check-in card appears live in the partner's chat", async ({
  openPhone,
  pair: { maya, sam, path },
}) => {
  const chat = await openPhone({ person: sam, path });
  await expect(chat.getByText('No messages yet')).toBeVisible();
  const phone = await openPhone({ person: maya });
  await checkInByPhone(phone);
  await expect(chat.getByRole('article')).toContainText('Iron Works');

  await phone.goto(path);
  await button(chat, 'React').click();
  await chat.getByRole('checkbox', { name: '🔥' }).click();
  await expect(phone.getByRole('checkbox', { name: '🔥 1' })).toBeVisible();
  await button(chat, 'Reply').click();
  await expect(chat.getByRole('textbox', { name: 'Message' })).toBeFocused();
  await say(chat, 'Strong start');
  await expect(phone.getByTestId('post').filter({ hasText: 'Strong start' })).toContainText(
    'Replying to Maya',
  );
  await expect.poll(() => maya.call('listPartners', {})).toMatchObject({ partners: [{ unread: 0 }] });
  await chat.getByRole('checkbox', { name: '🔥 1' }).click();
  await expect(phone.getByRole('checkbox')).toHaveCount(0);
});

test('three messages written offline arrive once each, in order, after a restart', async ({
  openPhone,
  pair: { maya, sam, chatId, path },
}) => {
  const texts = ['First', 'Second', 'Third'];
  const phone = await openPhone({ person: maya, path, installed: true });
  await phone.waitForFunction(() => Object.values(localStorage).join().includes('hasOlder'));
  await phone.context().setOffline(true);
  for (const text of texts) await say(phone, text);
  await phone.reload();
  await expect(phone.getByText('Waiting to send', { exact: true })).toHaveCount(3);
  await sam.call('sendMessage', { body: { id: randomUUID(), chatId, body: 'Missed' } });

  await phone.context().setOffline(false);
  await expect(phone.getByText('Missed')).toBeVisible();
  await expect(phone.getByText('Waiting to send', { exact: true })).toHaveCount(0);
  await expect(phone.getByTestId('post')).toHaveCount(4);
  const { messages } = await sam.call('listMessages', { params: { chatId }, query: {} });
  expect(messages.map(({ body }) => body)).toEqual(['Missed', ...texts]);
});

test('ending a partnership hides the messages that the partner had loaded', async ({
  openPhone,
  pair: { maya, sam, path },
}) => {
  const chat = await openPhone({ person: sam, path });
  const phone = await openPhone({ person: maya, path });
  await say(phone, 'Goodbye');
  await expect(chat.getByText('Goodbye')).toBeVisible();
  await phone.goto('/partners');
  await expect(phone.getByText('You: Goodbye')).toBeVisible();
  await button(phone, 'Partner options').click();
  await button(phone, 'End partnership').click();
  await phone
    .getByLabel('End your partnership with Sam Reyes?')
    .getByRole('button', { name: 'End partnership' })
    .click();
  await expect(phone.getByText('Train with someone')).toBeVisible();
  await expect(chat.getByText('This chat is closed')).toBeVisible();
  await expect.poll(() => chat.evaluate(() => Object.values(localStorage).join())).not.toContain('Goodbye');
});

test('a draft stays with its chat through a restart, until sign-out', async ({
  openPhone,
  server,
  pair: { maya, path },
}) => {
  await pairUp(maya, await server.signIn({ displayName: 'Ben Adler' }));
  const phone = await openPhone({ person: maya, path: '/partners' });
  const message = phone.getByRole('textbox', { name: 'Message' });
  const stored = () => phone.evaluate(() => Object.values(localStorage).join());
  await phone.getByRole('button', { name: /Sam Reyes/ }).click();
  await message.fill('Half a thought');
  await button(phone, 'Back').click();
  await phone.getByRole('button', { name: /Ben Adler/ }).click();
  await expect(message).toHaveValue('');
  await phone.goto(path);
  await expect(message).toHaveValue('Half a thought');
  expect(await stored()).toContain('Half a thought');

  await phone.goto('/');
  await phone.getByRole('button', { name: /settings/i }).click();
  await button(phone, 'Sign out').click();
  await phone.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(stored).not.toContain('Half a thought');
});

test('scrolling up loads older pages, and sending returns to the end', async ({
  openPhone,
  server,
  pair: { maya, sam, chatId, path },
}) => {
  for (let count = 1; count <= 60; count++) {
    server.clock.advance(5000);
    await sam.call('sendMessage', { body: { id: randomUUID(), chatId, body: `Note ${count}` } });
  }
  const phone = await openPhone({ person: maya, path });
  await expect(phone.getByText('Note 60')).toBeInViewport();
  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, -3000);
    await expect(phone.getByText('Note 1', { exact: true })).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 15_000 });
  await say(phone, 'Caught up');
  await expect(phone.getByTestId('post').filter({ hasText: 'Caught up' })).toBeInViewport();
});

test('a skip request is made from the chat and decided on its card', async ({
  openPhone,
  pair: { maya, sam, chatId, path },
}) => {
  const chat = await openPhone({ person: sam, path });
  await expect(chat.getByText('No messages yet')).toBeVisible();
  const phone = await openPhone({ person: maya, path });
  await button(phone, 'Ask for a skip').click();
  await phone.getByRole('radio', { name: /^Friday/ }).click();
  await button(phone, 'Send request').click();
  await button(chat, 'Approve').dblclick();
  await expect(phone.getByTestId('post')).toContainText('Sam Reyes approved it');
  await expect(chat.getByTestId('post')).toContainText('Approved');
  await expect
    .poll(() => maya.call('listMessages', { params: { chatId }, query: {} }))
    .toMatchObject({ messages: [{ skipRequest: { status: 'approved' } }] });
});
