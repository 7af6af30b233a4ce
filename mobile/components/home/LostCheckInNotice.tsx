import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import type { Training } from '@/lib/training';
import { hasLapsed, useOutbox } from '@/stores/outbox';

/** Shows while today's check-in is lost and a new one would still count. */
export function LostCheckInNotice({ training }: { training: Training }): ReactElement | null {
  const { today, moment, ledger } = training;
  const [lost] = useOutbox((state) => state.writes)
    .filter((write) => write.status === 'refused' || hasLapsed(write, moment.nowMs))
    .flatMap((write) => (write.kind === 'createCheckIn' ? [write.request.expected] : []))
    .filter(({ date }) => date === today);
  if (!lost || ledger.facts.sessions.some(({ date }) => date === today)) return null;
  return (
    <Notice
      tone="warning"
      title={`Your ${lost.localTime} check-in did not go through`}
      message="Check in again to count today."
    />
  );
}
