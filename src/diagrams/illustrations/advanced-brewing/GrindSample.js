import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Magnifier } from '../../parts/Magnifier';
import { createCirclesPath, createLinePath, createScatter } from '../../svg/paths';
import { getSpiralPoint } from '../../svg/spiral';
import { calculateFinesShare } from './grindModel';

const RADIUS = 54;
const UNITS_PER_UM = 0.009;
const MIN_PARTICLE_RADIUS = 0.7;
const CORNER_COUNT = 6;
const MAX_PARTICLE_COUNT = 220;
const DOTS_PER_FINES_SHARE = 1150;
const PARTICLES = createScatter(MAX_PARTICLE_COUNT, 21);
const FINES = createScatter(420, 5).map(({ x, y }) => ({
  x: (x * 2 - 1) * RADIUS,
  y: (y * 2 - 1) * RADIUS,
  radius: 0.6,
}));

/** Returns the corners of each particle. They lie on a spiral that spreads as `peakUm` grows. */
function createParticles(peakUm) {
  const meanRadius = MIN_PARTICLE_RADIUS + peakUm * UNITS_PER_UM;
  const pitch = Math.max(meanRadius * 1.32, RADIUS / Math.sqrt(MAX_PARTICLE_COUNT));
  const count = Math.ceil(((RADIUS + meanRadius) / pitch) ** 2);
  return PARTICLES.slice(0, count).map((particle, index) => {
    const center = getSpiralPoint(index, pitch);
    const radius = meanRadius * (0.6 + particle.size ** 2 * 0.95);
    return Array.from({ length: CORNER_COUNT }, (_, cornerIndex) => {
      const angle = ((cornerIndex + particle.y) * 2 * Math.PI) / CORNER_COUNT;
      const cornerRadius =
        radius * (0.7 + 0.5 * PARTICLES[(index + cornerIndex * 7) % MAX_PARTICLE_COUNT].y);
      return [center.x + cornerRadius * Math.cos(angle), center.y + cornerRadius * Math.sin(angle)];
    });
  });
}

/** Grounds whose main peak is `peakUm`, under a magnifying glass centered on (`x`, `y`). */
export function GrindSample({ x, y, peakUm }) {
  const particles = createParticles(peakUm);
  const fines = FINES.slice(0, Math.round(calculateFinesShare(peakUm) * DOTS_PER_FINES_SHARE));
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M44 36 72 58" stroke={MATERIALS.wood} strokeWidth={10} strokeLinecap="round" />
      <Magnifier x={0} y={0} radius={RADIUS} backgroundColor={MATERIALS.foam}>
        <Path d={createCirclesPath(fines)} fill={MATERIALS.cremaDark} />
        <Path d={particles.map(createLinePath).join('')} fill={MATERIALS.grounds} />
        <Path
          d={particles.map((corners) => createLinePath(corners.slice(2))).join('')}
          fill={MATERIALS.coffeeLight}
          opacity={0.6}
        />
      </Magnifier>
    </G>
  );
}
