import '@/global.css';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { NoConnectionStrip } from '@/components/outbox/NoConnectionStrip';
import { AppFrame } from '@/components/ui/app-frame';
import { useKeptLinks } from '@/lib/hooks/login/useKeptLinks';
import { CacheProvider } from '@/lib/query/provider';
import { startSyncing } from '@/lib/sync';
import { useLogin } from '@/stores/login';

export default function RootLayout(): ReactElement {
  const { restored, login } = useLogin();
  useEffect(() => startSyncing(), []);
  useKeptLinks();

  return (
    <CacheProvider>
      <AppFrame ready={restored} strip={<NoConnectionStrip />}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={login !== null}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={login === null}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </AppFrame>
    </CacheProvider>
  );
}
