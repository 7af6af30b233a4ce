import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { messageOf } from '@/lib/api/errors';
import { historyKey } from '@/lib/chat/history';
import { useRouteCall } from '@/lib/hooks/useRoute';
import { queryClient } from '@/lib/query/client';
import { showToast } from '@/stores/toasts';

interface DeleteChatButtonProps {
  chatId: string;
  onDeleted?: () => void;
}

/** For the chat with a partner who has deleted their account. */
export function DeleteChatButton({ chatId, onDeleted }: DeleteChatButtonProps): ReactElement {
  const [confirming, setConfirming] = useState(false);
  const deletion = useRouteCall('deleteClosedChat', ['listPartners']);

  function deleteChat(): void {
    deletion.mutateAsync({ params: { chatId } }).then(
      () => {
        showToast({ message: 'The chat was deleted' });
        onDeleted?.();
        queryClient.setQueryData(historyKey(chatId), null);
      },
      // The dialog shows `deletion.error`.
      () => undefined,
    );
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete chat" tone="muted" onPress={() => setConfirming(true)} />
      <ConfirmDialog
        destructive
        open={confirming}
        title="Delete this chat?"
        message="Its messages are erased. Your check-ins and approved skips stay."
        confirmLabel="Delete"
        loading={deletion.isPending}
        error={deletion.error && messageOf(deletion.error)}
        onConfirm={deleteChat}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
