import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

const SIDE_POINTS = 208;
// Scanners need this margin, and dark on light in either theme.
const QUIET_MODULES = 4;
const INK = 'black';
const PAPER = 'white';

export function QrCode({ link, ref }: { link: string; ref: Ref<Svg> }): ReactElement {
  const modules = [...toQR(link)];
  const columns = Math.sqrt(modules.length);
  const side = columns + 2 * QUIET_MODULES;
  const squares = modules.map((dark, index) =>
    dark
      ? `M${(index % columns) + QUIET_MODULES} ${Math.floor(index / columns) + QUIET_MODULES}h1v1h-1z`
      : '',
  );
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the link"
      className="self-center overflow-hidden rounded-lg border border-border"
    >
      <Svg ref={ref} width={SIDE_POINTS} height={SIDE_POINTS} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={PAPER} />
        <Path d={squares.join('')} fill={INK} />
      </Svg>
    </View>
  );
}
