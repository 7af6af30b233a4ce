import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { useMe } from '@/lib/hooks/account/useMe';
import { useDeleteAccount } from '@/lib/hooks/account/writes';
import { showToast } from '@/stores/toasts';

export function DeleteAccountButton(): ReactElement {
  const me = useMe().data;
  const deletion = useDeleteAccount();

  async function deleteAndLeave(): Promise<void> {
    await deletion.mutateAsync();
    showToast({ message: 'Your account was deleted' });
    router.dismissTo('/welcome');
  }

  return (
    <ConfirmAction
      destructive
      title="Delete your account?"
      message={`Everything in ${me ? `the account of ${me.email ?? me.displayName}` : 'it'} is erased at once. This cannot be undone.`}
      confirmLabel="Delete for good"
      onConfirm={deleteAndLeave}
    >
      {(ask) => <Button label="Delete my account" variant="destructive" onPress={ask} />}
    </ConfirmAction>
  );
}
