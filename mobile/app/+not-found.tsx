import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useLogin } from '@/stores/login';

export default function UnknownLinkScreen(): ReactElement {
  const signedIn = useLogin((state) => state.login !== null);
  return (
    <Screen className="justify-center">
      <EmptyState
        icon={Compass}
        title="This link leads nowhere"
        text="It may be mistyped or out of date."
        action={<Button label="Open the app" onPress={() => router.replace(signedIn ? '/' : '/welcome')} />}
      />
    </Screen>
  );
}
