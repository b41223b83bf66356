import { CUPPING_ATTRIBUTES, SCORE_RANGE, snapScore } from '../../domain/cupping/cuppingScore';

// A radar layout is `{ centerX, centerY, radius }`. Axes follow CUPPING_ATTRIBUTES from the top.

/** One point below the lowest score, so that seven lowest scores still draw a shape. */
const CENTER_SCORE = SCORE_RANGE.min - 1;
const SCORE_SPAN = SCORE_RANGE.max - CENTER_SCORE;

/** Returns the unit vector of an axis. */
export function getAxisDirection(axisIndex) {
  const angle = (2 * Math.PI * axisIndex) / CUPPING_ATTRIBUTES.length;
  return { x: Math.sin(angle), y: -Math.cos(angle) };
}

export function getRadarPoint({ centerX, centerY, radius }, axisIndex, score) {
  const direction = getAxisDirection(axisIndex);
  const distance = (radius * (score - CENTER_SCORE)) / SCORE_SPAN;
  return { x: centerX + direction.x * distance, y: centerY + direction.y * distance };
}

/** Projects `point` onto an axis and returns the nearest valid score. */
export function getRadarScore({ centerX, centerY, radius }, axisIndex, point) {
  const direction = getAxisDirection(axisIndex);
  const distance = (point.x - centerX) * direction.x + (point.y - centerY) * direction.y;
  return snapScore(CENTER_SCORE + (distance / radius) * SCORE_SPAN);
}
