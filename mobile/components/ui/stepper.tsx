import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: StepperProps): ReactElement {
  return (
    <View role="group" className="flex-row flex-wrap items-center justify-between gap-2">
      <Text className="shrink font-medium">{label}</Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          repeatable
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
          className="bg-muted"
        />
        <Text aria-live="polite" className="min-w-10 text-center text-lg font-bold">
          {format(value)}
        </Text>
        <IconButton
          repeatable
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
          className="bg-muted"
        />
      </View>
    </View>
  );
}
