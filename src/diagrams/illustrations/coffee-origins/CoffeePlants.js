import { Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { createCirclesPath, createLinePath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

const LEAF_PATH = 'M0 0C5-10 20-12 36 0 20 10 6 9 0 0z';
const VEIN_PATH = 'M1 0h31M8 0l5-5M8 0l5 4M16 0l5-4M16 0l5 4';
const CHERRY_POSITIONS = [
  [0, -5],
  [-8, 2],
  [8, 2],
  [0, 8],
];
const RIPE_COLORS = [MATERIALS.cherryLight, MATERIALS.cherry];

function Leaf({ angle, size, color }) {
  return (
    <G transform={`rotate(${angle}) scale(${size})`}>
      <Path d={LEAF_PATH} fill={color} />
      <Path d={VEIN_PATH} stroke={MATERIALS.highlight} strokeWidth={0.7} />
    </G>
  );
}

/** A cluster of cherries on (`x`, `y`), between two leaves and under a young leaf of `tipColor`. */
export function Sprig({
  x,
  y,
  size = 1,
  leafSize = 0.85,
  tipColor = MATERIALS.leafLight,
  cherryRadius = 5.5,
  cherryElongation = 1.12,
  cherryColors = RIPE_COLORS,
}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${size})`}>
      <Leaf angle={-84} size={leafSize * 0.8} color={tipColor} />
      <Leaf angle={-22} size={leafSize} color={MATERIALS.leaf} />
      <Leaf angle={-156} size={leafSize} color={MATERIALS.leaf} />
      {CHERRY_POSITIONS.map(([cx, cy], index) => (
        <Shaded
          key={index}
          as={Ellipse}
          cx={(cx * cherryRadius) / 6}
          cy={(cy * cherryRadius) / 6}
          rx={cherryRadius}
          ry={cherryRadius * cherryElongation}
          colors={cherryColors}
          direction="sphere"
          stroke={MATERIALS.shadow}
        />
      ))}
    </G>
  );
}

const NODE_PITCH = 4.6;
// Each tier is a pair of branches that leave the trunk at `y` and carry `nodeCount` leaf nodes.
const TIERS = [
  { y: -15, nodeCount: 4 },
  { y: -25, nodeCount: 4 },
  { y: -34, nodeCount: 3 },
  { y: -41, nodeCount: 1 },
];

const BRANCHES = TIERS.flatMap(({ y, nodeCount }) =>
  [-1, 1].map((side) => ({
    y,
    side,
    nodes: Array.from({ length: nodeCount }, (_, index) => ({
      x: side * (index + 0.8) * NODE_PITCH,
      y: y - 2.4 + (index - 1) ** 2 * 0.6,
    })),
  }))
);

/** Returns a leaf from `node` to the offset (`deltaX`, `deltaY`). */
function createLeafPath(node, deltaX, deltaY) {
  const controlX = deltaX / 2 + deltaY * 0.42;
  const controlY = deltaY / 2 - deltaX * 0.42;
  return `M${node.x} ${node.y}q${controlX} ${controlY} ${deltaX} ${deltaY}q${-controlX} ${-controlY} ${-deltaX} ${-deltaY}z`;
}

function createFoliagePath(deltaX, deltaY) {
  return BRANCHES.flatMap(({ side, nodes }) =>
    nodes.map((node) => createLeafPath(node, side * deltaX, deltaY))
  ).join('');
}

const LOWER_FOLIAGE_PATH = createFoliagePath(3.5, 9);
const UPPER_FOLIAGE_PATH = createFoliagePath(5.5, -5);
const BRANCHES_PATH = BRANCHES.map(({ y, nodes }) =>
  createLinePath([[0, y], ...nodes.map((node) => [node.x, node.y])])
).join('');
const SHRUB_CHERRIES_PATH = createCirclesPath(
  BRANCHES.flatMap(({ nodes }) => nodes.slice(0, -1)).flatMap(({ x, y }) => [
    { x: x - 1, y: y + 0.2, radius: 1.25 },
    { x: x + 1, y: y + 0.9, radius: 1.25 },
  ])
);

/** A coffee tree in fruit, 48 units tall at `size` 1, that stands on (`x`, `y`). */
export function Shrub({ x, y, size = 1 }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${size})`}>
      <Path
        d={LOWER_FOLIAGE_PATH}
        fill={MATERIALS.leafDark}
        stroke={MATERIALS.leaf}
        strokeWidth={0.4}
      />
      <Path
        d={UPPER_FOLIAGE_PATH}
        fill={MATERIALS.leaf}
        stroke={MATERIALS.leafLight}
        strokeWidth={0.3}
      />
      <Path d="M-1.4 2-.4-42h.8L1.4 2z" fill={MATERIALS.wood} />
      <Path d={BRANCHES_PATH} fill="none" stroke={MATERIALS.wood} strokeWidth={0.7} />
      <Path
        d={SHRUB_CHERRIES_PATH}
        fill={MATERIALS.cherryLight}
        stroke={MATERIALS.cherry}
        strokeWidth={0.3}
      />
    </G>
  );
}
