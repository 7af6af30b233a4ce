import '@/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { NoConnectionStrip } from '@/components/outbox/NoConnectionStrip';
import { AppFrame } from '@/components/ui/app-frame';
import { queryClient } from '@/lib/query/client';
import { startSyncing } from '@/lib/sync';
import { useSession } from '@/stores/session';

export default function RootLayout(): ReactElement {
  const { restored, session } = useSession();
  useEffect(() => startSyncing(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <AppFrame ready={restored} strip={<NoConnectionStrip />}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={session !== null}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={session === null}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </AppFrame>
    </QueryClientProvider>
  );
}
