import { scoreOverlap } from './overlap';

const weightByTerm = new Map([
  ['tamp', 6],
  ['coffe', 2],
]);

test('divides the matched weight by the weight of the whole question', () => {
  expect(scoreOverlap({ weightByTerm, penaltyWeight: 0 }, ['tamp', 'level'])).toBe(0.75);
});

test('counts the penalty as weight that no passage matches', () => {
  expect(scoreOverlap({ weightByTerm, penaltyWeight: 32 }, ['tamp', 'coffe'])).toBe(0.2);
});
