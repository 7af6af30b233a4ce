import type { Message } from '@fitness/core';
import { useCallback } from 'react';
import { hasReacted } from '@/lib/chat/reactions';
import { useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { useMyId } from '@/stores/login';
import { showToast } from '@/stores/toasts';

export type ToggleReaction = (message: Pick<Message, 'id' | 'reactions'>, emoji: string) => void;

/** Adds my reaction, or takes it back. */
export function useToggleReaction(chatId: string): ToggleReaction {
  const { mutateAsync: add } = useOfflineWrite('addReaction', { waitsForAnswer: false });
  const { mutateAsync: remove } = useOfflineWrite('removeReaction', { waitsForAnswer: false });
  const myId = useMyId();
  return useCallback(
    (message, emoji) => {
      const write = hasReacted(message, myId, emoji) ? remove : add;
      write({ chatId, body: { messageId: message.id, emoji } }).catch(() =>
        showToast({ tone: 'error', message: 'The reaction could not be saved. Try again.' }),
      );
    },
    [add, remove, chatId, myId],
  );
}
