import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/lib/theme';
import { cn } from '@/lib/utils';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare field, which needs an `aria-label`. Forms use TextField. */
export function Input({ invalid = false, className, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={palette.mutedForeground}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        'min-h-12 rounded-md border bg-card px-3 py-2.5 text-[16px] font-normal text-foreground web:outline-primary-text',
        // The minified reset would otherwise turn an empty field's caret pale grey.
        'web:placeholder-shown:text-foreground',
        invalid ? 'border-destructive-text' : 'border-input focus:border-primary-text',
        props.multiline && 'min-h-24',
        className,
      )}
      {...props}
    />
  );
}
