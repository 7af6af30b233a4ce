import { type RouteResponse, appPaths } from '@fitness/core';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { isFinalRefusal } from '@/lib/api/errors';
import type { Loadable } from '@/lib/hooks/api/loadable';
import { cacheKeys } from '@/lib/query/client';
import { type Offer, type Reader, useOffer } from './useOffer';

interface Invite {
  preview: Loadable<RouteResponse<'getInvite'>>;
  invalid: boolean;
  /** Only before sign-up. Anyone else may be a member already, and hears on accepting. */
  isFull: boolean;
  offer: Offer;
}

export function useInvite(token: string, reader: Reader): Invite {
  // Never from the cache: the link may have been used since.
  const preview = useQuery({
    queryKey: cacheKeys.one('getInvite', { token }),
    queryFn: () => callApi('getInvite', { params: { token } }),
    staleTime: 0,
    gcTime: 0,
  });
  const spent = isFinalRefusal(preview.error);
  const isFull = reader !== 'ready' && preview.data?.isFull === true;
  const checked = isFull ? 'full' : 'open';
  const unspent = preview.isSuccess ? checked : 'checking';
  const offer = useOffer({
    path: appPaths.invite(token),
    reader,
    link: spent ? 'spent' : unspent,
    send: () => callApi('acceptInvite', { params: { token } }),
  });

  return {
    preview: spent
      ? { data: undefined, error: offer.error, isFetching: offer.accepting, refetch: offer.accept }
      : preview,
    invalid: spent && (reader !== 'ready' || isFinalRefusal(offer.error)),
    isFull,
    offer,
  };
}
