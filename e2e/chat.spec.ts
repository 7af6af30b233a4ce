import { appPaths } from '@fitness/core';
import { formGroup } from '../server/src/testing/groups';
import { say } from '../server/src/testing/messages';
import { askToSkip, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { checkInByPhone, leaveResult } from './support/check-in';
import { goOffline, goOnline, goTo, setVisibility, storedOn, untilStored } from './support/device';
import {
  banner,
  button,
  inboxButton,
  composer,
  dismissToasts,
  messagesOn,
  photoButton,
  sendMessage,
  tab,
  tap,
} from './support/screen';
import { signOut } from './support/sign-up';
import { signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('partners share a check-in, talk, settle a skip and part', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const chatId = await pair(maya, sam);
  const his = await openPhone({ person: sam, path: appPaths.chat(chatId) });
  const hers = await openPhone({ person: maya });

  await test.step("acceptance 2: a check-in card appears live in the partner's chat", async () => {
    await expect(his.getByText('No messages yet')).toBeVisible();
    await checkInByPhone(hers);
    await expect(his.getByRole('article')).toContainText('Iron Works');
    await leaveResult(hers);
  });

  await test.step('a reaction and a reply arrive live, and count as read', async () => {
    await tab(hers, 'Partners').click();
    await dismissToasts(hers);
    await tap(hers, /^Sam Reyes/);
    await his.getByRole('checkbox', { name: '🔥' }).click();
    await expect(hers.getByRole('checkbox', { name: '🔥 1' })).toBeVisible();
    await photoButton(his).hover();
    await his.mouse.down();
    await expect(button(his, 'Report this message')).toBeVisible();
    await his.mouse.up();
    await tap(his, 'Reply');
    await expect(composer(his)).toBeFocused();
    await sendMessage(his, 'Strong start');
    await expect(messagesOn(hers).filter({ hasText: 'Strong start' })).toContainText('Replying to Maya');
    await expect.poll(() => maya.call('listPartners', {})).toMatchObject({ partners: [{ unread: 0 }] });
    await his.getByRole('checkbox', { name: '🔥 1' }).click();
    await expect(hers.getByRole('checkbox')).toHaveCount(0);
  });

  await test.step('a skip request is made from the chat and decided on its card', async () => {
    await tap(hers, 'Ask for a skip');
    await hers.getByRole('radio', { name: /^Friday/ }).click();
    await goOffline(hers);
    await tap(hers, 'Send request');
    await expect(hers.getByText('A skip for Sam Reyes to decide').filter({ visible: true })).toBeVisible();
    await goOnline(hers);
    await button(his, 'Approve').dblclick();
    await expect(messagesOn(hers).filter({ hasText: 'Sam Reyes approved it' })).toHaveCount(1);
    await expect(messagesOn(his).filter({ hasText: /Approved/ })).toHaveCount(1);
    const { messages } = await maya.call('listMessages', { params: { chatId }, query: {} });
    expect(messages).toMatchObject([
      { type: 'checkin' },
      { type: 'text' },
      { skipRequest: { status: 'approved' } },
    ]);
  });

  await test.step('ending the partnership hides the messages that the partner had loaded', async () => {
    await sendMessage(hers, 'Goodbye');
    await expect(his.getByText('Goodbye')).toBeVisible();
    await untilStored(his, 'Goodbye');
    await tap(hers, 'Back');
    await expect(hers.getByText('You: Goodbye')).toBeVisible();
    await dismissToasts(hers);
    await tap(hers, 'Partner options', 'End partnership');
    await tap(hers.getByLabel('End your partnership with Sam Reyes?'), 'End partnership');
    await expect(hers.getByText('Train with someone')).toBeVisible();
    await expect(his.getByText('This chat is closed')).toBeVisible();
    await expect.poll(() => storedOn(his)).not.toContain('Goodbye');
  });
});

test('a chat keeps its history, its draft and its unsent messages', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const ben = await signUpWithoutPlace(server, 'Ben Adler');
  const chatId = await pair(maya, sam);
  const longChatId = await pair(maya, ben);
  for (let count = 1; count <= 60; count++) {
    server.clock.advance(5000);
    await say(ben, longChatId, `Note ${count}`);
  }
  const phone = await openPhone({ person: maya, path: appPaths.partners, installed: true });

  await test.step('scrolling up loads older pages, and sending returns to the end', async () => {
    await tap(phone, /^Ben Adler/);
    await expect(messagesOn(phone).getByText('Note 60')).toBeInViewport();
    await phone.mouse.move(200, 400);
    await expect(async () => {
      await phone.mouse.wheel(0, -3000);
      await expect(phone.getByText('Note 1', { exact: true })).toBeVisible({ timeout: 300 });
    }).toPass({ timeout: 15_000 });
    await sendMessage(phone, 'Caught up');
    await expect(messagesOn(phone).filter({ hasText: 'Caught up' })).toBeInViewport();
  });

  await test.step('a draft stays with its chat', async () => {
    await composer(phone).fill('Half a thought');
    await tap(phone, 'Back', /^Sam Reyes/);
    await expect(composer(phone)).toHaveValue('');
  });

  await test.step('three messages written offline arrive once each, in order, after a restart', async () => {
    const texts = ['First', 'Second', 'Third'];
    const waiting = phone.getByText('Waiting to send', { exact: true });
    await expect.poll(() => storedOn(phone), 'both chats are stored').toMatch(/hasOlder.*hasOlder/);
    await goOffline(phone);
    for (const text of texts) await sendMessage(phone, text);
    await phone.reload();
    await expect(waiting).toHaveCount(3);
    await say(sam, chatId, 'Missed');

    await goOnline(phone);
    await expect(messagesOn(phone).getByText('Missed')).toBeVisible();
    await expect(waiting).toHaveCount(0);
    await expect(messagesOn(phone)).toHaveCount(4);
    const { messages } = await sam.call('listMessages', { params: { chatId }, query: {} });
    expect(messages.map(({ body }) => body)).toEqual(['Missed', ...texts]);
  });

  await test.step('the draft outlived the restart, and goes at sign-out', async () => {
    await goTo(phone, appPaths.chat(longChatId));
    await expect(composer(phone)).toHaveValue('Half a thought');
    expect(await storedOn(phone)).toContain('Half a thought');
    await tap(phone, 'Back');
    await signOut(phone);
    await expect.poll(() => storedOn(phone)).not.toContain('Half a thought');
  });
});

test('a post is read only once it has been on screen', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const { chatId } = await formGroup(maya, sam);
  const post = async (word: string, times: number) => {
    for (let count = 1; count <= times; count++) {
      server.clock.advance(1000);
      await say(sam, chatId, `${word} ${count}`);
    }
  };
  const unread = async () => (await maya.call('listGroups')).groups[0].unread;
  await post('Old', 10);
  const { seq } = await say(maya, chatId, 'Route: https://example.com/run?km=5.');
  await maya.call('markChatRead', { params: { chatId }, body: { seq } });
  await post('Note', 30);
  const phone = await openPhone({ person: maya, path: appPaths.chat(chatId) });
  const text = (words: string) => phone.getByText(words, { exact: true });
  /** Outlasts the quarter of a second after which the list reports a row, and any request that followed. */
  const unreadOnceSettled = async () => {
    await phone.evaluate(() =>
      new Promise((done) => setTimeout(done, 400)).then(() => fetch('/api/v1/health')),
    );
    return unread();
  };

  await test.step('the chat opens at its first unread post', async () => {
    await expect(text('New')).toBeInViewport();
    await expect.poll(unread).toBeLessThan(30);
    await expect(text('Note 1')).toBeInViewport();
    await tap(phone, `${await unreadOnceSettled()} new messages`);
    await expect(text('Note 30')).toBeInViewport();
    await expect.poll(unread).toBe(0);
  });

  await test.step('not in the background, nor behind the leaderboard or a sheet', async () => {
    for (const [words, leave, comeBack] of [
      ['Asleep?', () => setVisibility(phone, 'hidden'), () => setVisibility(phone, 'visible')],
      ['Counting?', () => tab(phone, 'Leaderboard').click(), () => tab(phone, 'Chat').click()],
      ['Busy?', () => text('Counting?').click(), () => phone.keyboard.press('Escape')],
    ] as const) {
      await leave();
      await say(sam, chatId, words);
      await expect(text(words)).toBeAttached();
      expect(await unreadOnceSettled()).toBe(1);
      await comeBack();
      await expect.poll(unread).toBe(0);
    }
  });

  await test.step('the list does not run past what came in the background', async () => {
    await setVisibility(phone, 'hidden');
    await post('Later', 20);
    await untilStored(phone, 'Later 20');
    await setVisibility(phone, 'visible');
    await expect(button(phone, /new messages$/)).toBeVisible();
    await expect(text('Later 1')).toBeInViewport();
    await tap(phone, /new messages$/);
    await expect.poll(unread).toBe(0);
  });

  await test.step('a small phone goes on following after a card taller than its list', async () => {
    await phone.setViewportSize({ width: 360, height: 640 });
    await sam.checkIn({ caption: 'Legs www.example.com' });
    await expect(phone.getByRole('link', { name: 'www.example.com' })).toBeAttached();
    await expect.poll(unread).toBe(0);
    await say(sam, chatId, 'Ouch');
    await expect(text('Ouch')).toBeInViewport();
    await expect.poll(unread).toBe(0);
  });

  await test.step('not while scrolled up, where a link leaves out its full stop', async () => {
    const link = phone.getByRole('link', { name: /run/ });
    await phone.mouse.move(200, 400);
    await expect(async () => {
      await phone.mouse.wheel(0, -3000);
      await expect(link).toHaveAttribute('href', 'https://example.com/run?km=5', { timeout: 300 });
    }).toPass({ timeout: 15_000 });
    await say(sam, chatId, 'Down here');
    await expect(button(phone, '1 new message')).toBeVisible();
    expect(await unreadOnceSettled()).toBe(1);
  });

  await test.step('a banner leaves the top tabs clear', async () => {
    await pair(maya, sam);
    const news = await banner(phone, /Sam Reyes/).boundingBox();
    const tabs = await tab(phone, 'Leaderboard').boundingBox();
    expect(news.y).toBeGreaterThanOrEqual(tabs.y + tabs.height);
  });

  await test.step('what is read offline is reported on reconnecting', async () => {
    await goOffline(phone);
    await tap(phone, '1 new message');
    await expect(text('Down here')).toBeInViewport();
    await goOnline(phone);
    await expect.poll(unread).toBe(0);
  });

  await test.step('the inbox keeps a New mark beneath a request that was decided', async () => {
    const { id } = await askToSkip(sam, maya, '2027-01-08');
    await maya.call('decideSkip', { params: { id }, body: { decision: 'approved' } });
    await goTo(phone, '/');
    await inboxButton(phone).click();
    await expect(button(phone, /partner.*New$/)).toBeVisible();
    await expect.poll(async () => (await maya.call('listNotifications', { query: {} })).unread).toBe(0);
    await expect(button(phone, /partner.*New$/)).toBeVisible();
  });
});
