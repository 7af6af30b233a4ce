import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { DownloadDataButton } from '@/components/account/DownloadDataButton';
import { type Topic, Topics } from '@/components/help/Topics';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/stores/session';

const CONSEQUENCES: Topic[] = [
  {
    title: 'What goes',
    paragraphs: [
      'Your profile, streak, check-ins, photos, places, messages, medals and contact hashes, and anything still waiting to be sent from this device.',
      'Your partnerships end and you leave your groups. A group that you own passes to its longest-standing member.',
    ],
  },
  {
    title: 'What others keep',
    paragraphs: [
      'Your messages become empty entries from “Deleted user”. Skips that you approved and your rows in final leaderboards stay without your name, so nobody’s streak changes.',
    ],
  },
];

/** Open to a signed-out visitor. Welcome goes on top of it, so signing in comes back here. */
export default function DeleteAccountScreen(): ReactElement {
  const signedIn = useSession((state) => state.session !== null);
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
      <Topics topics={CONSEQUENCES} />
    </Screen>
  );
}
