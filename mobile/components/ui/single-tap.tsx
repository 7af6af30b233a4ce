import type { ReactElement } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, View } from 'react-native';
import { DOUBLE_TAP, rememberTap, repeatsLastTap, useLastTap } from '@/stores/last-tap';

export interface SingleTapProps extends PressableProps {
  /** For a control that people tap quickly on purpose, such as a stepper's. */
  repeatable?: boolean;
}

/** A Pressable on which a double tap is one tap. */
export function SingleTap({ repeatable, onPress, ...props }: SingleTapProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    // A press by keyboard has no position.
    if (!repeatable && event?.nativeEvent.pageX) {
      // On a busy phone the second tap can land before the shield is drawn.
      if (repeatsLastTap(event.nativeEvent)) return;
      rememberTap(event.nativeEvent);
    }
    onPress?.(event);
  }
  return <Pressable onPress={press} {...props} />;
}

/** Briefly covers the spot just tapped, so that a double tap cannot reach what its first half put there. */
export function TapShield(): ReactElement | null {
  const spot = useLastTap((state) => state.spot);
  if (!spot) return null;
  const reach = DOUBLE_TAP.withinPoints;
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0 overflow-hidden web:fixed">
      <View
        onStartShouldSetResponder={() => true}
        className="absolute web:select-none"
        style={{ left: spot.pageX - reach, top: spot.pageY - reach, width: 2 * reach, height: 2 * reach }}
      />
    </View>
  );
}
