import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/sheet';
import { SafetyRows, type SafetyTarget } from './SafetyRows';

export function SafetySheet({
  target,
  onClose,
}: {
  target: SafetyTarget;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet open title={target.displayName} onClose={onClose}>
      <View>
        <SafetyRows target={target} onClose={onClose} />
      </View>
    </Sheet>
  );
}
