import { type ReactElement, memo, useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useHasElapsed } from '@/lib/hooks/time/useHasElapsed';
import { usePalette } from '@/lib/theme';

const START_DELAY_MS = 120;
const DURATION_MS = 2200;
const PIECE_COUNT = 36;
const PIECE_SIZE = { width: 8, height: 14, borderRadius: 2 };
const BURST_RADIUS = 260;
const FADES_FROM = 0.7;
/** Turning each piece by the golden angle spreads any number of them evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface PieceProps {
  index: number;
  color: string | undefined;
  fall: number;
  progress: SharedValue<number>;
}

function Piece({ index, color, fall, progress }: PieceProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const reach = BURST_RADIUS * Math.sqrt((index + 1) / PIECE_COUNT);
  const motion = useAnimatedStyle(() => {
    const elapsed = progress.get();
    const thrown = reach * (1 - (1 - elapsed) ** 4);
    return {
      opacity: Math.min(1, (1 - elapsed) / (1 - FADES_FROM)),
      transform: [
        { translateX: Math.cos(angle) * thrown },
        { translateY: Math.sin(angle) * thrown + fall * elapsed ** 2 },
        { rotate: `${angle + elapsed * (index - PIECE_COUNT / 2)}rad` },
      ],
    };
  });
  return <Animated.View style={[{ position: 'absolute', backgroundColor: color, ...PIECE_SIZE }, motion]} />;
}

function Burst(): ReactElement {
  const { primary, success, warning, info } = usePalette();
  const colors = [primary, warning, success, info];
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [progress]);

  return (
    <View aria-hidden testID="confetti" pointerEvents="none" className="absolute left-1/2 top-1/3">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <Piece
          key={index}
          index={index}
          color={colors[index % colors.length]}
          fall={height / 2}
          progress={progress}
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
