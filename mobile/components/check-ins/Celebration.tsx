import { type ReactElement, memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Moving } from '@/components/ui/motion';
import { useHasElapsed } from '@/lib/hooks/time/useHasElapsed';
import { usePalette } from '@/lib/theme';
import { useReducedMotion } from '@/lib/theme/motion';
import type { Movement } from '@/lib/theme/movements';

const START_DELAY_MS = 120;
const DURATION_MS = 2200;
const PIECE_COUNT = 36;
const PIECE_SIZE = { width: 8, height: 14, borderRadius: 2 };
const BURST_RADIUS = 260;
const FADES_FROM = 0.7;
/** Turning each piece by the golden angle spreads any number of them evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function flightOf(index: number, fall: number): Movement {
  const angle = index * GOLDEN_ANGLE;
  const reach = BURST_RADIUS * Math.sqrt((index + 1) / PIECE_COUNT);
  return {
    durationMs: DURATION_MS,
    poseAt: (elapsed) => {
      'worklet';
      const thrown = reach * (1 - (1 - elapsed) ** 4);
      return {
        opacity: Math.min(1, (1 - elapsed) / (1 - FADES_FROM)),
        x: Math.cos(angle) * thrown,
        y: Math.sin(angle) * thrown + fall * elapsed ** 2,
        radians: angle + elapsed * (index - PIECE_COUNT / 2),
      };
    },
  };
}

function Burst(): ReactElement {
  const { primary, success, warning, info } = usePalette();
  const colors = [primary, warning, success, info];
  const { height } = useWindowDimensions();

  return (
    <View aria-hidden testID="confetti" pointerEvents="none" className="absolute left-1/2 top-1/3">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Moving
          key={index}
          movement={flightOf(index, height / 2)}
          style={{ position: 'absolute', backgroundColor: colors[index % colors.length], ...PIECE_SIZE }}
        />
      ))}
    </View>
  );
}

/** Confetti. It starts just after the first frame, so that mounting it does not hold up the result. */
export const Celebration = memo(function Celebration(): ReactElement | null {
  const reducedMotion = useReducedMotion();
  const started = useHasElapsed(START_DELAY_MS);
  return started && !reducedMotion ? <Burst /> : null;
});
