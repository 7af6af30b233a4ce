import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { LoadedAccount } from '@/components/account/LoadedAccount';
import { useMe } from '@/lib/hooks/account/useMe';
import { usePlaces } from '@/lib/hooks/places/usePlaces';
import { useTraining } from '@/lib/hooks/training/useTraining';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Everything that needs a login. Setting a routine is what ends onboarding. */
export default function AccountLayout(): ReactElement {
  const training = useTraining();
  // Kept fresh from here, so that a check-in has them offline whichever screens were visited.
  useMe();
  usePlaces();

  return (
    <LoadedAccount query={training}>
      {({ ledger }) => (
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={ledger.facts.routine !== null}>
            <Stack.Screen name="(training)" />
          </Stack.Protected>
          <Stack.Protected guard={ledger.facts.routine === null}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      )}
    </LoadedAccount>
  );
}
