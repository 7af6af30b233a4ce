import { router } from 'expo-router';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { messageOf } from '@/lib/api/errors';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { MatchingTerms } from './MatchingTerms';

export function StoredNumber({ enabled }: { enabled: boolean }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  // Not through the outbox: the screen must not say "deleted" while the server still holds it.
  const deletion = useRouteCall('deletePhoneNumber', ['getContactMatching']);
  return (
    <>
      {enabled ? (
        <>
          <Text variant="heading">Contact matching is on</Text>
          <MatchingTerms />
          <Button label="Delete my number" variant="destructive" onPress={() => setConfirming(true)} />
        </>
      ) : (
        <EmptyState
          icon={PhoneOff}
          title="No number is stored"
          text="We hold nothing from your contacts, and nobody can find you by your number."
          action={
            <Button label="Find contacts" variant="outline" onPress={() => router.push('/find-contacts')} />
          }
        />
      )}
      <ConfirmDialog
        destructive
        open={confirming}
        title="Delete your number?"
        message="The hashes of your number and of all your contacts are deleted. You keep your partners."
        confirmLabel="Delete"
        loading={deletion.isPending}
        error={deletion.error && messageOf(deletion.error)}
        onConfirm={() => deletion.mutate({}, { onSuccess: () => setConfirming(false) })}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
