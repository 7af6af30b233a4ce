import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SOFT_SURFACE } from '@/lib/theme';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { Text } from './text';

export const NOTICE_LOOKS = {
  info: { tone: 'info', icon: Info },
  success: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
  error: { tone: 'destructive', icon: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof NOTICE_LOOKS;
  icon?: LucideIcon;
  action?: ReactNode;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  className,
}: NoticeProps): ReactElement {
  const look = NOTICE_LOOKS[tone];
  return (
    <View className={cn('flex-row gap-3 rounded-lg p-3', SOFT_SURFACE[look.tone], className)}>
      <Icon as={icon ?? look.icon} tone={look.tone} />
      <View className="flex-1 gap-2">
        <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite" className="gap-0.5">
          {title ? (
            <Text variant="label" tone={look.tone} className="font-semibold">
              {title}
            </Text>
          ) : null}
          <Text className="text-sm">{message}</Text>
        </View>
        {action}
      </View>
    </View>
  );
}
