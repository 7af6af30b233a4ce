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

export function openSkipForm(start: SkipFormStart, how: 'push' | 'replace' = 'push'): void {
  router[how]({ pathname: '/skips/new', params: { ...start } });
}

interface AskToSkipButtonProps extends SkipFormStart {
  label: string;
  className?: string;
  /** For a screen that would be out of date once the form has been sent. */
  replacesScreen?: boolean;
}

/** Shows only with a partner to ask and a routine that is not paused. With a date, only while that day can be asked for. */
export function AskToSkipButton({
  label,
  className,
  replacesScreen,
  ...start
}: AskToSkipButtonProps): ReactElement | null {
  const training = useTraining().data;
  const hasPartner = useHasPartner();
  if (!training || training.paused || !hasPartner) return null;
  if (start.date && skipObstacleOf(training.ledger.facts, start.date, training.moment)) return null;
  return (
    <Button
      label={label}
      icon={CalendarOff}
      variant="outline"
      onPress={() => openSkipForm(start, replacesScreen ? 'replace' : 'push')}
      className={className}
    />
  );
}
