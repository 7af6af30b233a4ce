import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { Selectable } from './selectable';
import { Text } from './text';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceCard({ title, subtitle, icon, leading, ...props }: ChoiceCardProps): ReactElement {
  const tone = props.selected ? 'primary' : 'muted';
  return (
    <Selectable
      role="radio"
      className={cn(
        'flex-row items-center gap-3 rounded-lg border p-4 active:opacity-70',
        props.selected ? 'border-primary-text bg-primary-soft' : 'border-border bg-card',
      )}
      {...props}
    >
      {leading ?? (icon && <Icon as={icon} tone={tone} size={24} />)}
      <View className="flex-1">
        <Text className="font-semibold">{title}</Text>
        {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
      </View>
      <Icon as={props.selected ? CircleCheck : Circle} tone={tone} size={22} />
    </Selectable>
  );
}
