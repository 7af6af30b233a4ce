import { type DateString, skipObstacleOf } from '@fitness/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useHasPartner } from '@/components/partners/useHasPartner';
import { Button } from '@/components/ui/button';
import { useTraining } from '@/lib/hooks/useTraining';

export interface SkipFormStart {
  date?: DateString;
  partnerId?: string;
}

export function openSkipForm(start: SkipFormStart): void {
  router.push({ pathname: '/skips/new', params: { ...start } });
}

interface AskToSkipButtonProps extends SkipFormStart {
  label: string;
  className?: string;
}

/** Shows only with a partner to ask and a routine that is not paused. With a date, only while that day can be asked for. */
export function AskToSkipButton({ label, className, ...start }: AskToSkipButtonProps): ReactElement | null {
  const training = useTraining().data;
  const hasPartner = useHasPartner();
  if (!training || training.paused || !hasPartner) return null;
  if (start.date && skipObstacleOf(training.ledger.facts, start.date, training.moment)) return null;
  return (
    <Button
      label={label}
      icon={CalendarOff}
      variant="outline"
      onPress={() => openSkipForm(start)}
      className={className}
    />
  );
}
