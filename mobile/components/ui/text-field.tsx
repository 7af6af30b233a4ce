import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface TextFieldProps extends Omit<InputProps, 'invalid'> {
  label: string;
  hint?: string;
  error?: string | null;
  inputClassName?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  inputClassName,
  ...props
}: TextFieldProps): ReactElement {
  const noteId = useId();
  const note = error || hint;
  return (
    <View className={cn('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <Input
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        invalid={Boolean(error)}
        className={inputClassName}
        {...props}
      />
      {error ? (
        <View
          accessible
          id={noteId}
          role="alert"
          aria-live="polite"
          className="flex-row items-center gap-1.5"
        >
          <Icon as={CircleAlert} tone="destructive" size={16} />
          <Text variant="muted" tone="destructive" className="flex-1">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text id={noteId} variant="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
