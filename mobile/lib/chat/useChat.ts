import { type UseQueryResult, useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { type Loadable, withData } from '@/lib/hooks/loadable';
import { useMe } from '@/lib/hooks/useMe';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { usePendingWrites } from '@/lib/hooks/useWrite';
import { enqueue } from '@/lib/outbox/queue';
import { CHAT_LIST_ROUTES } from '@/lib/query/outdated';
import { onServerEvent } from '@/lib/realtime/events';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toasts';
import { useBlocked } from './blocks';
import { type History, fetchHistory, fetchOlderPage, historyKey, receiveMessage } from './history';
import { type Post, postsOf } from './posts';

export interface OpenChat {
  posts: Loadable<Post[]>;
  olderError: Error | null;
  loadOlder(): void;
  isMyReaction(post: Post, emoji: string): boolean;
  toggleReaction(post: Post, emoji: string): void;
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
  const { mutate: markRead } = useRouteCall('markChatRead', CHAT_LIST_ROUTES);
  const myId = useSession((state) => state.session?.userId);
  const me = useMe().data;
  const writes = usePendingWrites();
  // Kept fresh from here, so that a block made on another device hides stored posts too.
  useBlocked();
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
      if (latestSeq !== undefined) markRead({ params: { chatId }, body: { seq: latestSeq } });
    }, [chatId, latestSeq, markRead]),
  );

  const isMyReaction = (post: Post, emoji: string): boolean =>
    post.reactions.some((each) => each.userId === myId && each.emoji === emoji);

  return {
    posts: withData(query, history && me ? postsOf(chatId, history.messages, writes, me) : undefined),
    olderError: older.error,
    loadOlder() {
      if (history?.hasOlder && !older.isPending) older.mutate();
    },
    isMyReaction,
    toggleReaction(post, emoji) {
      const kind = isMyReaction(post, emoji) ? 'removeReaction' : 'addReaction';
      enqueue(kind, { chatId, body: { messageId: post.id, emoji } }).catch(() =>
        showToast({ tone: 'error', message: 'The reaction could not be saved. Try again.' }),
      );
    },
  };
}
