import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';

/** A check mark on a green disk of radius 9, centered on (`x`, `y`). */
export function CheckBadge({ x = 0, y = 0, scale = 1 }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke={MATERIALS.milk}>
      <Circle r={9} fill={MATERIALS.leaf} strokeWidth={1.5} />
      <Path
        d="M-4 0-1 3 4-3"
        fill="none"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
