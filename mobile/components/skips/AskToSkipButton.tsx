import { skipObstacleOf } from '@fitness/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useHasSomeoneToAsk } from '@/lib/hooks/partners/useHasSomeoneToAsk';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { type SkipFormStart, openSkipForm } from '@/lib/navigation/skip-form';

interface AskToSkipButtonProps extends SkipFormStart {
  label: string;
  className?: string;
  /** For a screen that would be out of date once the form has been sent. */
  replacesScreen?: boolean;
}

/** Shows only with someone to ask and a routine that is not paused. With a date, only while that day can be asked for. */
export function AskToSkipButton({
  label,
  className,
  replacesScreen,
  ...start
}: AskToSkipButtonProps): ReactElement | null {
  const training = useTraining().data;
  const hasSomeoneToAsk = useHasSomeoneToAsk();
  if (!training || training.paused || !hasSomeoneToAsk) return null;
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
