import { G, Rect } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { Label } from './Label';

const BAR_HEIGHT = 7;

/** A `label` centered on `y`, over a bar that is filled to `fraction`. `x` is its left edge. */
export function Meter({ x, y, width, label, fraction, color }) {
  const { colors } = useTheme();
  const bar = { x, y: y + 11, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <G>
      <Label x={x} y={y} anchor="start">
        {label}
      </Label>
      <Rect {...bar} width={width} fill={colors.track} />
      <Rect {...bar} width={Math.max(width * fraction, BAR_HEIGHT)} fill={color ?? colors.accent} />
    </G>
  );
}
