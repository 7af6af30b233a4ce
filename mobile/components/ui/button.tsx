import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { TONE_COLOR, usePalette, type Tone } from '@/lib/theme';
import { useLargeText } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { SingleTap } from './single-tap';
import { Text } from './text';

const buttonVariants = cva(
  'min-h-12 flex-row items-center justify-center gap-2 rounded-md px-4 py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-muted',
        outline: 'border border-border bg-card',
        ghost: '',
        destructive: 'bg-destructive',
      },
    },
  },
);

const LABEL_TONE = {
  primary: 'onPrimary',
  secondary: 'default',
  outline: 'default',
  ghost: 'primary',
  destructive: 'onPrimary',
} as const satisfies Record<string, Tone>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  loading?: boolean;
  variant?: keyof typeof LABEL_TONE;
}

export function Button({
  label,
  icon,
  loading = false,
  variant = 'primary',
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const hasRoomForIcon = !useLargeText();
  const tone = LABEL_TONE[variant];
  return (
    <SingleTap
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={cn(buttonVariants({ variant }), disabled && 'opacity-50', className)}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={palette[TONE_COLOR[tone]]} />
      ) : (
        icon && hasRoomForIcon && <Icon as={icon} tone={tone} />
      )}
      <Text tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
    </SingleTap>
  );
}
