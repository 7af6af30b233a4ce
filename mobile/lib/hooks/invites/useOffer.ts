import { type AppPath, appPaths } from '@fitness/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { isFinalRefusal } from '@/lib/api/errors';
import { useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { CHAT_LIST_ROUTES } from '@/lib/query/invalidated';
import { forgetInvite, keepInvite, usePendingInvite } from '@/stores/pending-invite';
import { landOverTabs } from './useResumeInvite';

export type Reader = 'signed-out' | 'onboarding' | 'ready';

const FIRST_SCREEN = { 'signed-out': '/welcome', onboarding: '/onboarding', ready: '/' } as const;

interface OfferOptions {
  path: AppPath;
  reader: Reader;
  link: 'checking' | 'open' | 'full' | 'spent';
  send(): Promise<{ chatId: string }>;
}

export interface Offer {
  accepting: boolean;
  error: Error | null;
  accept(): void;
  leave(): void;
}

/** A link that leads to a chat. It is kept through sign-up and onboarding, and accepted once they are done. */
export function useOffer({ path, reader, link, send }: OfferOptions): Offer {
  const { mutate, data, error, isPending } = useOnlineWrite(send, { invalidates: CHAT_LIST_ROUTES });
  const acceptedEarlier = usePendingInvite((state) => state.path === path && state.accepted);
  const ready = reader === 'ready';
  const refused = isFinalRefusal(error);
  const chatId = data?.chatId;

  // A spent link still leads the person who used it to their chat.
  const acceptUnasked = ready && (link === 'spent' || acceptedEarlier);
  useEffect(() => {
    if (acceptUnasked) mutate();
  }, [acceptUnasked, mutate]);

  useEffect(() => {
    if (refused || (!ready && (link === 'spent' || link === 'full'))) forgetInvite(path);
    else if (!ready && link === 'open') keepInvite(path);
  }, [refused, ready, link, path]);

  useEffect(() => {
    if (!chatId) return;
    forgetInvite(path);
    landOverTabs(appPaths.chat(chatId));
  }, [chatId, path]);

  return {
    accepting: isPending || chatId !== undefined,
    error,
    accept() {
      if (ready) return mutate();
      usePendingInvite.setState({ path, accepted: true });
      router.dismissTo(FIRST_SCREEN[reader]);
    },
    leave() {
      forgetInvite(path);
      router.dismissTo(FIRST_SCREEN[reader]);
    },
  };
}
