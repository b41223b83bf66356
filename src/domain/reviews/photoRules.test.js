import fc from 'fast-check';

import { getStoredPhotoSize, PHOTO_FILE_NAME_PATTERN } from './photoRules';

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [800, 600, 800, 600],
  [16000, 4, 1600, 1],
])('stores %i × %i at %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(getStoredPhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test('limits the long edge to 1600 px and never enlarges it', () => {
  const edge = fc.integer({ min: 1, max: 20000 });

  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const size = getStoredPhotoSize({ width, height });

      expect(Math.max(size.width, size.height)).toBe(Math.min(1600, Math.max(width, height)));
    })
  );
});

test.each(['../a.jpg', 'photos/a.jpg', 'file:///a.jpg', '..', ''])(
  'rejects the photo file name %j',
  (fileName) => {
    expect(fileName).not.toMatch(PHOTO_FILE_NAME_PATTERN);
  }
);
