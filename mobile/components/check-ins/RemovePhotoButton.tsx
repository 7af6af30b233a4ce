import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { messageOf } from '@/lib/api/errors';
import { forgetPhoto } from '@/lib/chat/erasures';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { showToast } from '@/stores/toasts';

export function RemovePhotoButton({ checkInId }: { checkInId: string }): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const removal = useRouteCall('removeCheckInPhoto');

  function remove(): void {
    removal.mutateAsync({ params: { id: checkInId } }).then(
      () => {
        forgetPhoto(checkInId);
        showToast({ message: 'The photo was removed. Your check-in stays.' });
      },
      // The dialog shows `removal.error`.
      () => undefined,
    );
  }

  return (
    <>
      <IconButton icon={Trash} label="Remove photo" tone="onPrimary" onPress={() => setConfirming(true)} />
      <ConfirmDialog
        destructive
        open={confirming}
        title="Remove this photo?"
        message="It is deleted for you and for everyone who could see it. The check-in stays, so your streak and scores do not change."
        confirmLabel="Remove"
        loading={removal.isPending}
        error={removal.error && messageOf(removal.error)}
        onConfirm={remove}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
