import * as Progress from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';

const FILL_CLASS = { primary: 'bg-primary', success: 'bg-success', warning: 'bg-warning' };

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: keyof typeof FILL_CLASS;
  className?: string;
}

export function ProgressBar({
  label,
  value,
  max,
  tone = 'primary',
  className,
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.round(100 * Math.min(1, Math.max(0, value / max))) : 0;
  return (
    <Progress.Root
      accessible
      aria-label={label}
      value={percent}
      className={cn('h-2 overflow-hidden rounded-full bg-muted', className)}
    >
      <View className={cn('h-full rounded-full', FILL_CLASS[tone])} style={{ width: `${percent}%` }} />
    </Progress.Root>
  );
}
