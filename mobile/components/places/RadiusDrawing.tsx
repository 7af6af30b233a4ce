import { PLACE_RADIUS_M } from '@fitness/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/lib/theme';

const SIZE = 176;
const CENTRE = SIZE / 2;
const POINTS_PER_METRE = (CENTRE - 8) / PLACE_RADIUS_M.max;
const RING_EVERY_M = 100;
const RINGS_M = Array.from(
  { length: PLACE_RADIUS_M.max / RING_EVERY_M },
  (_, ring) => (ring + 1) * RING_EVERY_M,
);
const RING_GAP = RING_EVERY_M * POINTS_PER_METRE;

/** Stands in for the map: the radius to scale, against evenly spaced rings. */
export function RadiusDrawing({ radiusM }: { radiusM: number }): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`A circle of ${radiusM} metres around the place`}
      className="items-center justify-center rounded-lg border border-border bg-card"
    >
      <Svg width={SIZE} height={SIZE}>
        {RINGS_M.map((ringM) => (
          <Circle
            key={ringM}
            cx={CENTRE}
            cy={CENTRE}
            r={ringM * POINTS_PER_METRE}
            fill="none"
            stroke={palette.border}
          />
        ))}
        <Circle
          cx={CENTRE}
          cy={CENTRE}
          r={radiusM * POINTS_PER_METRE}
          fill={palette.primary}
          fillOpacity={0.2}
          stroke={palette.primaryText}
          strokeWidth={2}
        />
      </Svg>
      <View className="absolute pb-4">
        <Icon as={MapPin} tone="primary" size={18} />
      </View>
      <View className="absolute bottom-2 left-3 flex-row items-center gap-1.5">
        <Svg width={RING_GAP + 2} height={8}>
          <Path d={`M1 1v6h${RING_GAP}v-6`} fill="none" stroke={palette.mutedForeground} />
        </Svg>
        <Text variant="caption">{RING_EVERY_M} m</Text>
      </View>
    </View>
  );
}
