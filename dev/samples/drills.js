export function createDrillSamples() {
  return {};
}
