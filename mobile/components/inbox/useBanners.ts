import { DELETED_USER, appPaths } from '@fitness/core';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useOnForeground } from '@/lib/hooks/useOnForeground';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { pushGateway } from '@/lib/push/gateway';
import { watchInbox } from '@/lib/push/inbox';
import { onServerEvent } from '@/lib/realtime/events';
import { useSession } from '@/stores/session';
import { useMutedTopics } from './useMutedTopics';

const MAX_QUOTED_CHARACTERS = 80;
const CHAT_IN_PATH = /^\/chat\/([^/]+)/;

function shorten(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ending = characters.length > MAX_QUOTED_CHARACTERS ? '…' : '';
  return characters.slice(0, MAX_QUOTED_CHARACTERS).join('') + ending;
}

/** Announces what arrives while the app is open. A skip request comes as a notification, so its card is silent. */
export function useBanners(): void {
  const openChatId = CHAT_IN_PATH.exec(usePathname())?.[1] ?? '';
  const openChat = useRouteQuery(
    'getChat',
    { params: { chatId: openChatId } },
    { enabled: openChatId !== '' },
  ).data;
  const muted = useMutedTopics().data;
  const session = useSession((state) => state.session);

  useOnForeground(() => session && void pushGateway.registerDevice(session.token));
  useEffect(() => {
    if (!session) return;
    void pushGateway.registerDevice(session.token);
    return watchInbox(session);
  }, [session]);

  useEffect(
    () =>
      onServerEvent('message:new', ({ type, chatId, senderId, senderName, body }) => {
        const path = appPaths.chat(chatId);
        if (!session || chatId === openChatId || senderId === session.userId) return;
        const showBanner = (title: string): void =>
          void pushGateway.send(session.userId, title, 'Open the chat to reply.', path);
        const name = senderName ?? DELETED_USER;
        if (type === 'text' && !muted?.has('messages')) showBanner(`${name}: ${shorten(body ?? '')}`);
        // A check-in is posted to each of its author's chats, so the open one may be showing it too.
        const isInOpenChat = openChat?.members.some(({ userId }) => userId === senderId);
        if (type === 'checkin' && !isInOpenChat && !muted?.has('check-ins')) showBanner(`${name} checked in`);
      }),
    [openChatId, openChat, muted, session],
  );
}
