import { DELETED_USER, appPaths } from '@fitness/core';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useOnForeground } from '@/lib/hooks/useOnForeground';
import { pushGateway } from '@/lib/push/gateway';
import { watchInbox } from '@/lib/push/inbox';
import { onServerEvent } from '@/lib/realtime/events';
import { useSession } from '@/stores/session';
import { useMutedTopics } from './useMutedTopics';

const MAX_QUOTED_CHARACTERS = 80;

function shorten(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ending = characters.length > MAX_QUOTED_CHARACTERS ? '…' : '';
  return characters.slice(0, MAX_QUOTED_CHARACTERS).join('') + ending;
}

/** Announces what arrives while the app is open. A skip request comes as a notification, so its card is silent. */
export function useBanners(): void {
  const openPath = usePathname();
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
        if (!session || path === openPath || senderId === session.userId) return;
        const showBanner = (title: string): void =>
          void pushGateway.send(session.userId, title, 'Open the chat to reply.', path);
        const name = senderName ?? DELETED_USER;
        if (type === 'text' && !muted?.has('messages')) showBanner(`${name}: ${shorten(body ?? '')}`);
        if (type === 'checkin' && !muted?.has('check-ins')) showBanner(`${name} checked in`);
      }),
    [openPath, muted, session],
  );
}
