import { createScatter } from '../../svg/paths';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/**
 * Returns `count` points spread evenly over a disk of `radius`, each moved by up to `jitter`.
 * They are in random order, so any prefix is a sample of the whole disk.
 */
export function createDiskPoints({ count, radius, jitter, seed }) {
  return createScatter(count, seed)
    .map(({ x, y, size }, index) => {
      const distance = radius * Math.sqrt((index + 0.5) / count);
      return {
        x: distance * Math.cos(index * GOLDEN_ANGLE) + (2 * x - 1) * jitter,
        y: distance * Math.sin(index * GOLDEN_ANGLE) + (2 * y - 1) * jitter,
        order: size,
        size: x,
      };
    })
    .sort((first, second) => first.order - second.order);
}
