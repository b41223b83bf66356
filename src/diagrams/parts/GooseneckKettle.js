import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Shaded } from '../svg/Shaded';
import { CHROME_COLORS } from './metalColors';

/** A kettle that faces right, with the tip of its spout at (`x`, `y`), tilted by `tiltDegrees`. */
export function GooseneckKettle({ x, y, scale = 1, tiltDegrees }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) rotate(${tiltDegrees})`}>
      <Path
        d="M-62 52C-28 56-36 22-24 6Q-15-6 0 0"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Path
        d="M-62 51C-29 55-37 21-24 5Q-15-7 0-1"
        fill="none"
        stroke={MATERIALS.steel}
        strokeWidth={2}
      />
      <Path d="M-108 12-128 8" stroke={MATERIALS.steelDark} strokeWidth={4} />
      <Path d="M-128 8-140 44" stroke={MATERIALS.wood} strokeWidth={10} strokeLinecap="round" />
      <Path d="M-94-11h12l-2 10h-8z" fill={MATERIALS.wood} />
      <Shaded
        d="M-106-1H-70Q-67-1-66 3L-55 56Q-54 62-60 62H-116Q-122 62-121 56L-110 3Q-109-1-106-1z"
        colors={CHROME_COLORS}
        direction="right"
      />
      <Path d="M-110 5H-66" stroke={MATERIALS.steelDark} strokeWidth={1.2} />
    </G>
  );
}
