import { appPaths } from '@fitness/core';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { usePendingInvite } from '@/stores/pending-invite';

/** Reopens the invite that sign-up and onboarding interrupted. */
export function useResumeInvite(): void {
  const token = usePendingInvite((state) => state.token);
  useEffect(() => {
    if (token) router.push(appPaths.invite(token) as Href);
  }, [token]);
}
