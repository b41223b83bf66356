/*
 * Displacement fields for the surface of a drink. The surface is the unit disk, seen from above;
 * the jug is at negative y and pours toward positive y. The model is illustrative.
 */

const CUT_FALLOFF_LENGTH = 0.16;
// The integral of the Gaussian falloff along the cut. Dividing by it makes `depth` a distance.
const CUT_FALLOFF_INTEGRAL = CUT_FALLOFF_LENGTH * Math.sqrt(Math.PI);

/** Returns the factor, 1 at the center and 0 at the wall, by which the cup damps a flow. */
export function getWallDamping(x, y) {
  const damping = 1 - x * x - y * y;
  return damping > 0 ? damping : 0;
}

/** Moves `point` radially away from `origin` to make room for a disk of `radius`. */
export function spreadPoint(point, { origin, radius }) {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  const distanceSquared = dx * dx + dy * dy + Number.EPSILON;
  const scale = Math.sqrt(
    1 + (radius * radius * getWallDamping(point.x, point.y)) / distanceSquared
  );
  return { x: origin.x + dx * scale, y: origin.y + dy * scale };
}

// The curl of the stream function `distance * dx * falloff * damping`: a forward jet between two
// counter-rotating eddies. A curl has no divergence, so the foam keeps its area.
function getJetDisplacement(x, y, { origin, distance, reach }) {
  const dx = x - origin.x;
  const dy = y - origin.y;
  const reachSquared = reach * reach;
  const falloff = reachSquared / (reachSquared + dx * dx + dy * dy);
  const damping = getWallDamping(x, y);
  const slope = (-2 * falloff * falloff * damping) / reachSquared;
  const gradientX = slope * dx - 2 * x * falloff;
  const gradientY = slope * dy - 2 * y * falloff;
  return { x: -distance * dx * gradientY, y: distance * (falloff * damping + dx * gradientX) };
}

/** Carries a point along the current of a low pour, integrated with the midpoint method. */
export function pushPoint({ x, y }, jet) {
  const estimate = getJetDisplacement(x, y, jet);
  const displacement = getJetDisplacement(x + estimate.x / 2, y + estimate.y / 2, jet);
  return { x: x + displacement.x, y: y + displacement.y };
}

/** Drags `point` behind a thin stream that moves by the vector `travel` through `origin`. */
export function dragPoint(point, { origin, travel, depth, reach }) {
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  const travelLength = Math.sqrt(travel.x * travel.x + travel.y * travel.y);
  const parallelDistance = (dx * travel.x + dy * travel.y) / travelLength;
  const normalDistance = Math.abs(dx * travel.y - dy * travel.x) / travelLength;
  const parallelFalloff = Math.exp(-((parallelDistance / CUT_FALLOFF_LENGTH) ** 2));
  const normalFalloff = (reach / (reach + normalDistance)) ** 2;
  const scale = (depth * parallelFalloff * normalFalloff) / CUT_FALLOFF_INTEGRAL;
  return { x: point.x + travel.x * scale, y: point.y + travel.y * scale };
}

/** Rotates `point` about the cup's center, by `angle` radians there and by 0 at the wall. */
export function swirlPoint(point, angle) {
  const cosine = Math.cos(angle * getWallDamping(point.x, point.y));
  const sine = Math.sin(angle * getWallDamping(point.x, point.y));
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}
