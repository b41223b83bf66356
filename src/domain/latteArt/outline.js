/* An outline is a closed array of `{ x, y }` points around one area of foam. */

const CIRCLE_POINT_COUNT = 20;
const RIBBON_SEGMENT_COUNT = 28;
const RIBBON_PEAK_FRACTION = 0.15;
const MIN_SEGMENT_LENGTH = 0.018;
const MAX_SEGMENT_LENGTH = 0.08;

function getDistance(start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  return Math.sqrt(dx * dx + dy * dy);
}

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Evaluates the Bézier curve with `controlPoints` at `fraction`, by De Casteljau's algorithm. */
export function getCurvePoint(controlPoints, fraction) {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(controlPoints[index], point, fraction));
  return getCurvePoint(reducedPoints, fraction);
}

export function createCircleOutline(center, radius) {
  return Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return { x: center.x + radius * Math.sin(angle), y: center.y + radius * Math.cos(angle) };
  });
}

/** Returns the outline of a line that swells and tapers along `path`, drawn as far as `endFraction`. */
export function createRibbonOutline({ path, maxRadius, endRadius }, endFraction) {
  const leftEdge = [];
  const rightEdge = [];
  for (let index = 0; index <= RIBBON_SEGMENT_COUNT; index += 1) {
    const fraction = (endFraction * index) / RIBBON_SEGMENT_COUNT;
    const point = getCurvePoint(path, fraction);
    const nextPoint = getCurvePoint(path, fraction + 0.001);
    const peakRatio = fraction / RIBBON_PEAK_FRACTION;
    const radius = endRadius + (maxRadius - endRadius) * peakRatio * Math.exp(1 - peakRatio);
    const scale = radius / getDistance(point, nextPoint);
    const normal = { x: (point.y - nextPoint.y) * scale, y: (nextPoint.x - point.x) * scale };
    leftEdge.push({ x: point.x + normal.x, y: point.y + normal.y });
    rightEdge.unshift({ x: point.x - normal.x, y: point.y - normal.y });
  }
  return [...leftEdge, ...rightEdge];
}

/** Subdivides stretched segments and drops crowded points, which bounds the point count. */
export function resampleOutline(outline) {
  const pointCount = outline.length;
  const resampled = [];
  for (let index = 0; index < pointCount; index += 1) {
    const point = outline[index];
    const next = outline[(index + 1) % pointCount];
    const segmentLength = getDistance(point, next);
    const isCrowded =
      index > 0 &&
      segmentLength < 2 * MIN_SEGMENT_LENGTH &&
      getDistance(resampled[resampled.length - 1], point) < MIN_SEGMENT_LENGTH;
    if (!isCrowded) resampled.push(point);
    if (segmentLength > MAX_SEGMENT_LENGTH) {
      // Four-point subdivision keeps the curvature that a linear midpoint would flatten.
      const previous = outline[(index + pointCount - 1) % pointCount];
      const afterNext = outline[(index + 2) % pointCount];
      resampled.push({
        x: (9 * (point.x + next.x) - previous.x - afterNext.x) / 16,
        y: (9 * (point.y + next.y) - previous.y - afterNext.y) / 16,
      });
    }
  }
  return resampled;
}
