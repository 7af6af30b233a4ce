import { type Person, appPaths } from '@fitness/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { callApi } from '@/lib/api/client';
import { isFinalRefusal } from '@/lib/api/errors';
import { type Loadable, withData } from '@/lib/hooks/loadable';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { cacheKeys } from '@/lib/query/client';
import { forgetInvite, keepInvite, usePendingInvite } from '@/stores/pending-invite';
import { landOverTabs } from './useResumeInvite';

export type Reader = 'signed-out' | 'onboarding' | 'ready';

const FIRST_SCREEN = { 'signed-out': '/welcome', onboarding: '/onboarding', ready: '/' } as const;

interface Invite {
  inviter: Loadable<Person>;
  invalid: boolean;
  accepting: boolean;
  acceptError: Error | null;
  accept(): void;
  leave(): void;
}

export function useInvite(token: string, reader: Reader): Invite {
  // Never from the cache: the link may have been used since.
  const preview = useQuery({
    queryKey: cacheKeys.one('getInvite', { token }),
    queryFn: () => callApi('getInvite', { params: { token } }),
    staleTime: 0,
    gcTime: 0,
  });
  const { mutate, data, error, isPending } = useRouteCall('acceptInvite', ['listPartners']);
  const acceptedEarlier = usePendingInvite((state) => state.token === token && state.accepted);
  const ready = reader === 'ready';
  const spent = isFinalRefusal(preview.error);
  const refused = isFinalRefusal(error);
  const invalid = spent && (!ready || refused);
  const chatId = data?.chatId;

  // A spent link still leads the person who used it to their chat.
  const acceptUnasked = ready && (spent || acceptedEarlier);
  useEffect(() => {
    if (acceptUnasked) mutate({ params: { token } });
  }, [acceptUnasked, mutate, token]);

  useEffect(() => {
    if (invalid || refused) forgetInvite(token);
    else if (!ready && preview.isSuccess) keepInvite(token);
  }, [invalid, refused, ready, preview.isSuccess, token]);

  useEffect(() => {
    if (!chatId) return;
    forgetInvite(token);
    landOverTabs(appPaths.chat(chatId));
  }, [chatId, token]);

  function accept(): void {
    if (ready) return mutate({ params: { token } });
    usePendingInvite.setState({ token, accepted: true });
    router.dismissTo(FIRST_SCREEN[reader]);
  }

  return {
    inviter: spent
      ? { data: undefined, error, isFetching: isPending, refetch: accept }
      : withData(preview, preview.data?.inviter),
    invalid,
    accepting: isPending || chatId !== undefined,
    acceptError: error,
    accept,
    leave() {
      forgetInvite(token);
      router.dismissTo(FIRST_SCREEN[reader]);
    },
  };
}
