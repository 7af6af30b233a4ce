import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/utils';
import { SingleTap } from './single-tap';

const CARD_CLASS = 'rounded-lg border border-border bg-card p-4';

export function Card({ onPress, className, ...props }: ViewProps & { onPress?: () => void }): ReactElement {
  if (!onPress) return <View className={cn(CARD_CLASS, className)} {...props} />;
  return (
    <SingleTap
      role="button"
      onPress={onPress}
      className={cn(CARD_CLASS, 'active:opacity-70', className)}
      {...props}
    />
  );
}
