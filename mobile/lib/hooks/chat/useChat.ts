import { type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { type History, fetchHistory, fetchOlderPage, historyKey, receiveMessage } from '@/lib/chat/history';
import { type ShownMessage, shownMessagesOf } from '@/lib/chat/messages';
import { withCurrentNames } from '@/lib/chat/names';
import { useMe } from '@/lib/hooks/account/useMe';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { onServerEvent } from '@/lib/realtime/events';
import { useChatDetails } from './queries';

export interface OpenChat {
  messages: Loadable<ShownMessage[]>;
  /** How far the server knows that I have read. */
  readSeq: number;
  hasOlder: boolean;
  olderError: Error | null;
  loadOlder(): void;
}

function useHistory(chatId: string): UseQueryResult<History | null> {
  return useQuery({ queryKey: historyKey(chatId), queryFn: () => fetchHistory(chatId), staleTime: 0 });
}

/** True once the chat has ended, or I have left it or been removed. */
export function useIsChatClosed(chatId: string): boolean {
  return useHistory(chatId).data === null;
}

/** A chat's messages, kept live. */
export function useChat(chatId: string): OpenChat {
  const query = useHistory(chatId);
  const older = useMutation({ mutationFn: () => fetchOlderPage(chatId) });
  const me = useMe().data;
  const writes = usePendingWrites();
  const history = query.data;
  const members = useChatDetails(chatId).data?.members;
  const fetched = history?.messages;
  const stored = useMemo(() => fetched && withCurrentNames(fetched, members), [fetched, members]);
  const messages = useMemo(
    () => stored && me && shownMessagesOf(chatId, stored, writes, me),
    [chatId, stored, writes, me],
  );

  useEffect(() => {
    const stops = (['message:new', 'message:updated'] as const).map((name) =>
      onServerEvent(name, (message) => message.chatId === chatId && receiveMessage(message)),
    );
    return () => stops.forEach((stop) => stop());
  }, [chatId]);

  return {
    messages: withData(query, messages),
    readSeq: history?.readSeq ?? 0,
    hasOlder: history?.hasOlder ?? false,
    olderError: older.error,
    loadOlder() {
      if (history?.hasOlder && !older.isPending) older.mutate();
    },
  };
}
