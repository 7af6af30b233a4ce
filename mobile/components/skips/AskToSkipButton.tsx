import { skipObstacleOf } from '@fitness/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useGroups } from '@/lib/hooks/groups/queries';
import { useHasPartner } from '@/lib/hooks/partners/queries';
import { useTraining } from '@/lib/hooks/training/useTraining';
import { type SkipFormStart, openSkipForm } from '@/lib/navigation/skip-form';

interface AskToSkipButtonProps extends SkipFormStart {
  label: string;
  className?: string;
  /** For a screen that would be out of date once the form has been sent. */
  replacesScreen?: boolean;
}

/**
 * Shows only with a routine that is not paused, and a partner to ask or a group in which to find one. With a date,
 * only while that day can be asked for.
 */
export function AskToSkipButton({
  label,
  className,
  replacesScreen,
  ...start
}: AskToSkipButtonProps): ReactElement | null {
  const training = useTraining().data;
  const hasPartner = useHasPartner();
  const hasCrew = useGroups().data?.groups.some(({ members }) => members.length > 1);
  if (!training || training.paused || !(hasPartner || hasCrew)) return null;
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
