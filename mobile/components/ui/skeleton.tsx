import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '@/lib/theme';
import { cn } from '@/lib/utils';

const PULSE_MS = 900;
const DIMMED_OPACITY = 0.45;

export function Skeleton({ className }: { className?: string }): ReactElement {
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!reducedMotion) opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_MS }), -1, true));
  }, [opacity, reducedMotion]);

  return (
    <View aria-hidden className={cn('h-4 overflow-hidden rounded-md', className)}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.muted }, pulse]} />
    </View>
  );
}
