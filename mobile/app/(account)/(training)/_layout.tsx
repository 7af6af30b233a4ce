import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useBanners } from '@/components/inbox/useBanners';
import { useAlertTaps } from '@/lib/alerts/useAlertTaps';

// A screen opened from a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function TrainingLayout(): ReactElement {
  useAlertTaps();
  useBanners();
  return <Stack screenOptions={{ headerShown: false }} />;
}
