/**
 * `id` is the field of a water test. `passRange` combines the association's 2009 standard and 2018
 * handbook. `inputRange` is what a form accepts, and `chartRange` is what a range bar draws.
 */
export const WATER_PARAMETERS = [
  {
    id: 'hardnessPpm',
    label: 'Hardness',
    unit: 'ppm',
    definition: 'Calcium and magnesium, as CaCO₃',
    passRange: { min: 50, max: 175 },
    inputRange: { min: 0, max: 1000 },
    chartRange: { min: 0, max: 300 },
    step: 5,
    effects: {
      low: 'Coffee can taste thin and hollow, and very soft water can corrode a boiler.',
      high: 'Coffee can taste heavy and chalky, and scale builds up in boilers and kettles.',
    },
  },
  {
    id: 'alkalinityPpm',
    label: 'Alkalinity',
    unit: 'ppm',
    definition: 'The buffer against acids, as CaCO₃',
    target: 40,
    // The published range is 40–75. It starts at 35 here so that "about 40" admits 38.
    passRange: { min: 35, max: 75 },
    inputRange: { min: 0, max: 1000 },
    chartRange: { min: 0, max: 150 },
    step: 5,
    effects: {
      low: 'Coffee tastes sharp and sour, and unbuffered water can corrode metal parts.',
      high: 'Acidity is muted, so coffee tastes flat, and scale forms faster in the machine.',
    },
  },
  {
    id: 'ph',
    label: 'pH',
    unit: '',
    definition: 'How acidic or basic the water is',
    target: 7,
    passRange: { min: 6.5, max: 7.5 },
    inputRange: { min: 0, max: 14 },
    chartRange: { min: 5, max: 9 },
    step: 0.1,
    effects: {
      low: 'Coffee can taste sour or metallic, and acidic water corrodes boilers and pipes.',
      high: 'Coffee can taste dull, and scale forms more readily on heating elements.',
    },
  },
  {
    id: 'tdsPpm',
    label: 'TDS',
    unit: 'ppm',
    definition: 'Everything dissolved in the water',
    target: 150,
    passRange: { min: 75, max: 250 },
    inputRange: { min: 0, max: 2000 },
    chartRange: { min: 0, max: 400 },
    step: 5,
    effects: {
      low: 'Coffee can taste empty, and a machine’s level probe may not sense the water.',
      high: 'Coffee can taste muddy or salty, and minerals build up inside the machine.',
    },
  },
];

/** Returns an object that maps each parameter's `id` to `getValue(parameter)`. */
export function mapWaterParameters(getValue) {
  return Object.fromEntries(
    WATER_PARAMETERS.map((parameter) => [parameter.id, getValue(parameter)])
  );
}
