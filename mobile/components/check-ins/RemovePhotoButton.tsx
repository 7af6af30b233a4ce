import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { IconButton } from '@/components/ui/icon-button';
import { useRemovePhoto } from '@/lib/hooks/check-ins/writes';
import { showToast } from '@/stores/toasts';

export function RemovePhotoButton({ checkInId }: { checkInId: string }): ReactElement {
  const removal = useRemovePhoto(checkInId);

  async function remove(): Promise<void> {
    await removal.mutateAsync();
    showToast({ message: 'The photo was removed. Your check-in stays.' });
  }

  return (
    <ConfirmAction
      destructive
      title="Remove this photo?"
      message="It is deleted, with any caption, for you and for everyone who could see it. The check-in stays, so your streak and scores do not change. Your crews see that a photo was removed."
      confirmLabel="Remove"
      onConfirm={remove}
    >
      {(ask) => <IconButton icon={Trash} label="Remove photo" tone="onPrimary" onPress={ask} />}
    </ConfirmAction>
  );
}
