import { clamp } from '../numbers/clamp';
import { formatDecimal } from '../numbers/decimal';

/** The scored attributes, in the order of the form and clockwise on the radar chart. */
export const CUPPING_ATTRIBUTES = [
  { id: 'fragrance', label: 'Fragrance', definition: 'Dry grounds and wet crust' },
  { id: 'flavor', label: 'Flavor', definition: 'Taste and aroma together' },
  { id: 'aftertaste', label: 'Aftertaste', definition: 'What stays once it is gone' },
  { id: 'acidity', label: 'Acidity', definition: 'How bright and pleasant' },
  { id: 'body', label: 'Body', definition: 'Weight and texture in the mouth' },
  { id: 'balance', label: 'Balance', definition: 'How well the parts fit together' },
  { id: 'overall', label: 'Overall', definition: 'Your own verdict on the cup' },
];

export const SCORE_RANGE = { min: 6, max: 10, step: 0.25 };

const DEFAULT_SCORE = 7.5;

/** Uniformity, clean cup and sweetness, fixed at 10 points each. */
const FIXED_POINTS = 30;

const GRADES = [
  { minTotal: 90, label: 'Outstanding' },
  { minTotal: 85, label: 'Excellent' },
  { minTotal: 80, label: 'Very good' },
  { minTotal: 0, label: 'Below specialty' },
];

/** Returns a scores object with every attribute set to `score`. */
export function createScores(score = DEFAULT_SCORE) {
  return Object.fromEntries(CUPPING_ATTRIBUTES.map(({ id }) => [id, score]));
}

/** Returns the valid score nearest to `value`. */
export function snapScore(value) {
  const { min, max, step } = SCORE_RANGE;
  return clamp(Math.round(value / step) * step, min, max);
}

export function calculateCuppingTotal(scores) {
  // Multiples of 0.25 are exact in binary, so the sum needs no decimal arithmetic.
  return CUPPING_ATTRIBUTES.reduce((total, { id }) => total + scores[id], FIXED_POINTS);
}

export function formatCuppingTotal(total) {
  return formatDecimal(total, 2);
}

export function getCuppingGrade(total) {
  return GRADES.find(({ minTotal }) => total >= minTotal).label;
}
