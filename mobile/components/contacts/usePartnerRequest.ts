import type { Person } from '@fitness/core';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import { refresh } from '@/lib/query/client';
import { showToast } from '@/stores/toasts';
import { messageOf } from '@/lib/api/errors';

export type Relation = 'partner' | 'received' | 'sent' | 'none';
export type RequestStep = 'requestPartnership' | 'acceptPartnership' | 'dropPartnerRequest';

interface PartnerRequest {
  relation: Relation;
  /** The step that is on its way. */
  running: RequestStep | undefined;
  take(step: RequestStep): void;
}

export function usePartnerRequest({ userId }: Person): PartnerRequest {
  const requests = useRouteQuery('listPartnerRequests', {}).data;
  const partners = useRouteQuery('listPartners', {}).data?.partners;
  const step = useMutation({
    mutationFn: (name: RequestStep) => callApi(name, { params: { userId } }),
    // A toast, because a request that was taken back meanwhile loses its card.
    onError: (error) => showToast({ message: messageOf(error), tone: 'error' }),
    onSettled: () => refresh(['listPartnerRequests', 'listPartners']),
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
