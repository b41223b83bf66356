import { HEART_MOVES, ROSETTA_MOVES, SWAN_MOVES, TULIP_MOVES } from './pourMoves';
import { simulatePour } from './simulatePour';
import { getVariedLayers } from './variedPour';

const PATTERNS = [
  { name: 'heart', moves: HEART_MOVES, layerCount: 1 },
  { name: 'tulip', moves: TULIP_MOVES, layerCount: 4 },
  { name: 'rosetta', moves: ROSETTA_MOVES, layerCount: 16 },
  { name: 'swan', moves: SWAN_MOVES, layerCount: 15 },
];

const getMaxY = (outline) => Math.max(...outline.map(({ y }) => y));

describe.each(PATTERNS)('$name', ({ moves, layerCount }) => {
  const frames = simulatePour(moves);

  test('shows no foam while the base is mixed', () => {
    expect(frames.findLast(({ move }) => move.type === 'mix').layers).toEqual([]);
  });

  test('ends with one outline for each poured layer', () => {
    expect(frames.at(-1).layers).toHaveLength(layerCount);
  });

  test('keeps the foam inside the cup in every frame', () => {
    const points = frames.flatMap(({ layers, line }) => [...layers.flat(), ...(line ?? [])]);

    expect(points.filter(({ x, y }) => !(Math.hypot(x, y) < 1))).toEqual([]);
  });

  test('needs fewer than 1,000 points', () => {
    expect(frames.at(-1).layers.flat().length).toBeLessThan(1000);
  });
});

test('stacks each tulip layer nearer to the jug than the previous one', () => {
  const [first, second, third, fourth] = simulatePour(TULIP_MOVES).at(-1).layers.map(getMaxY);

  expect(first).toBeGreaterThan(second);
  expect(second).toBeGreaterThan(third);
  expect(third).toBeGreaterThan(fourth);
});

test('draws the neck of the swan only after the wing is cut', () => {
  expect(simulatePour(SWAN_MOVES).find(({ line }) => line).move.phase).toBe('neck');
});

test('pulls the point of a heart forward with the cut', () => {
  const [uncutOutline] = getVariedLayers(HEART_MOVES, { cutScale: 0 });
  const [cutOutline] = getVariedLayers(HEART_MOVES, {});

  expect(getMaxY(cutOutline) - getMaxY(uncutOutline)).toBeGreaterThan(0.1);
});
