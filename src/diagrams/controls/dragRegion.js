import { clamp } from '../../domain/numbers/clamp';

// A region is a rectangle, `{ left, top, right, bottom }`, or a line segment, `{ from, to }`.

const SWIPE_FRACTION = 0.125;

/** Returns how far along `region` the point is, from 0 to 1: horizontally for a rectangle. */
export function getRegionFraction(region, x, y) {
  'worklet';
  if (!region.from) return clamp((x - region.left) / (region.right - region.left), 0, 1);
  const deltaX = region.to.x - region.from.x;
  const deltaY = region.to.y - region.from.y;
  const projection = (x - region.from.x) * deltaX + (y - region.from.y) * deltaY;
  return clamp(projection / (deltaX ** 2 + deltaY ** 2), 0, 1);
}

/** Returns `{ x, y, fraction }` for the point of `region` that is nearest to (`x`, `y`). */
export function constrainToRegion(region, x, y) {
  'worklet';
  const fraction = getRegionFraction(region, x, y);
  if (!region.from) {
    return {
      x: clamp(x, region.left, region.right),
      y: clamp(y, region.top, region.bottom),
      fraction,
    };
  }
  const { from, to } = region;
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    fraction,
  };
}

/** Returns the `[deltaX, deltaY]` of each screen reader action in `region`. */
export function getSwipeOffsets(region) {
  if (region.from) {
    const deltaX = (region.to.x - region.from.x) * SWIPE_FRACTION;
    const deltaY = (region.to.y - region.from.y) * SWIPE_FRACTION;
    return { increment: [deltaX, deltaY], decrement: [-deltaX, -deltaY] };
  }
  const deltaX = (region.right - region.left) * SWIPE_FRACTION;
  const deltaY = (region.bottom - region.top) * SWIPE_FRACTION;
  return {
    increment: [deltaX, 0],
    decrement: [-deltaX, 0],
    moveUp: [0, -deltaY],
    moveDown: [0, deltaY],
  };
}
