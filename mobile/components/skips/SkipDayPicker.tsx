import { type DateString, SKIPS_PER_WEEK, SKIP_OBSTACLES, formatDate, mondayOf } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import type { SkipDay } from '@/lib/training/skip-days';
import { useLargeText } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { longDate } from '@/lib/wording/days';

interface DayOptionProps {
  day: SkipDay;
  selected: boolean;
  onPress: () => void;
}

function DayOption({
  day: { date, obstacle, isRestDay, isToday },
  selected,
  onPress,
}: DayOptionProps): ReactElement {
  const kind = isRestDay ? 'Rest day' : 'Training day';
  const caption = obstacle ? SKIP_OBSTACLES[obstacle].label : kind;
  const captionTone = obstacle || isRestDay ? 'muted' : 'primary';
  return (
    <Selectable
      role="radio"
      aria-label={`${longDate(date)}, ${caption}`}
      selected={selected}
      disabled={obstacle !== null}
      onPress={onPress}
      className={cn(
        'min-h-14 grow justify-center rounded-lg border border-border bg-card px-2 py-1.5 active:opacity-70',
        selected && 'border-primary bg-primary',
        obstacle && 'border-transparent bg-muted',
      )}
    >
      <Text
        variant="label"
        tone={selected ? 'onPrimary' : obstacle ? 'muted' : 'default'}
        className={selected ? 'font-bold' : 'font-semibold'}
      >
        {isToday ? 'Today' : formatDate(date)}
      </Text>
      <Text variant="caption" tone={selected ? 'onPrimary' : captionTone}>
        {caption}
      </Text>
    </Selectable>
  );
}

interface SkipDayPickerProps {
  days: SkipDay[];
  value: DateString | undefined;
  onChange: (date: DateString) => void;
}

/** The cap is per week, so the days are grouped by week under what each has left. */
export function SkipDayPicker({ days, value, onChange }: SkipDayPickerProps): ReactElement {
  const columnWidth = useLargeText() ? 'w-1/2' : 'w-1/3';
  const firstDays = days.filter(({ date, isToday }) => isToday || date === mondayOf(date));
  return (
    <View role="radiogroup" aria-label="Day" className="gap-3">
      {firstDays.map((first) => (
        <View key={first.date} className="gap-1">
          <View accessible className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="label">{first.isToday ? 'This week' : 'Next week'}</Text>
            <Text variant="muted">
              {first.skipsLeft} of {SKIPS_PER_WEEK} left
            </Text>
          </View>
          <View className="-mx-1 flex-row flex-wrap">
            {days
              .filter(({ date }) => mondayOf(date) === mondayOf(first.date))
              .map((day) => (
                <View key={day.date} className={cn('p-1', columnWidth)}>
                  <DayOption day={day} selected={day.date === value} onPress={() => onChange(day.date)} />
                </View>
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}
