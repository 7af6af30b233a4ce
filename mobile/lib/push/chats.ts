import { type AlertSwitch, type ChatPreview, type Message, appPaths } from '@fitness/core';
import { AppState } from 'react-native';
import { mutedTopicsWith } from '@/lib/alerts/topics';
import { callApi } from '@/lib/api/client';
import { queryClient } from '@/lib/query/client';
import { CHAT_LIST_ROUTES } from '@/lib/query/invalidated';
import { alertTitleOf, unreadWords } from '@/lib/wording/inbox';
import { serverNowMs } from '@/stores/clock';
import type { Login } from '@/stores/login';
import { pendingAt, useOutbox } from '@/stores/outbox';
import { claimChat, readAnnouncedChats } from './announced';
import { pushGateway } from './gateway';

/** Lines about who joined or left lie among the unread messages, and are not counted with them. */
const ROOM_FOR_LINES = 20;
const MAX_PAGE = 100;

/** A skip request and a week's winner come as notifications, so their cards are silent. */
export function isAnnounced(
  { type, body, checkIn }: Message,
  muted: ReadonlySet<AlertSwitch> | undefined,
): boolean {
  if (type === 'text') return body !== null && !muted?.has('messages');
  return checkIn !== null && checkIn.verdict !== 'withdrawn' && !muted?.has('check-ins');
}

/** A chat's new alert replaces its last one. */
function alertFor(userId: string, message: Message, body: string): Promise<void> {
  const { chatId } = message;
  return pushGateway.send(userId, alertTitleOf(message), body, appPaths.chat(chatId), `chat:${chatId}`);
}

/** For a message that the socket brings. */
export async function announceMessage(userId: string, message: Message): Promise<void> {
  // If storage fails, twice is better than never.
  const announcedSeq = await claimChat(userId, message.chatId, message.seq).catch(() => 0);
  const isRepeat = message.seq <= announcedSeq && AppState.currentState !== 'active';
  if (!isRepeat) await alertFor(userId, message, 'Open the chat to reply.');
}

async function fetchUnread(
  login: Login,
  chatId: string,
  unread: number,
  lastSeq: number,
): Promise<Message[]> {
  const query = { limit: Math.min(unread + ROOM_FOR_LINES, MAX_PAGE), before: lastSeq + 1 };
  const { messages } = await callApi('listMessages', { params: { chatId }, query }, login);
  return messages.filter(({ type, senderId }) => type !== 'line' && senderId !== login.userId).slice(-unread);
}

/** Raises one alert for each chat with something unread that is new to this device. It marks nothing read. */
export async function pollChats(login: Login): Promise<void> {
  const { userId } = login;
  const [{ partners }, { groups }, switches, announced] = await Promise.all([
    callApi('listPartners', {}, login),
    callApi('listGroups', {}, login),
    callApi('listMutedTopics', {}, login),
    readAnnouncedChats(userId),
  ]);
  const muted = mutedTopicsWith(switches, pendingAt(useOutbox.getState().writes, serverNowMs()));
  const chats: (ChatPreview & { name?: string })[] = [...partners, ...groups];
  // A check-in is posted to each of its author's chats.
  const toldIds = new Set<string>();
  const idOf = ({ id, checkIn }: Message): string => checkIn?.id ?? id;

  for (const { chatId, name, unread, lastMessage } of chats) {
    if (unread === 0 || !lastMessage || lastMessage.seq <= (announced[chatId] ?? 0)) continue;
    const news = (await fetchUnread(login, chatId, unread, lastMessage.seq)).filter((each) =>
      isAnnounced(each, muted),
    );
    const announcedSeq = await claimChat(userId, chatId, lastMessage.seq);
    const latest = news.findLast((each) => each.seq > announcedSeq && !toldIds.has(idOf(each)));
    news.forEach((each) => toldIds.add(idOf(each)));
    if (latest) await alertFor(userId, latest, unreadWords(news, name));
  }
}

/** Keeps what the Partners tab's badge has shown out of later polls. Returns a function that stops it. */
export function watchChatLists({ userId }: Login): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || AppState.currentState !== 'active')
      return;
    if (!CHAT_LIST_ROUTES.includes(event.query.queryKey[0])) return;
    const { partners, groups } = event.action.data as Record<string, ChatPreview[]>;
    for (const { chatId, unread, lastMessage } of partners ?? groups ?? [])
      if (unread > 0 && lastMessage) claimChat(userId, chatId, lastMessage.seq).catch(() => undefined);
  });
}
