import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme';
import { useLargeText } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { SingleTap } from './single-tap';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** Shown by default on a row that can be pressed. */
  chevron?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  tone,
  onPress,
  chevron = Boolean(onPress),
  className,
  ...props
}: ListRowProps): ReactElement {
  const stacked = useLargeText();
  const rowClass = cn('min-h-14 flex-row items-center gap-3 py-2', className);
  const content = (
    <>
      {leading ?? (icon && <Icon as={icon} tone={tone ?? 'muted'} size={22} />)}
      <View className="flex-1">
        <Text tone={tone} className="font-medium">
          {title}
        </Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
        {trailing && stacked ? <View className="mt-1 items-start">{trailing}</View> : null}
      </View>
      {trailing && !stacked ? <View>{trailing}</View> : null}
      {chevron && <Icon as={ChevronRight} tone="muted" />}
    </>
  );
  if (!onPress)
    return (
      <View className={rowClass} {...props}>
        {content}
      </View>
    );
  return (
    <SingleTap role="button" onPress={onPress} className={cn(rowClass, 'active:opacity-60')} {...props}>
      {content}
    </SingleTap>
  );
}
