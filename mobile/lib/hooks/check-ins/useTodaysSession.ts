import { isVerified } from '@fitness/core';
import type { Training } from '@/lib/training';
import type { SessionDelivery } from '@/lib/wording/home';
import { type ShownCheckIn, useCheckInsOn } from './useCheckInsOn';

interface TodaysSession {
  delivery: SessionDelivery;
  /** Its check-in, once that has been fetched and while it has a photo. */
  pictured?: ShownCheckIn;
}

export function useTodaysSession({ today, ledger }: Training): TodaysSession {
  const checkIns = useCheckInsOn(today).data ?? [];
  if (!ledger.facts.sessions.some(({ date }) => date === today)) return { delivery: 'none' };
  const accepted = checkIns.find(({ outbox, verdict }) => outbox !== 'unsent' && verdict === 'counted');
  const queued = checkIns.find(({ outbox, verdict }) => outbox === 'unsent' && isVerified(verdict));
  return queued && !accepted
    ? { delivery: 'waiting', pictured: queued }
    : { delivery: 'confirmed', pictured: accepted?.photoKey || accepted?.outbox ? accepted : undefined };
}
