import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { DownloadDataButton } from '@/components/account/DownloadDataButton';
import { Topics } from '@/components/help/Topics';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { DELETION_TOPICS } from '@/lib/wording/privacy';
import { useLogin } from '@/stores/login';

/** Open to a signed-out visitor. Welcome goes on top of it, so signing in comes back here. */
export default function DeleteAccountScreen(): ReactElement {
  const signedIn = useLogin((state) => state.login !== null);
  return (
    <Screen
      title="Delete account"
      footer={
        signedIn ? (
          <>
            <DownloadDataButton />
            <DeleteAccountButton />
          </>
        ) : (
          <Button label="Sign in to continue" onPress={() => router.push('/welcome')} />
        )
      }
    >
      <Topics topics={DELETION_TOPICS} />
    </Screen>
  );
}
