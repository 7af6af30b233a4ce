import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import { TONE_COLOR, usePalette, type Tone } from '@/lib/theme';

interface IconProps {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
  /** A palette colour, for an icon on a fill that no tone suits. */
  color?: string;
  filled?: boolean;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  as: Glyph,
  tone = 'default',
  size = 20,
  color,
  filled,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const palette = usePalette();
  const stroke = color ?? palette[TONE_COLOR[tone]];
  return (
    <View aria-hidden>
      <Glyph size={size} color={stroke} fill={filled ? stroke : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
});
