import type { ReactElement } from 'react';
import { cn } from '@/lib/utils';
import { Selectable } from './selectable';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  'aria-label'?: string;
  className?: string;
}

export function Chip({ label, className, ...props }: ChipProps): ReactElement {
  const tone = props.selected ? 'onPrimary' : 'default';
  return (
    <Selectable
      role="checkbox"
      aria-label={label}
      className={cn(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center rounded-full border px-4 py-1.5 active:opacity-70',
        props.selected ? 'border-primary bg-primary' : 'border-border bg-card',
        className,
      )}
      {...props}
    >
      <Text variant="label" tone={tone} className={cn('shrink', props.selected && 'font-bold')}>
        {label}
      </Text>
    </Selectable>
  );
}
