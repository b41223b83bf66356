import { Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';

const SIZE = 25;
const CUBES = [
  { x: -15, depth: 8, degrees: -14 },
  { x: 16, depth: 17, degrees: 18 },
  { x: -8, depth: 40, degrees: 34 },
];

/** Ice that floats at `surfaceY`, as a child of a Cup. */
export function IceCubes({ surfaceY }) {
  return CUBES.map(({ x, depth, degrees }) => (
    <Rect
      key={depth}
      x={-SIZE / 2}
      y={-SIZE / 2}
      width={SIZE}
      height={SIZE}
      rx={5}
      transform={`translate(${x} ${surfaceY + depth}) rotate(${degrees})`}
      fill={MATERIALS.highlight}
      stroke={MATERIALS.milk}
      strokeOpacity={0.8}
    />
  ));
}
