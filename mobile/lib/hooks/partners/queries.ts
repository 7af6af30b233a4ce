import type { Partner } from '@fitness/core';
import { type ApiQuery, useApiQuery } from '@/lib/hooks/api/useApiQuery';

export function usePartners(): ApiQuery<'listPartners'> {
  return useApiQuery('listPartners', {});
}

export function usePartnerRequests(): ApiQuery<'listPartnerRequests'> {
  return useApiQuery('listPartnerRequests', {});
}

export function usePartner(partnerId: string | null): Partner | undefined {
  return usePartners().data?.partners.find(({ userId }) => userId === partnerId);
}

/** Undefined in a group's chat. */
export function usePartnerInChat(chatId: string): Partner | undefined {
  return usePartners().data?.partners.find((partner) => partner.chatId === chatId);
}

/** Undefined until the list of partners is known. */
export function useHasPartner(): boolean | undefined {
  const { data } = usePartners();
  return data && data.partners.length > 0;
}
