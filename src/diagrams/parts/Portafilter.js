import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { Shaded } from '../svg/Shaded';
import { CHROME_COLORS } from './metalColors';

const BASKET_INTERIOR = 'M-27.5 0V20q0 4 4 4h47q4 0 4-4V0z';

/**
 * A portafilter in side view with the center of its rim at (`x`, `y`). At `scale` 1 the body is 60
 * wide and 27 deep, the spouts end at (±11, 44) and the handle ends at x = 112. With `children` the
 * basket is cut open and shows them, clipped to x from -27.5 to 27.5 and y from 0 to 24.
 */
export function Portafilter({ x, y, scale = 1, isBottomless = false, children }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <G transform="rotate(7 28 11)">
        <Shaded as={Rect} colors={CHROME_COLORS} x={27} y={7} width={22} height={8} />
        <Shaded
          d="M47 5.5C64 6 84 3 105 3c9 0 9 16 0 16-21 0-41-3-58-2.5z"
          colors={[MATERIALS.woodLight, MATERIALS.wood, MATERIALS.woodDark]}
        />
        <Shaded as={Rect} colors={CHROME_COLORS} x={44} y={5} width={5} height={12} rx={1} />
      </G>
      {isBottomless ? null : (
        <Shaded
          d="M-6 26v6c-6 1-8 5-8 12h6c0-8 16-8 16 0h6c0-7-2-11-8-12v-6z"
          colors={CHROME_COLORS}
          direction="right"
        />
      )}
      <Shaded d="M-30 0V20q0 7 7 7h46q7 0 7-7V0z" colors={CHROME_COLORS} direction="right" />
      <Shaded
        as={Rect}
        colors={CHROME_COLORS}
        direction="right"
        x={-33}
        width={66}
        height={3}
        rx={1.5}
      />
      {children ? (
        <Clip d={BASKET_INTERIOR}>
          <Path d={BASKET_INTERIOR} fill={MATERIALS.steelLight} />
          {children}
        </Clip>
      ) : (
        <Path d="M-30 3h60v2h-60z" fill={MATERIALS.shadow} />
      )}
    </G>
  );
}
