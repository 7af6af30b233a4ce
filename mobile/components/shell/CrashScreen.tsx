import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { reportCrash } from '@/lib/crash-reports/reporter';

/** Takes the place of a screen that threw while it was drawn. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Screen className="justify-center">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        text="Whatever was waiting to be sent is kept. If this happens again, restart the app."
        action={<Button label="Try again" onPress={() => void retry()} />}
      />
    </Screen>
  );
}
