import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { type DayMark, lookOf } from '@/lib/theme/day-looks';
import { cn } from '@/lib/utils';

const GLYPH_TO_DIAMETER = 0.55;

/** Decorative: a day's state as a disc. */
export function DayGlyph({ mark, size }: { mark: DayMark; size: number }): ReactElement {
  const { glyph, tone, surface } = lookOf(mark);
  return (
    <View
      className={cn('items-center justify-center rounded-full', surface)}
      style={{ width: size, height: size }}
    >
      <Icon as={glyph} tone={tone} size={Math.round(size * GLYPH_TO_DIAMETER)} strokeWidth={2.5} />
    </View>
  );
}
