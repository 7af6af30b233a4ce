import { appPaths, groupCodeField } from '@fitness/core';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { cacheKeys } from '@/lib/query/client';
import { type Offer, type Reader, useOffer } from './useOffer';

const LINK_IN_STATE = { open: 'open', unknown: 'open', full: 'full', dead: 'spent' } as const;

interface JoinLink {
  code: string;
  invalid: boolean;
  isFull: boolean;
  isChecking: boolean;
  offer: Offer;
}

export function useJoinLink(linkedCode: string, seal: string | undefined, reader: Reader): JoinLink {
  const { data: code = '', success: isWellFormed } = groupCodeField.safeParse(linkedCode);
  // It only spares someone a sign-up in vain. Without an answer the link is offered, and joining decides.
  const check = useQuery({
    queryKey: cacheKeys.one('checkGroupLink', { code, seal }),
    queryFn: () => callApi('checkGroupLink', { body: { code, seal: String(seal) } }),
    enabled: isWellFormed && seal !== undefined && reader !== 'ready',
    staleTime: 0,
    gcTime: 0,
  });
  const link = !isWellFormed || check.isLoading ? 'checking' : LINK_IN_STATE[check.data?.state ?? 'unknown'];
  const offer = useOffer({
    path: appPaths.join(code),
    reader,
    link,
    send: () => callApi('joinGroup', { body: { code } }),
  });
  const isUnknown = isRefusal(offer.error) && offer.error.code === 'wrong-code';

  return {
    code,
    invalid: !isWellFormed || isUnknown || link === 'spent',
    isFull: link === 'full',
    isChecking: link === 'checking',
    offer,
  };
}
