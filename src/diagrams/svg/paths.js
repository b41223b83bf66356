import { createSeededRandom } from '../../domain/random/seededRandom';

const round = (value) => Math.round(value * 100) / 100;

/** Returns the path through `points` (`[[x, y]]`). */
export function createLinePath(points) {
  return `M${points.map(([x, y]) => `${round(x)} ${round(y)}`).join('L')}`;
}

/** Returns one path for many `circles` (`[{ x, y, radius }]`), which is one node instead of many. */
export function createCirclesPath(circles) {
  return circles
    .map(({ x, y, radius }) => {
      const arc = `a${round(radius)} ${round(radius)} 0 1 0`;
      return `M${round(x - radius)} ${round(y)}${arc} ${round(radius * 2)} 0${arc} ${round(-radius * 2)} 0z`;
    })
    .join('');
}

/** Returns the path of a rectangle with rounded corners, for a Clip. */
export function createRoundedRectPath({ x = 0, y = 0, width, height, radius = 14 }) {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

/** Returns `count` repeatable `{ x, y, size }` values from 0 to 1, for grounds and bubbles. */
export function createScatter(count, seed) {
  const getRandomNumber = createSeededRandom(seed);
  return Array.from({ length: count }, () => ({
    x: getRandomNumber(),
    y: getRandomNumber(),
    size: getRandomNumber(),
  }));
}

/** Returns a closed curve that rounds every corner of the polygon `points` (`[{ x, y }]`). */
export function createRoundedLoopPath(points, scale = 1) {
  const format = (x, y) => `${round(x * scale)} ${round(y * scale)}`;
  const formatMidpoint = (start, end) => format((start.x + end.x) / 2, (start.y + end.y) / 2);
  const curves = points.map((point, index) => {
    const next = points[(index + 1) % points.length];
    return `Q${format(point.x, point.y)} ${formatMidpoint(point, next)}`;
  });
  return `M${formatMidpoint(points[points.length - 1], points[0])}${curves.join('')}z`;
}
