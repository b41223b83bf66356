const GOLDEN_ANGLE_RADIANS = 2.39996;

/** Returns point `index` of a spiral that fills a disk evenly, out to `pitch` × √`index`. */
export function getSpiralPoint(index, pitch) {
  const distance = pitch * Math.sqrt(index);
  const angle = index * GOLDEN_ANGLE_RADIANS;
  return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
}
