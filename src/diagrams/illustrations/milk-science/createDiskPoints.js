import { createScatter } from '../../svg/paths';
import { getSpiralPoint } from '../../svg/spiral';

/**
 * Returns `count` points spread evenly over a disk of `radius`, each moved by up to `jitter`.
 * They are in random order, so any prefix is a sample of the whole disk.
 */
export function createDiskPoints({ count, radius, jitter, seed }) {
  return createScatter(count, seed)
    .map(({ x, y, size }, index) => {
      const point = getSpiralPoint(index + 0.5, radius / Math.sqrt(count));
      return {
        x: point.x + (2 * x - 1) * jitter,
        y: point.y + (2 * y - 1) * jitter,
        order: size,
        size: x,
      };
    })
    .sort((first, second) => first.order - second.order);
}
