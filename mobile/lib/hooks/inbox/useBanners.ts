import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useChatDetails } from '@/lib/hooks/chat/queries';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';
import { announceMessage, isAnnounced, watchChatLists } from '@/lib/push/chats';
import { pushGateway } from '@/lib/push/gateway';
import { watchInbox } from '@/lib/push/inbox';
import { onServerEvent } from '@/lib/realtime/events';
import { useLogin } from '@/stores/login';
import { useMutedTopics } from './useMutedTopics';
import { useSeenOnScreen } from './useSeenOnScreen';

const CHAT_IN_PATH = /^\/chat\/([^/]+)/;

/** Announces what arrives while the app is open. */
export function useBanners(): void {
  const openChatId = CHAT_IN_PATH.exec(usePathname())?.[1] ?? '';
  const openChat = useChatDetails(openChatId).data;
  const muted = useMutedTopics().data;
  const login = useLogin((state) => state.login);

  useSeenOnScreen();
  useOnForeground(() => login && void pushGateway.registerDevice(login.token));
  useEffect(() => {
    if (!login) return;
    void pushGateway.registerDevice(login.token);
    const watches = [watchInbox(login), watchChatLists(login)];
    return () => watches.forEach((stop) => stop());
  }, [login]);

  useEffect(
    () =>
      onServerEvent('message:new', (message) => {
        const { type, chatId, senderId } = message;
        if (!login || senderId === login.userId || !isAnnounced(message, muted)) return;
        // A check-in is posted to each of its author's chats, so the open one may be showing it too.
        const isInOpenChat =
          chatId === openChatId ||
          (type === 'checkin' && openChat?.members.some(({ userId }) => userId === senderId));
        if (!isInOpenChat || AppState.currentState !== 'active') void announceMessage(login.userId, message);
      }),
    [openChatId, openChat, muted, login],
  );
}
