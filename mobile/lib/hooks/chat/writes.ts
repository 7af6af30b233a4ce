import type { RouteRequest } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { historyKey, noteRead } from '@/lib/chat/history';
import { useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Write, useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { queryClient } from '@/lib/query/client';
import { CHAT_LIST_ROUTES } from '@/lib/query/invalidated';

/** Resolves once the message is stored. */
export function useSendMessage(): (body: RouteRequest<'sendMessage'>['body']) => Promise<unknown> {
  const { mutateAsync } = useOfflineWrite('sendMessage', { waitsForAnswer: false });
  return (body) => mutateAsync({ chatId: body.chatId, body });
}

export function useMarkChatRead(): Write<{ chatId: string; seq: number }> {
  return useOnlineWrite(
    async ({ chatId, seq }) => {
      await callApi('markChatRead', { params: { chatId }, body: { seq } });
      noteRead(chatId, seq);
    },
    {
      invalidates: CHAT_LIST_ROUTES,
    },
  );
}

export function useDeleteClosedChat(chatId: string): Write {
  return useOnlineWrite(() => callApi('deleteClosedChat', { params: { chatId } }), {
    invalidates: ['listPartners'],
    onSuccess: () => queryClient.setQueryData(historyKey(chatId), null),
  });
}
