import * as Switch from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';
import { Text } from './text';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  footnote?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function keepSpaceFromScrolling(event: { key: string; preventDefault: () => void }): void {
  if (event.key === ' ') event.preventDefault();
}

export function SwitchRow({
  title,
  subtitle,
  footnote,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Switch.Root
      aria-label={title}
      accessibilityHint={[subtitle, footnote].join(' ').trim()}
      checked={value}
      onCheckedChange={onChange}
      onKeyDown={keepSpaceFromScrolling}
      disabled={disabled}
      className={cn('min-h-14 flex-row items-center gap-3 py-2 active:opacity-70', disabled && 'opacity-50')}
    >
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
        {footnote ? (
          <Text variant="caption" tone={value ? 'primary' : 'muted'} className="font-medium">
            {footnote}
          </Text>
        ) : null}
      </View>
      <View
        className={cn('w-12 rounded-full p-0.5', value ? 'items-end bg-primary' : 'items-start bg-input')}
      >
        <Switch.Thumb className="h-6 w-6 rounded-full bg-primary-foreground" />
      </View>
    </Switch.Root>
  );
}
