import { type DateString, skipObstacleOf } from '@fitness/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useTraining } from '@/lib/hooks/useTraining';

interface AskToSkipButtonProps {
  label: string;
  /** With a date, the button shows only while that day can be asked for. */
  date?: DateString;
}

export function AskToSkipButton({ label, date }: AskToSkipButtonProps): ReactElement | null {
  const training = useTraining().data;
  if (!training || (date && skipObstacleOf(training.ledger.facts, date, training.moment))) return null;
  return (
    <Button
      label={label}
      icon={CalendarOff}
      variant="outline"
      onPress={() => router.push({ pathname: '/skips/new', params: date ? { date } : {} })}
    />
  );
}
