const UINT32_RANGE = 2 ** 32;

/** Returns a deterministic replacement for `Math.random` (the Mulberry32 generator). */
export function createSeededRandom(seed) {
  let state = seed >>> 0;
  return function getRandomNumber() {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };
}
