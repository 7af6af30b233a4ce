import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  action?: ReactNode;
  className?: string;
}

export function EmptyState({ icon, title, text, action, className }: EmptyStateProps): ReactElement {
  return (
    <View className={cn('items-center justify-center gap-2 px-4 py-8', className)}>
      <Icon as={icon} tone="muted" size={48} strokeWidth={1.5} />
      <Text variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      {text ? (
        <Text variant="muted" className="max-w-xs text-center">
          {text}
        </Text>
      ) : null}
      {action ? <View className="mt-3 max-w-full gap-2">{action}</View> : null}
    </View>
  );
}
