import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { cn } from '@/lib/utils';
import { Icon } from './icon';
import { Selectable } from './selectable';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  disabled?: boolean;
  'aria-label'?: string;
  className?: string;
}

export function Chip({ label, role = 'checkbox', icon, className, ...props }: ChipProps): ReactElement {
  const tone = props.selected ? 'onPrimary' : 'default';
  return (
    <Selectable
      role={role}
      aria-label={label}
      className={cn(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1.5 active:opacity-70',
        props.selected ? 'border-primary bg-primary' : 'border-border bg-card',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {icon && <Icon as={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} className={cn('shrink', props.selected && 'font-bold')}>
        {label}
      </Text>
    </Selectable>
  );
}
