import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

/** A chat's title and members. An empty id fetches nothing. */
export function useChatDetails(chatId: string): ApiQuery<'getChat'> {
  return useApiQuery('getChat', { params: { chatId } }, { enabled: chatId !== '' });
}
