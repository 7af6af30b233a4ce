import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteClosedChat } from '@/lib/hooks/chat/writes';
import { showToast } from '@/stores/toasts';

interface DeleteChatButtonProps {
  chatId: string;
  onDeleted?: () => void;
}

/** For the chat with a partner who has deleted their account. */
export function DeleteChatButton({ chatId, onDeleted }: DeleteChatButtonProps): ReactElement {
  const deletion = useDeleteClosedChat(chatId);

  async function deleteChat(): Promise<void> {
    await deletion.mutateAsync();
    showToast({ message: 'The chat was deleted' });
    onDeleted?.();
  }

  return (
    <ConfirmAction
      destructive
      title="Delete this chat?"
      message="Its messages are erased. Your check-ins and approved skips stay."
      confirmLabel="Delete"
      onConfirm={deleteChat}
    >
      {(ask) => <IconButton icon={Trash} label="Delete chat" tone="muted" onPress={ask} />}
    </ConfirmAction>
  );
}
