import '@/global.css';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/ui/app-frame';

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
