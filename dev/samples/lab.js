export function createLabSamples() {
  return {};
}
