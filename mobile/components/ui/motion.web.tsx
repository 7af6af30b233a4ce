import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '@/lib/theme/motion';
import { REORDER_MS } from '@/lib/theme/movements';
import type { MovingProps, ReorderedProps } from './motion';

// The browser's own animations, because Reanimated would add a quarter to the script.

const STEPS = 40;

function animate(view: View | null, frames: Keyframe[], timing: KeyframeAnimationOptions): Animation {
  return (view as unknown as HTMLElement).animate(frames, timing);
}

export function Moving({ movement, ...props }: MovingProps): ReactElement {
  const view = useRef<View>(null);
  const isStill = useReducedMotion();
  const [{ durationMs, repeats, poseAt }] = useState(movement);

  useLayoutEffect(() => {
    if (isStill) return;
    const frames = Array.from({ length: STEPS + 1 }, (_, step) => {
      const { opacity = 1, x = 0, y = 0, scale = 1, radians = 0 } = poseAt(step / STEPS);
      return { opacity, transform: `translate(${x}px, ${y}px) scale(${scale}) rotate(${radians}rad)` };
    });
    const iterations = repeats ? Infinity : 1;
    const animation = animate(view.current, frames, { duration: durationMs, iterations, fill: 'forwards' });
    return () => animation.cancel();
  }, [isStill, durationMs, repeats, poseAt]);

  return <View ref={view} {...props} />;
}

export function Reordered({ position, top, ...props }: ReorderedProps): ReactElement {
  const view = useRef<View>(null);
  const isStill = useReducedMotion();
  const last = useRef({ position, top });

  useLayoutEffect(() => {
    if (position !== last.current.position && !isStill) {
      const frames = [{ transform: `translateY(${last.current.top - top}px)` }, { transform: 'none' }];
      animate(view.current, frames, { duration: REORDER_MS, easing: 'ease-in-out' });
    }
    last.current = { position, top };
  }, [position, top, isStill]);

  return <View ref={view} {...props} />;
}
