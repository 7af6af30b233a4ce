import { DELETED_USER, appPaths } from '@fitness/core';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { onServerEvent } from '@/lib/realtime/events';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toasts';
import { useMutedTopics } from './useMutedTopics';

const MAX_QUOTED_CHARACTERS = 80;

function showBanner(message: string, path: string): void {
  showToast({ message, tone: 'info', onPress: () => router.navigate(path as Href) });
}

function shorten(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ending = characters.length > MAX_QUOTED_CHARACTERS ? '…' : '';
  return characters.slice(0, MAX_QUOTED_CHARACTERS).join('') + ending;
}

/** Announces what arrives while the app is open. A skip request comes as a notification, so its card is silent. */
export function useBanners(): void {
  const openPath = usePathname();
  const muted = useMutedTopics().data;

  useEffect(() => onServerEvent('notification:new', ({ title, path }) => showBanner(title, path)), []);
  useEffect(
    () =>
      onServerEvent('message:new', ({ type, chatId, senderId, senderName, body }) => {
        const path = appPaths.chat(chatId);
        if (path === openPath || senderId === useSession.getState().session?.userId) return;
        const name = senderName ?? DELETED_USER;
        if (type === 'text' && !muted?.has('messages')) showBanner(`${name}: ${shorten(body ?? '')}`, path);
        if (type === 'checkin' && !muted?.has('check-ins')) showBanner(`${name} checked in`, path);
      }),
    [openPath, muted],
  );
}
