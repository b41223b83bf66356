import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Magnifier } from '../../parts/Magnifier';
import { mapRange } from '../../svg/interpolation';
import { createCirclesPath, createLinePath, createScatter } from '../../svg/paths';
import { getPolarPoint } from '../../svg/polar';
import { Shaded } from '../../svg/Shaded';

const RADIUS = 60;
const GRID_SIZE = 15;
const PITCH = 10;
const PARTICLE_COLORS = [MATERIALS.grounds, MATERIALS.coffee, '#84502a'];
const CORNER_COUNT = 8;
const FINES_PATH = createCirclesPath(
  createScatter(260, 5).map(({ x, y, size }) => ({
    x: (x - 0.5) * 2 * RADIUS,
    y: (y - 0.5) * 2 * RADIUS,
    radius: 0.5 + size * 1.1,
  }))
);

const PARTICLE_OUTLINES = createScatter(GRID_SIZE ** 2, 3).map((jitter, index) => {
  const row = Math.floor(index / GRID_SIZE) - (GRID_SIZE - 1) / 2;
  const column = (index % GRID_SIZE) - (GRID_SIZE - 1) / 2;
  const centerX = (column + (row % 2) / 2) * PITCH + (jitter.x - 0.5) * 3.5;
  const centerY = row * PITCH * 0.88 + (jitter.y - 0.5) * 3.5;
  const corners = createScatter(CORNER_COUNT, index).map((corner, cornerIndex) => {
    const degrees = ((cornerIndex + corner.x * 0.8) * 360) / CORNER_COUNT;
    const { x, y } = getPolarPoint(2.2 + jitter.size * 1.3 + corner.size * 1.9, degrees);
    return [centerX + x, centerY + y];
  });
  return {
    d: `${createLinePath(corners)}z`,
    colorIndex: Math.floor(jitter.size * PARTICLE_COLORS.length),
  };
});

// The paths are built once. A drag changes only their scale and stroke width.
const PARTICLE_LAYERS = PARTICLE_COLORS.map((color, colorIndex) => ({
  color,
  d: PARTICLE_OUTLINES.filter((outline) => outline.colorIndex === colorIndex)
    .map((outline) => outline.d)
    .join(''),
}));

/** Magnified grounds with water between them. `coarseness` runs from 0 to 1. */
export function ParticleLens({ x, y, target, coarseness }) {
  const particleScale = mapRange(coarseness, [0, 1], [1, 3.2]);
  const strokeWidth = mapRange(coarseness, [0, 1], [3.2, 0.8]);
  return (
    <Magnifier x={x} y={y} radius={RADIUS} target={target}>
      <Shaded
        as={Circle}
        r={RADIUS}
        colors={[MATERIALS.water, MATERIALS.water, MATERIALS.cremaLight]}
      />
      <Path d={FINES_PATH} fill={MATERIALS.coffee} />
      <G transform={`scale(${particleScale})`} strokeWidth={strokeWidth} strokeLinejoin="round">
        {PARTICLE_LAYERS.map(({ color, d }) => (
          <Path key={color} d={d} fill={color} stroke={color} />
        ))}
      </G>
    </Magnifier>
  );
}
