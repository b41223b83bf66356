import { createFoamCells } from './foamCells';

const OPTIONS = { maxRadius: 10, wallThickness: 2 };

test('keeps a bubble with no near neighbor round', () => {
  const [cell] = createFoamCells(
    [
      { x: 0, y: 0 },
      { x: 50, y: 0 },
    ],
    OPTIONS
  );

  expect(new Set(cell.map(({ x, y }) => Math.hypot(x, y).toFixed(3)))).toEqual(new Set(['10.000']));
});

test('leaves wallThickness between two bubbles that press together', () => {
  const [left, right] = createFoamCells(
    [
      { x: 0, y: 0 },
      { x: 12, y: 0 },
    ],
    OPTIONS
  );

  expect(Math.max(...left.map(({ x }) => x))).toBeCloseTo(5);
  expect(Math.min(...right.map(({ x }) => x))).toBeCloseTo(7);
});
