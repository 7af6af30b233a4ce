import { type DateString, SKIP_OBSTACLES, formatDate } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/utils';
import { longDate } from '@/lib/wording/days';
import type { SkipDay } from './useSkipDays';

interface SkipDayPickerProps {
  days: SkipDay[];
  value: DateString | undefined;
  onChange: (date: DateString) => void;
}

export function SkipDayPicker({ days, value, onChange }: SkipDayPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Day" className="flex-row flex-wrap gap-2">
      {days.map(({ date, obstacle, isRestDay }, index) => {
        const selected = date === value;
        const kind = isRestDay ? 'Rest day' : 'Training day';
        const caption = obstacle ? SKIP_OBSTACLES[obstacle].label : kind;
        const tone = selected ? 'onPrimary' : undefined;
        return (
          <Selectable
            key={date}
            role="radio"
            aria-label={`${longDate(date)}, ${caption}`}
            selected={selected}
            disabled={obstacle !== null}
            onPress={() => onChange(date)}
            className={cn(
              'min-h-14 grow basis-[45%] justify-center rounded-lg border border-border px-3 py-1.5 active:opacity-70',
              selected && 'border-primary bg-primary',
              obstacle && 'border-transparent bg-muted',
            )}
          >
            <Text tone={obstacle ? 'muted' : tone} className={selected ? 'font-bold' : 'font-medium'}>
              {index === 0 ? 'Today' : formatDate(date)}
            </Text>
            <Text variant="caption" tone={tone}>
              {caption}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
