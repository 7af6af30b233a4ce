import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

interface StatTileProps {
  label: string;
  value: string | number;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function StatTile({
  label,
  value,
  icon,
  tone = 'primary',
  className,
  ...props
}: StatTileProps): ReactElement {
  return (
    <Card accessible className={cn('flex-1 items-center gap-0.5 px-2 py-3', className)} {...props}>
      <View className="max-w-full flex-row items-center gap-1.5">
        {icon && <Icon as={icon} tone={tone} />}
        <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="shrink text-2xl font-bold">
          {value}
        </Text>
      </View>
      <Text variant="muted" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-center">
        {label}
      </Text>
    </Card>
  );
}
