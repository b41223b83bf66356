import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Shaded } from '../../svg/Shaded';

const { milk, milkShade, shadow, steel, steelDark, steelLight } = MATERIALS;
const BODY_PATH =
  'M-32-86-31-62C-31-36-12-30-4-8Q0-3 4-8C12-30 31-36 31-62L32-86a32 16 0 0 0-64 0z';
const RIM_PATH = 'M0-6C-8-28-31-34-31-60a31 22 0 0 1 62 0C31-34 8-28 0-6z';
const MILK_PATH = 'M0-7C-6-28-22-33-25-49Q0-60 25-49C22-33 6-28 0-7z';
const RAISED_OFFSET = 16;

/**
 * A tipped jug from above, whose stream lands on (`x`, `y`). A raised jug has a longer, thinner
 * stream, and is translucent so that the pattern under it stays visible.
 */
export function PouringJug({ x, y, isRaised }) {
  const offset = isRaised ? RAISED_OFFSET : 0;
  return (
    <G transform={`translate(${x} ${y}) scale(0.85)`}>
      <G transform={`translate(0 ${-offset})`} opacity={isRaised ? 0.38 : 1}>
        <Path
          d={BODY_PATH}
          fill={shadow}
          transform={isRaised ? 'translate(10 12)' : 'translate(3 3)'}
        />
        <Shaded
          d={BODY_PATH}
          colors={[steelDark, steelLight, steel, steelDark]}
          direction="right"
          stroke={steelDark}
        />
        <Path d="M0-86V-99" stroke={steelDark} strokeWidth={9} strokeLinecap="round" />
        <Path
          d={RIM_PATH}
          fill={steelDark}
          stroke={steelLight}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Shaded d={MILK_PATH} colors={[milkShade, milk]} />
      </G>
      <Circle
        r={isRaised ? 4.5 : 6.5}
        fill="none"
        stroke={MATERIALS.cremaLight}
        strokeWidth={1.5}
      />
      <Path
        d={`M0 ${-offset - 12}V0`}
        stroke={milk}
        strokeWidth={isRaised ? 2.5 : 6}
        strokeLinecap="round"
      />
    </G>
  );
}
