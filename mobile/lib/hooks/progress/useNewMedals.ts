import { FUTURE_TOLERANCE_MS, type MedalCode } from '@fitness/core';
import { useEffect } from 'react';
import { useMedalMoment } from '@/stores/medal-moment';
import { useMedals } from './queries';

/** The medals earned since a photo was taken, for a screen that presents them itself. */
export function useNewMedals(capturedAt: string): MedalCode[] {
  useEffect(() => {
    useMedalMoment.setState({ isOpen: true });
    return () => useMedalMoment.setState({ isOpen: false });
  }, []);
  const sinceMs = Date.parse(capturedAt) - FUTURE_TOLERANCE_MS;
  const medals = useMedals().data?.medals ?? [];
  return medals.filter(({ earnedAt }) => earnedAt && Date.parse(earnedAt) >= sinceMs).map(({ code }) => code);
}
