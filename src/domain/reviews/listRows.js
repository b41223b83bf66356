import { formatMonth } from '../dates/formatDate';

/** Returns `[{ review, monthLabel }]`, newest first. Only a month's first row has a `monthLabel`. */
export function createListRows(reviews) {
  const entries = reviews
    .map((review) => ({ review, createdAtMs: Date.parse(review.createdAt) }))
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
  const monthLabels = entries.map(({ createdAtMs }) => formatMonth(createdAtMs));

  return entries.map(({ review }, index) => ({
    review,
    monthLabel: monthLabels[index] === monthLabels[index - 1] ? null : monthLabels[index],
  }));
}
