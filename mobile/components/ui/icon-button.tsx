import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { badgeCount } from '@/lib/wording/measures';
import { Icon } from './icon';
import { SingleTap, type SingleTapProps } from './single-tap';
import { Text } from './text';

interface IconButtonProps extends Omit<SingleTapProps, 'children'> {
  icon: LucideIcon;
  label: string;
  count?: number;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  count = 0,
  tone,
  size = 22,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <SingleTap
      role="button"
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon as={icon} tone={tone} size={size} />
      {count > 0 && (
        <View className="absolute right-0 top-0.5 min-w-[18px] items-center rounded-full bg-primary px-1 py-px">
          <Text
            variant="caption"
            tone="onPrimary"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            className="font-semibold"
          >
            {badgeCount(count)}
          </Text>
        </View>
      )}
    </SingleTap>
  );
}
