import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { createCirclesPath, createScatter } from '../svg/paths';

const GRAINS = createScatter(240, 7);
const AREA_PER_GRAIN = 22;
const SURFACE_GRAIN_PITCH = 4;

/** A rectangle of ground coffee with a rough surface. Draw it inside the Clip of its vessel. */
export function GroundsLayer({ x, y, width, height }) {
  if (height <= 0) return null;

  const surfaceGrains = GRAINS.slice(0, Math.ceil(width / SURFACE_GRAIN_PITCH)).flatMap(
    (grain, index) =>
      [y, y + height].map((edgeY) => ({
        x: x + (index + grain.x) * SURFACE_GRAIN_PITCH,
        y: edgeY,
        radius: Math.min(1 + grain.size * 1.4, height),
      }))
  );
  const innerGrains = GRAINS.slice(0, Math.round((width * height) / AREA_PER_GRAIN)).map(
    (grain) => ({
      x: x + grain.x * width,
      y: y + grain.y * height,
      radius: 0.6 + grain.size * 0.9,
    })
  );

  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} fill={MATERIALS.grounds} />
      <Path d={createCirclesPath(surfaceGrains)} fill={MATERIALS.grounds} />
      <Path d={createCirclesPath(innerGrains)} fill={MATERIALS.coffeeLight} opacity={0.75} />
    </G>
  );
}
