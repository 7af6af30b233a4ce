import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';

/** Takes the same room on every day, so that rows line up. */
export function TodayRing({ isToday, children }: { isToday: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      className={cn('rounded-full border-2 p-px', isToday ? 'border-primary-text' : 'border-transparent')}
    >
      {children}
    </View>
  );
}
