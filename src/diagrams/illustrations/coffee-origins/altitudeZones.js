export const MAX_ALTITUDE_M = 2600;

// `start` is in meters. The temperatures follow getMeanTemperatureC.
export const ALTITUDE_ZONES = [
  {
    start: 0,
    title: 'Robusta country',
    text: 'Too hot for good arabica. Robusta thrives here, ripening into a heavy, bitter cup with little acidity.',
  },
  {
    start: 850,
    title: 'Warm for arabica',
    text: 'Cherries ripen quickly, so the seed is softer and the cup is mild and nutty. Shade trees help.',
  },
  {
    start: 1350,
    title: 'Ideal for arabica',
    text: 'Cool air slows ripening. The seed grows dense, and the cup gains acidity and aroma.',
  },
  {
    start: 1900,
    title: 'The highest farms',
    text: 'Ripening is slowest and yields are small, but the cup can be intensely bright and floral.',
  },
  {
    start: 2250,
    title: 'Too cold',
    text: 'Trees grow slowly and set little fruit, and a cold night can damage them. Few farms go higher.',
  },
];

const SEA_LEVEL_TEMPERATURE_C = 29;
const LAPSE_RATE_C_PER_M = 0.006;

/** Returns an illustrative yearly mean temperature at `altitudeM`, near the equator. */
export function getMeanTemperatureC(altitudeM) {
  return Math.round(SEA_LEVEL_TEMPERATURE_C - altitudeM * LAPSE_RATE_C_PER_M);
}
