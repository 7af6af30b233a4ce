import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { usePendingInvite } from '@/stores/pending-invite';

const useLanding = create<{ path: Href | null }>(() => ({ path: null }));

/** Leaves a link's screen for `path`, with the tabs beneath. `withAnchor` would leave `?initial=false` in the URL. */
export function landOverTabs(path: Href): void {
  useLanding.setState({ path });
  router.dismissTo('/');
}

/** For the tabs: reopens the invite that sign-up and onboarding interrupted, and then where it leads. */
export function useResumeInvite(): void {
  const invitePath = usePendingInvite((state) => state.path);
  useEffect(() => {
    if (invitePath) router.push(invitePath as Href);
  }, [invitePath]);

  useFocusEffect(
    useCallback(() => {
      const { path } = useLanding.getState();
      if (!path) return;
      useLanding.setState({ path: null });
      router.push(path);
    }, []),
  );
}
