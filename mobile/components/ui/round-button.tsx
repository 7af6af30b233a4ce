import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { SingleTap } from './single-tap';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  'aria-expanded'?: boolean;
}

/** Floats over a tab's bottom corner. The tab's `pb-24` lets its content scroll clear. */
export function RoundButton({ icon, label, ...props }: RoundButtonProps): ReactElement {
  return (
    <SingleTap
      role="button"
      aria-label={label}
      {...props}
      className="absolute bottom-4 right-4 size-14 items-center justify-center rounded-full bg-primary shadow-lg active:opacity-80"
    >
      <Icon as={icon} tone="onPrimary" size={24} />
    </SingleTap>
  );
}
