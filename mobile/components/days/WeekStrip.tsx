import { type DateString, type Week, calendarDaysOf, formatDate } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/utils';
import { dayLabel } from '@/lib/wording/days';
import { DayGlyph } from './DayGlyph';
import { TodayRing } from './TodayRing';

const SIZES = {
  regular: { diameter: 34, weekdayPattern: 'EEE' },
  compact: { diameter: 24, weekdayPattern: 'EEEEE' },
};

interface WeekStripProps {
  week: Week;
  today: DateString;
  size?: keyof typeof SIZES;
}

/** A week's seven days at a glance. */
export function WeekStrip({ week, today, size = 'regular' }: WeekStripProps): ReactElement {
  const { diameter, weekdayPattern } = SIZES[size];
  return (
    <View className="flex-row justify-between">
      {calendarDaysOf(week).map((day) => {
        const isToday = day.date === today;
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={dayLabel(day.date, day.state, isToday)}
            className="items-center gap-1"
          >
            <Text
              variant="caption"
              tone={isToday ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.4}
              className={cn(isToday ? 'font-bold' : 'font-medium')}
            >
              {formatDate(day.date, weekdayPattern)}
            </Text>
            <TodayRing isToday={isToday}>
              <DayGlyph mark={day} size={diameter} />
            </TodayRing>
          </View>
        );
      })}
    </View>
  );
}
