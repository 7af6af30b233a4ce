import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SOFT_SURFACE, type SurfaceTone } from '@/lib/theme';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: SurfaceTone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactElement {
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1',
        SOFT_SURFACE[tone],
        className,
      )}
    >
      {icon && <Icon as={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} className="min-w-0 shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
