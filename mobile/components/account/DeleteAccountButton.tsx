import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { messageOf } from '@/lib/api/errors';
import { useMe } from '@/lib/hooks/useMe';
import { deleteAccount } from '@/lib/session/deletion';
import { showToast } from '@/stores/toasts';

export function DeleteAccountButton(): ReactElement {
  const me = useMe().data;
  const [confirming, setConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    retry: false,
    onSuccess() {
      showToast({ message: 'Your account was deleted' });
      router.dismissTo('/welcome');
    },
  });

  return (
    <>
      <Button
        label="Delete my account"
        variant="destructive"
        onPress={() => {
          deletion.reset();
          setConfirming(true);
        }}
      />
      <ConfirmDialog
        destructive
        open={confirming}
        title="Delete your account?"
        message={`Everything in ${me ? `the account of ${me.email ?? me.displayName}` : 'it'} is erased at once. This cannot be undone.`}
        confirmLabel="Delete for good"
        loading={deletion.isPending}
        error={deletion.error && messageOf(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
