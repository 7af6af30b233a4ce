import { DAY_STATES } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { DAY_STATE_NAMES } from '@/lib/wording/days';
import { DayGlyph } from './DayGlyph';

export function DayLegend(): ReactElement {
  return (
    <View role="list" aria-label="Legend" className="flex-row flex-wrap justify-center gap-2">
      {DAY_STATES.map((state) => (
        <View key={state} role="listitem" className="flex-row items-center gap-1">
          <DayGlyph mark={{ state }} size={20} />
          <Text variant="caption">{DAY_STATE_NAMES[state]}</Text>
        </View>
      ))}
    </View>
  );
}
