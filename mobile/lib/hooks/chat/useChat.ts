import { type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { type History, fetchHistory, fetchOlderPage, historyKey, receiveMessage } from '@/lib/chat/history';
import { type ShownMessage, shownMessagesOf } from '@/lib/chat/messages';
import { useMe } from '@/lib/hooks/account/useMe';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { onServerEvent } from '@/lib/realtime/events';
import { useMarkChatRead } from './writes';

export interface OpenChat {
  messages: Loadable<ShownMessage[]>;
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

/** A chat's messages, kept live, and marked as read while its screen is in front. */
export function useChat(chatId: string): OpenChat {
  const query = useHistory(chatId);
  const older = useMutation({ mutationFn: () => fetchOlderPage(chatId) });
  const { mutate: markRead } = useMarkChatRead();
  const me = useMe().data;
  const writes = usePendingWrites();
  const history = query.data;
  const latestSeq = history?.messages.at(-1)?.seq;

  useEffect(() => {
    const stops = (['message:new', 'message:updated'] as const).map((name) =>
      onServerEvent(name, (message) => message.chatId === chatId && receiveMessage(message)),
    );
    return () => stops.forEach((stop) => stop());
  }, [chatId]);

  useFocusEffect(
    useCallback(() => {
      if (latestSeq !== undefined) markRead({ chatId, seq: latestSeq });
    }, [chatId, latestSeq, markRead]),
  );

  return {
    messages: withData(
      query,
      history && me ? shownMessagesOf(chatId, history.messages, writes, me) : undefined,
    ),
    olderError: older.error,
    loadOlder() {
      if (history?.hasOlder && !older.isPending) older.mutate();
    },
  };
}
