const RAY_COUNT = 14;
const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});
const NEIGHBOR_COUNT = 8;

/** Returns the offsets to the nearest NEIGHBOR_COUNT of `centers` within `maxDistance`. */
function findNeighborOffsets(center, centers, maxDistance) {
  const offsets = [];
  for (const other of centers) {
    const x = other.x - center.x;
    const y = other.y - center.y;
    const distance = Math.sqrt(x * x + y * y);
    if (other !== center && distance < maxDistance) offsets.push({ x, y, distance });
  }
  return offsets.sort((first, second) => first.distance - second.distance).slice(0, NEIGHBOR_COUNT);
}

/**
 * Returns an outline for the bubble at each of `centers`. A bubble is a circle of `maxRadius`,
 * flattened wherever it would come within `wallThickness` of a neighbor.
 */
export function createFoamCells(centers, { maxRadius, wallThickness }) {
  return centers.map((center) => {
    const offsets = findNeighborOffsets(center, centers, 2 * maxRadius + wallThickness);
    return RAYS.map((ray) => {
      let radius = maxRadius;
      for (const { x, y, distance } of offsets) {
        const cosine = (ray.x * x + ray.y * y) / distance;
        if (cosine > 0) radius = Math.min(radius, (distance - wallThickness) / 2 / cosine);
      }
      return { x: center.x + ray.x * radius, y: center.y + ray.y * radius };
    });
  });
}
