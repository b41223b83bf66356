import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { createRoundedRectPath } from '../svg/paths';
import { Shaded } from '../svg/Shaded';

const INTERIOR_PATH = createRoundedRectPath({ x: -33, y: -17, width: 66, height: 34, radius: 12 });

/**
 * A boiler, cut open: 74 by 42 around the origin, with its element along y = 8. `children` are
 * clipped to the interior.
 */
export function Boiler({
  transform,
  shellColors,
  waterColor = MATERIALS.water,
  isHeating,
  children,
}) {
  return (
    <G transform={transform}>
      <Shaded as={Rect} x={-37} y={-21} width={74} height={42} rx={15} colors={shellColors} />
      <Clip d={INTERIOR_PATH}>
        <Path d={INTERIOR_PATH} fill={MATERIALS.steelLight} />
        <Shaded
          as={Rect}
          x={-33}
          y={-7}
          width={66}
          height={24}
          colors={[waterColor, MATERIALS.waterDark]}
        />
        <Path
          d="M33 9h-10c-4 0-3-5-7-5s-3 8-7 8-3-8-7-8-3 8-7 8-3-8-7-8-3 5-8 5"
          fill="none"
          stroke={isHeating ? MATERIALS.heat : MATERIALS.iron}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {children}
      </Clip>
    </G>
  );
}
