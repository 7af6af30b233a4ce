import type { Message, RouteResponse } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { cacheKeys, queryClient, refresh } from '@/lib/query/client';

const NOT_FOUND = 404;
/** The `changeSeq` of a history that no list of changes can put right. */
const OUTDATED = 0;

/** An unbroken run of a chat's latest messages, oldest first, known to be complete up to `changeSeq`. */
export type History = RouteResponse<'listMessages'>;

export function historyKey(chatId: string): readonly unknown[] {
  return cacheKeys.pages('listMessages', { chatId });
}

const cached = (chatId: string): History | null | undefined => queryClient.getQueryData(historyKey(chatId));

/** Keeps the latest version of each message. One from before the loaded pages would leave a gap, so it is left out. */
function merge(history: History, arrivals: Message[], oldestSeq = history.messages[0]?.seq ?? 0): History {
  const byId = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of arrivals) {
    const isCurrent = message.changeSeq >= (byId.get(message.id)?.changeSeq ?? 0);
    if (isCurrent && (!history.hasOlder || message.seq >= oldestSeq)) byId.set(message.id, message);
  }
  return { ...history, messages: [...byId.values()].sort((first, second) => first.seq - second.seq) };
}

async function catchUp(chatId: string): Promise<History> {
  const params = { chatId };
  const known = cached(chatId);
  if (known && known.changeSeq !== OUTDATED) {
    const changes = await callApi('listChatChanges', { params, query: { after: known.changeSeq } });
    // The cache is read again, since events and older pages may have landed meanwhile.
    if (!changes.hasMore && !changes.erased)
      return {
        ...merge(cached(chatId) ?? known, changes.messages),
        changeSeq: changes.changeSeq,
        readSeq: changes.readSeq,
      };
  }
  // After a long absence, the latest page is cheaper than every change. An erasure changes messages of any age.
  const page = await callApi('listMessages', { params, query: {} });
  return merge(page, cached(chatId)?.messages.filter(({ changeSeq }) => changeSeq > page.changeSeq) ?? []);
}

/** Null when the chat is no longer mine to read, which also erases its stored messages. */
export async function fetchHistory(chatId: string): Promise<History | null> {
  try {
    return await catchUp(chatId);
  } catch (error) {
    if (error instanceof ApiError && error.status === NOT_FOUND) return null;
    throw error;
  }
}

/** The next fetch replaces what is stored of the chat, which stays on screen until then. */
export function markHistoryStale(chatId: string): void {
  const history = cached(chatId);
  if (history) queryClient.setQueryData(historyKey(chatId), { ...history, changeSeq: OUTDATED });
}

export function noteRead(chatId: string, seq: number): void {
  const history = cached(chatId);
  if (history)
    queryClient.setQueryData(historyKey(chatId), {
      ...history,
      readSeq: Math.max(history.readSeq, seq),
    });
}

export async function fetchOlderPage(chatId: string): Promise<void> {
  const before = cached(chatId)?.messages[0]?.seq;
  const page = await callApi('listMessages', { params: { chatId }, query: { before } });
  const history = cached(chatId);
  if (!history || history.messages[0]?.seq !== before) return;
  queryClient.setQueryData(historyKey(chatId), {
    ...merge(history, page.messages, 0),
    hasOlder: page.hasOlder,
  });
}

/** Shows a live message at once, and catches up if a change before it was missed. */
export function receiveMessage(message: Message): void {
  const history = cached(message.chatId);
  const isNext = history?.changeSeq === message.changeSeq - 1;
  if (history) {
    queryClient.setQueryData(historyKey(message.chatId), {
      ...merge(history, [message]),
      changeSeq: isNext ? message.changeSeq : history.changeSeq,
    });
  }
  if (!isNext) void refresh(['listMessages']);
}
