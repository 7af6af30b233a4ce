import { type Message, isInOpenWeek } from '@fitness/core';
import { useNow } from '@/lib/hooks/time/useNow';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { useMyId } from '@/stores/login';
import type { ShownCheckIn } from './useCheckInsOn';

/** A check-in's card in one chat. */
export type QuestionableCard = Pick<Message, 'id' | 'questionedBy'>;

/** The one thing, if any, that I can do about whether a check-in stands. */
export function useCheckInAction(
  checkIn: ShownCheckIn,
  card?: QuestionableCard | null,
): 'withdraw' | 'question' | 'take-back' | null {
  const myId = useMyId();
  const isOpen = isInOpenWeek(checkIn, useNow());
  const myMoment = useTraining().data?.moment;
  if (checkIn.outbox || checkIn.verdict === 'withdrawn') return null;
  if (checkIn.userId === myId) return myMoment && checkIn.date >= myMoment.openFrom ? 'withdraw' : null;
  if (card?.questionedBy.some((userId) => userId === myId)) return 'take-back';
  return card && isOpen && checkIn.verdict === 'counted' ? 'question' : null;
}
