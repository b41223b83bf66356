export function createBrewingSamples() {
  return {};
}
