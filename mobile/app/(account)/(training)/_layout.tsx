import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { MedalMoment } from '@/components/check-ins/MedalMoment';
import { useAlertTaps } from '@/lib/hooks/inbox/useAlertTaps';
import { useBanners } from '@/lib/hooks/inbox/useBanners';

// A screen opened from a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function TrainingLayout(): ReactElement {
  useAlertTaps();
  useBanners();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <MedalMoment />
    </>
  );
}
