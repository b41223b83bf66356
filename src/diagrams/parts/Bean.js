import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { mapColor, mapRange, mixColors } from '../svg/interpolation';
import { Shaded } from '../svg/Shaded';

/** Named values of a bean's `roast`, which is continuous from 0 to 1. */
export const ROAST = { green: 0, yellow: 0.25, tan: 0.4, light: 0.55, medium: 0.7, dark: 1 };

const ROAST_STOPS = Object.values(ROAST);
const BODY_COLORS = ['#a3b27e', '#dcc46e', '#c8934e', '#9c6034', '#6f3f22', '#341c12'];
const CREASE_COLORS = ['#e6ead0', '#f6ecc4', '#f2dcae', '#ecd0a0', '#c29562', '#1a0d08'];

const OUTLINE_PATH = 'M0-50C23-50 37-27 37 0S24 50 0 50-37 28-37 0-22-50 0-50z';
const GROOVE_PATH = 'M3-48C-13-28-5-13-3 1S2 29-3 48C13 28 8 13 5-1S-3-29 3-48z';
const CREASE_PATH = 'M3-47C-7-28-2-13 1 0S6 29-3 47C10 28 7 13 4-1S-3-29 3-47z';
const OIL_PATH = 'M-27-8C-27-22-22-33-14-39M-27 2v1M17-30c3 3 6 9 7 14M22 24l-2 4';
// A faint light edge keeps a dark bean visible on a dark background.
const EDGE_COLOR = 'rgba(160, 120, 84, 0.55)';

export function getRoastColor(roast) {
  return mapColor(roast, ROAST_STOPS, BODY_COLORS);
}

/**
 * The flat face of a coffee bean, `size` units long and centered on (`x`, `y`). `color` overrides
 * the color of `roast`. `children` are marks in the bean's own space, 74 wide by 100 long.
 */
export function Bean({
  x = 0,
  y = 0,
  size = 24,
  rotation = 0,
  roast = ROAST.medium,
  color = getRoastColor(roast),
  children,
}) {
  const oilOpacity = mapRange(roast, [0.8, ROAST.dark], [0, 0.75]);
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${size / 100})`}>
      <Shaded
        d={OUTLINE_PATH}
        direction="sphere"
        colors={[mixColors(color, '#ffe2b8', 0.07), color, mixColors(color, '#000000', 0.5)]}
        stroke={EDGE_COLOR}
        strokeWidth={Math.min(80 / size, 3)}
      />
      <Path d={GROOVE_PATH} fill={mixColors(color, '#000000', 0.72)} />
      <Path d={CREASE_PATH} fill={mapColor(roast, ROAST_STOPS, CREASE_COLORS)} />
      {oilOpacity > 0 ? (
        <Path
          d={OIL_PATH}
          fill="none"
          stroke={MATERIALS.milk}
          strokeOpacity={oilOpacity}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      ) : null}
      {children}
    </G>
  );
}
