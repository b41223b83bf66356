import { createReviewRecord } from '../../../test/createReviewRecord';
import { createShareText } from './shareText';

test('includes the coffee, rating, cupping total and notes', () => {
  expect(createShareText(createReviewRecord(), { total: 86.25 })).toBe(
    'Flat white at Corner Bar\n★★★★☆ 4 of 5 stars\nCupped at 86.25 points\n\nSweet and glossy.'
  );
});

test('omits the optional parts', () => {
  const review = createReviewRecord({ coffee: '', notes: '', stars: 1 });

  expect(createShareText(review)).toBe('Corner Bar\n★☆☆☆☆ 1 of 5 stars');
});
