import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { REORDER_MS, type Movement } from '@/lib/theme/movements';
import { useReducedMotion } from '@/lib/theme/motion';

const REORDER = LinearTransition.duration(REORDER_MS);

export interface MovingProps extends ViewProps {
  movement: Movement;
}

/** Plays a movement when it mounts. With reduced motion it stays where the layout puts it. */
export function Moving({ movement, style, ...props }: MovingProps): ReactElement {
  const { durationMs, repeats, poseAt } = movement;
  const isStill = useReducedMotion();
  const elapsed = useSharedValue(0);
  const pose = useAnimatedStyle(() => {
    const { opacity = 1, x = 0, y = 0, scale = 1, radians = 0 } = poseAt(elapsed.get());
    return {
      opacity,
      transform: [{ translateX: x }, { translateY: y }, { scale }, { rotate: `${radians}rad` }],
    };
  });

  useEffect(() => {
    if (isStill) return;
    const once = withTiming(1, { duration: durationMs, easing: Easing.linear });
    elapsed.set(repeats ? withRepeat(once, -1) : once);
  }, [elapsed, isStill, durationMs, repeats]);

  return <Animated.View {...props} style={[style, !isStill && pose]} />;
}

export interface ReorderedProps extends ViewProps {
  position: number;
  /** Where it lies in its list. */
  top: number;
}

/** A row that slides to its new position. */
export function Reordered({ children, onLayout }: ReorderedProps): ReactElement {
  return (
    <Animated.View layout={REORDER} onLayout={onLayout}>
      {children}
    </Animated.View>
  );
}
