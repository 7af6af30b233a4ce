import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Remedy } from '@/lib/device/access';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface AccessProblemProps {
  icon: LucideIcon;
  title: string;
  reason: string;
  remedy: Remedy;
  onRetry: () => void;
  /** What to do instead, offered after "Try again". */
  alternative?: ReactNode;
  className?: string;
}

/** Why the camera or the location cannot be used, and the way out. */
export function AccessProblem({
  icon,
  title,
  reason,
  remedy: { steps, openSettings },
  onRetry,
  alternative,
  className,
}: AccessProblemProps): ReactElement {
  return (
    <View role="alert" className={className}>
      <EmptyState
        icon={icon}
        title={title}
        text={`${reason}\n\n${steps}`}
        action={
          <>
            {openSettings && <Button label="Open Settings" onPress={() => void openSettings()} />}
            <Button label="Try again" variant={openSettings ? 'outline' : 'primary'} onPress={onRetry} />
            {alternative}
          </>
        }
      />
    </View>
  );
}
