export const STAR_VALUES = [1, 2, 3, 4, 5];

const VERDICTS = ['Not for me', 'Just OK', 'Good', 'Great', 'Worth the trip'];

export function getVerdict(stars) {
  return VERDICTS[stars - 1];
}

export function describeRating(stars) {
  return `${stars} of ${STAR_VALUES.length} stars`;
}
