import { Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { createCirclesPath, createScatter } from '../svg/paths';

const WIDTH = 92;
const SIZES = createScatter(70, 8).map(({ size }) => 0.55 + 0.45 * size);
// The increments of the R2 low-discrepancy sequence, which keeps any prefix of points well spaced.
const STEP = { x: 0.7548776662, y: 0.569840291 };

/** As many bubbles of up to `radius` as fit in a band of a vessel centered on x = 0. */
export function Bubbles({ top, height, radius }) {
  const circles = [];
  SIZES.forEach((size, index) => {
    const circle = {
      x: (((index * STEP.x) % 1) - 0.5) * WIDTH,
      y: top + ((index * STEP.y) % 1) * height,
      radius: radius * size,
    };
    const isOverlapping = circles.some(
      (other) => Math.hypot(other.x - circle.x, other.y - circle.y) < other.radius + circle.radius
    );
    if (!isOverlapping) circles.push(circle);
  });
  return (
    <Path
      d={createCirclesPath(circles)}
      fill={MATERIALS.milk}
      stroke={MATERIALS.woodLight}
      strokeWidth={0.7}
    />
  );
}
