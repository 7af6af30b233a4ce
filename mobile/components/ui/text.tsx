import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/lib/theme';
import { cn } from '@/lib/utils';

const textVariants = cva('font-normal text-foreground', {
  variants: {
    variant: {
      // Without `min-w-0`, a browser lets one long word push the rest of a row off the screen.
      title: 'min-w-0 text-2xl font-bold',
      heading: 'min-w-0 text-lg font-semibold',
      body: 'text-base',
      muted: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      label: 'text-sm font-medium',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      primary: 'text-primary-text',
      success: 'text-success-text',
      warning: 'text-warning-text',
      destructive: 'text-destructive-text',
      info: 'text-info-text',
      onPrimary: 'text-primary-foreground',
    } satisfies Record<Tone, string>,
  },
});

/** Text follows the system's size up to double. Titles start larger, so they stop sooner. */
const MAX_SCALE = { title: 1.6, other: 2 };

export function Text({
  variant = 'body',
  tone,
  className,
  ...props
}: TextProps & VariantProps<typeof textVariants>): ReactElement {
  const headingProps = (variant === 'title' || variant === 'heading') && {
    role: 'heading' as const,
    'aria-level': variant === 'title' ? 1 : 2,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_SCALE.title : MAX_SCALE.other}
      {...headingProps}
      className={cn(textVariants({ variant, tone }), className)}
      {...props}
    />
  );
}
