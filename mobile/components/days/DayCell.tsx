import { type DateString, formatDate } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Selectable } from '@/components/ui/selectable';
import { Text } from '@/components/ui/text';
import { type DayMark, lookOf } from '@/lib/theme/day-looks';
import { cn } from '@/lib/utils';
import { dayLabel } from '@/lib/wording/days';
import { TodayRing } from './TodayRing';

interface DayCellProps {
  date: DateString;
  /** Left out while the day's state is not known. */
  mark?: DayMark;
  isToday: boolean;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` where several days can be picked. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function DayCell({ date, mark, isToday, role = 'radio', ...props }: DayCellProps): ReactElement {
  const look = mark && lookOf(mark);
  return (
    <Selectable
      role={role}
      aria-label={dayLabel(date, mark?.state, isToday)}
      className={cn(
        'min-h-[50px] items-center justify-center rounded-lg active:opacity-60',
        props.disabled && 'opacity-40',
      )}
      {...props}
    >
      {props.selected && <View className="absolute inset-0 rounded-lg border border-input bg-muted" />}
      <TodayRing isToday={isToday}>
        <View className={cn('h-[36px] w-[36px] items-center justify-center rounded-full', look?.surface)}>
          <Text
            tone={mark?.state === 'rest' ? 'default' : look?.tone}
            maxFontSizeMultiplier={1.2}
            className="text-[13px] font-semibold leading-[15px]"
          >
            {formatDate(date, 'd')}
          </Text>
          <View className="h-[12px]">
            {look && <Icon as={look.glyph} tone={look.tone} size={12} strokeWidth={2.5} />}
          </View>
        </View>
      </TodayRing>
    </Selectable>
  );
}
