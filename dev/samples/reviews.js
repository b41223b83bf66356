export function createReviewSamples() {
  return {};
}
