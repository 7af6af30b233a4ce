import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';
import { Selectable } from './selectable';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-lg bg-muted p-0.5', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Selectable
            key={option.value}
            role="radio"
            selected={selected}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-11 flex-1 items-center justify-center rounded-md border px-2 active:opacity-70',
              selected ? 'border-border bg-card' : 'border-transparent',
            )}
          >
            <Text
              variant="label"
              tone={selected ? 'primary' : 'muted'}
              className={cn('text-center', selected && 'font-semibold')}
            >
              {option.label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
