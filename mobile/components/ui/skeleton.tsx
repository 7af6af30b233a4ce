import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/lib/theme';
import { PULSE } from '@/lib/theme/movements';
import { cn } from '@/lib/utils';
import { Moving } from './motion';

export function Skeleton({ className }: { className?: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className={cn('h-4 overflow-hidden rounded-md', className)}>
      <Moving movement={PULSE} style={[StyleSheet.absoluteFill, { backgroundColor: palette.muted }]} />
    </View>
  );
}
