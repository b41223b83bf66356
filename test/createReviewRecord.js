/** Returns a valid review record with `overrides` applied. */
export function createReviewRecord(overrides) {
  return {
    id: 'review-1',
    cafe: 'Corner Bar',
    coffee: 'Flat white',
    stars: 4,
    notes: 'Sweet and glossy.',
    photoPaths: [],
    cuppingSessionId: null,
    createdAt: '2027-02-15T12:00:00.000Z',
    updatedAt: '2027-02-15T12:00:00.000Z',
    ...overrides,
  };
}
