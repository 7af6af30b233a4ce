import { DAY_MS } from '@fitness/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ShownMessage } from '@/lib/chat/messages';
import { serverNowMs } from '@/stores/clock';
import type { OpenChat } from './useChat';

/** Any older check-in is in a closed week, and needs no answer. */
const SEARCHED_BACK_MS = 9 * DAY_MS;

/** The message whose menu is open: the one last picked, or the one that the link to this chat names. */
export function useMessageInMenu(
  messages: ShownMessage[],
  chat: OpenChat,
): { message: ShownMessage | undefined; open(id: string): void; close(): void } {
  const { message: linkedId } = useLocalSearchParams<{ message?: string }>();
  const [pickedId, setPickedId] = useState<string>();
  const isMissing = Boolean(linkedId) && !messages.some(({ id }) => id === linkedId);
  const oldestAt = messages[0]?.createdAt;

  const loadOlder = useEffectEvent(chat.loadOlder);
  useEffect(() => {
    if (isMissing && oldestAt && serverNowMs() - Date.parse(oldestAt) < SEARCHED_BACK_MS) loadOlder();
  }, [isMissing, oldestAt]);

  return {
    message: messages.find(({ id }) => id === (pickedId ?? linkedId)),
    open: setPickedId,
    close() {
      setPickedId(undefined);
      if (linkedId) router.setParams({ message: undefined });
    },
  };
}
