import type { Person, RouteName } from '@fitness/core';
import { callApi } from '@/lib/api/client';
import { showErrorToast } from '@/lib/api/errors';
import { useOnlineWrite } from '@/lib/hooks/api/useOnlineWrite';
import { refresh } from '@/lib/query/client';
import { usePartnerRequests, usePartners } from './queries';

export type Relation = 'partner' | 'received' | 'sent' | 'none';
export type RequestStep = 'requestPartnership' | 'acceptPartnership' | 'dropPartnerRequest';

const REQUEST_ROUTES: readonly RouteName[] = ['listPartnerRequests', 'listPartners'];

interface PartnerRequest {
  relation: Relation;
  /** The step that is on its way. */
  running: RequestStep | undefined;
  take(step: RequestStep): void;
}

export function usePartnerRequest({ userId }: Person): PartnerRequest {
  const requests = usePartnerRequests().data;
  const partners = usePartners().data?.partners;
  const step = useOnlineWrite((name: RequestStep) => callApi(name, { params: { userId } }), {
    invalidates: REQUEST_ROUTES,
    // A toast, because a request that was taken back meanwhile loses its card.
    onError(error) {
      showErrorToast(error);
      return refresh(REQUEST_ROUTES);
    },
  });

  const lists = [
    ['partner', partners],
    ['received', requests?.received],
    ['sent', requests?.sent],
  ] as const;
  return {
    relation: lists.find(([, people]) => people?.some((person) => person.userId === userId))?.[0] ?? 'none',
    running: step.isPending ? step.variables : undefined,
    take: step.mutate,
  };
}
