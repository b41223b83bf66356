import { Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { createCirclesPath } from '../../svg/paths';

const PROTEIN_COLORS = { fill: '#7fa9c4', stroke: '#3f6f90' };
const SUGAR_COLORS = { fill: '#f0a3a0', stroke: '#b5524f' };
const MICELLE_OFFSETS = [
  [0, -5],
  [4.4, -2.5],
  [4.4, 2.5],
  [0, 5],
  [-4.4, 2.5],
  [-4.4, -2.5],
  [0, 0],
];

const createHexagonPath = (x, y) => `M${x} ${y - 3.5}l3 1.75v3.5l-3 1.75-3-1.75v-3.5z`;

export function FatGlobules({ points, scale = 1 }) {
  const globules = points.map(({ x, y, size }) => ({ x, y, radius: (8 + size * 4) * scale }));
  const highlights = globules.map(({ x, y, radius }) => ({
    x: x - radius * 0.3,
    y: y - radius * 0.35,
    radius: radius * 0.3,
  }));
  return (
    <>
      <Path
        d={createCirclesPath(globules)}
        fill={MATERIALS.honey}
        stroke="#c9962c"
        strokeWidth={1.2}
      />
      <Path d={createCirclesPath(highlights)} fill="#fdeeb8" />
    </>
  );
}

/** Casein micelles. `hasBoundWhey` adds the strands of whey protein that high heat attaches. */
export function ProteinClusters({ points, hasBoundWhey = false }) {
  const beads = points.flatMap(({ x, y }) =>
    MICELLE_OFFSETS.map(([dx, dy]) => ({ x: x + dx, y: y + dy, radius: 2.7 }))
  );
  const strandsPath = points
    .map(({ x, y }) => `M${x - 14} ${y}q3.5-6 7 0t7 0 7 0 7 0M${x} ${y - 14}q6 3.5 0 7t0 7 0 7 0 7`)
    .join('');
  return (
    <>
      {hasBoundWhey ? (
        <Path
          d={strandsPath}
          fill="none"
          stroke={PROTEIN_COLORS.stroke}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
      ) : null}
      <Path d={createCirclesPath(beads)} {...PROTEIN_COLORS} strokeWidth={0.7} />
    </>
  );
}

/** Lactose, as two joined sugar rings. `isSplit` separates them into glucose and galactose. */
export function SugarRings({ points, isSplit = false }) {
  const offset = isSplit ? { x: 6, y: 6 } : { x: 3.2, y: 0 };
  const path = points
    .map(
      ({ x, y }) =>
        createHexagonPath(x - offset.x, y - offset.y) +
        createHexagonPath(x + offset.x, y + offset.y)
    )
    .join('');
  return <Path d={path} {...SUGAR_COLORS} strokeWidth={0.9} strokeLinejoin="round" />;
}
