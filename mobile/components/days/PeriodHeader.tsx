import { type CalendarSpan, type DateString, formatDate, periodOf, stepPeriod } from '@fitness/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { weekDates } from '@/lib/wording/days';

interface PeriodHeaderProps {
  date: DateString;
  span: CalendarSpan;
  today: DateString;
  /** Periods that end before this date cannot be reached. */
  earliest: DateString;
  /** Nor can those that start after this one. */
  latest?: DateString;
  /** Called with the first day of the period stepped to. */
  onStep: (date: DateString) => void;
}

export function PeriodHeader({
  date,
  span,
  today,
  earliest,
  latest,
  onStep,
}: PeriodHeaderProps): ReactElement {
  const { from, to } = periodOf(date, span);
  return (
    <View className="flex-row items-center">
      <IconButton
        repeatable
        icon={ChevronLeft}
        label={`Previous ${span}`}
        disabled={from <= earliest}
        onPress={() => onStep(stepPeriod(date, span, -1))}
      />
      <Text variant="heading" aria-live="polite" className="flex-1 text-center">
        {span === 'week' ? weekDates(from, today) : formatDate(from, 'MMMM yyyy')}
      </Text>
      <IconButton
        repeatable
        icon={ChevronRight}
        label={`Next ${span}`}
        disabled={latest !== undefined && to >= latest}
        onPress={() => onStep(stepPeriod(date, span, 1))}
      />
    </View>
  );
}
