import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useLanding } from '@/stores/landing';
import { usePendingInvite } from '@/stores/pending-invite';

/** Leaves a link's screen for `path`, with the tabs beneath. `withAnchor` would leave `?initial=false` in the URL. */
export function landOverTabs(path: Href): void {
  useLanding.setState({ path });
  router.dismissTo('/');
}

/** For the tabs: reopens the link that signing in interrupted and, after an invite, where it leads. */
export function useResumeInvite(): void {
  const invitePath = usePendingInvite((state) => state.path);
  useEffect(() => {
    if (invitePath) router.push(invitePath);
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
