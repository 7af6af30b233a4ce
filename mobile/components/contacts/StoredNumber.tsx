import { router } from 'expo-router';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { HAS_ADDRESS_BOOK } from '@/lib/contacts/address-book';
import { useDeletePhoneNumber } from '@/lib/hooks/contacts/writes';
import { MatchingTerms } from './MatchingTerms';

export function StoredNumber({ enabled }: { enabled: boolean }): ReactElement {
  const deletion = useDeletePhoneNumber();

  if (!enabled) {
    return (
      <EmptyState
        icon={PhoneOff}
        title="No number is stored"
        text="We hold nothing from your contacts, and nobody can find you by your number."
        action={
          HAS_ADDRESS_BOOK && (
            <Button label="Find contacts" variant="outline" onPress={() => router.push('/find-contacts')} />
          )
        }
      />
    );
  }

  return (
    <>
      <Text variant="heading">Contact matching is on</Text>
      <MatchingTerms />
      <ConfirmAction
        destructive
        title="Delete your number?"
        message="The hashes of your number and of all your contacts are deleted. You keep your partners."
        confirmLabel="Delete"
        onConfirm={() => deletion.mutateAsync()}
      >
        {(ask) => <Button label="Delete my number" variant="destructive" onPress={ask} />}
      </ConfirmAction>
    </>
  );
}
