import { createListRows } from './listRows';

const REVIEWS = [
  { id: 'b', createdAt: '2027-01-10T12:00:00Z' },
  { id: 'c', createdAt: '2026-01-15T12:00:00Z' },
  { id: 'a', createdAt: '2027-01-20T12:00:00Z' },
];

test('sorts reviews newest first', () => {
  expect(createListRows(REVIEWS).map(({ review }) => review.id)).toEqual(['a', 'b', 'c']);
});

test('labels only the first row of each month', () => {
  const monthLabels = createListRows(REVIEWS).map(({ monthLabel }) => monthLabel);

  expect(monthLabels).toEqual(['January 2027', null, 'January 2026']);
});
