import { MEDAL_CODES, type MedalCode, medalTitle } from '@fitness/core';
import { useEffect, useEffectEvent } from 'react';
import { useIsInFront } from '@/lib/hooks/device/useIsInFront';
import { useInbox } from '@/lib/hooks/inbox/useInbox';
import { claimMedals } from '@/lib/push/announced';
import { useMyId } from '@/stores/login';
import { useMedalMoment } from '@/stores/medal-moment';

/** Calls back once for each medal earned away from a check-in's result: at once, or when the app is next in front. */
export function useOnMedal(present: (code: MedalCode) => void): void {
  const myId = useMyId();
  const isInFront = useIsInFront();
  const medals = useInbox().data?.filter(({ kind }) => kind === 'medal');
  const latest = medals && (medals[0]?.position ?? 0);

  const presentUpTo = useEffectEvent(async (userId: string, upTo: number) => {
    const isOnResult = useMedalMoment.getState().isOpen;
    const before = await claimMedals(userId, upTo);
    if (isOnResult) return;
    const titles = medals
      ?.filter(({ position, read }) => position > before && !read)
      .map(({ title }) => title);
    for (const code of MEDAL_CODES) if (titles?.includes(medalTitle(code))) present(code);
  });
  useEffect(() => {
    // If storage fails, the bell still counts it.
    if (myId && isInFront && latest !== undefined) presentUpTo(myId, latest).catch(() => undefined);
  }, [myId, isInFront, latest]);
}
