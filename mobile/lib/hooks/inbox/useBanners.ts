import { DELETED_USER, appPaths } from '@fitness/core';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useChatDetails } from '@/lib/hooks/chat/queries';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';
import { pushGateway } from '@/lib/push/gateway';
import { watchInbox } from '@/lib/push/inbox';
import { onServerEvent } from '@/lib/realtime/events';
import { shortQuoteOf } from '@/lib/wording/chat';
import { useLogin } from '@/stores/login';
import { useMutedTopics } from './useMutedTopics';

const CHAT_IN_PATH = /^\/chat\/([^/]+)/;

/** Announces what arrives while the app is open. A skip request comes as a notification, so its card is silent. */
export function useBanners(): void {
  const openChatId = CHAT_IN_PATH.exec(usePathname())?.[1] ?? '';
  const openChat = useChatDetails(openChatId).data;
  const muted = useMutedTopics().data;
  const login = useLogin((state) => state.login);

  useOnForeground(() => login && void pushGateway.registerDevice(login.token));
  useEffect(() => {
    if (!login) return;
    void pushGateway.registerDevice(login.token);
    return watchInbox(login);
  }, [login]);

  useEffect(
    () =>
      onServerEvent('message:new', ({ type, chatId, senderId, senderName, body }) => {
        const path = appPaths.chat(chatId);
        if (!login || chatId === openChatId || senderId === login.userId) return;
        const showBanner = (title: string): void =>
          void pushGateway.send(login.userId, title, 'Open the chat to reply.', path);
        const name = senderName ?? DELETED_USER;
        if (type === 'text' && !muted?.has('messages')) showBanner(`${name}: ${shortQuoteOf(body ?? '')}`);
        // A check-in is posted to each of its author's chats, so the open one may be showing it too.
        const isInOpenChat = openChat?.members.some(({ userId }) => userId === senderId);
        if (type === 'checkin' && !isInOpenChat && !muted?.has('check-ins')) showBanner(`${name} checked in`);
      }),
    [openChatId, openChat, muted, login],
  );
}
