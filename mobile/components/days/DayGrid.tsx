import {
  type DateRange,
  type DateString,
  datesBetween,
  formatDate,
  isWithin,
  mondayOf,
  mondaysIn,
  sundayOf,
} from '@fitness/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface DayGridProps {
  /** A week, a month or any other range. Days outside it are left blank. */
  range: DateRange;
  renderDay: (date: DateString) => ReactNode;
}

const weekAround = (date: DateString): DateString[] => datesBetween(mondayOf(date), sundayOf(date));

export function DayGrid({ range, renderDay }: DayGridProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {weekAround(range.from).map((date) => (
          <Text
            key={date}
            variant="caption"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center font-medium"
          >
            {formatDate(date, 'EEE')}
          </Text>
        ))}
      </View>
      {mondaysIn(range).map((monday) => (
        <View key={monday} className="flex-row">
          {weekAround(monday).map((date) => (
            <View key={date} className="flex-1">
              {isWithin(date, range) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
