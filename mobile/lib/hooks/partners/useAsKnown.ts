import type { Partner } from '@fitness/core';
import { useTraining } from '@/lib/hooks/training/useTraining';
import type { KnownPartner } from '@/lib/wording/weeks';
import { isOnline, useConnection } from '@/stores/connection';

/** My own week rolls over offline, and a partner's cannot. One from an earlier day says so, and asks for nothing. */
export function useAsKnown(): (partner: Partner) => KnownPartner {
  const online = useConnection(isOnline);
  const today = useTraining().data?.today ?? '';
  return (partner) =>
    online || partner.today >= today
      ? partner
      : { ...partner, isOutdated: true, risk: null, nudge: 'not-needed' };
}
