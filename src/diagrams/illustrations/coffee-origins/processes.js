import { MATERIALS } from '../../../constants/materials';
import { mapRange } from '../../svg/interpolation';

// A step's `changes` are the seed's state when the step ends. Amounts are from 0 to 1.
const FRESH_SEED = { fruit: 1, mucilage: 1, parchment: 1, dryness: 0 };

const PICK = {
  id: 'pick',
  title: 'Pick',
  changes: {},
  text: 'Every process starts with a ripe cherry: skin and pulp outside, then sticky mucilage, parchment and seed.',
};
const PULP = {
  id: 'pulp',
  title: 'Pulp',
  changes: { fruit: 0 },
  text: 'A pulper squeezes the seed out of its skin and pulp. The golden mucilage still clings to it.',
};
const FERMENT = {
  id: 'ferment',
  title: 'Wash',
  changes: { mucilage: 0 },
  text: 'The seeds ferment for 12 to 36 hours, which loosens the mucilage. Water then rinses it away.',
};

function createFinalSteps({ dryingText, hullingText }) {
  return [
    { id: 'dry', title: 'Dry', changes: { dryness: 1 }, text: dryingText },
    {
      id: 'hull',
      title: 'Hull',
      changes: { fruit: 0, mucilage: 0, parchment: 0 },
      text: hullingText,
    },
  ];
}

function createProcess({ value, label, cropColors, wetSteps, ...texts }) {
  const steps = [PICK, ...wetSteps, ...createFinalSteps(texts)];
  const stages = steps.map((step, index) => ({ ...step, start: index / steps.length }));
  return { value, label, cropColors, stages };
}

// `cropColors` are the colors of the coffee on the drying bed, fresh and then dry.
export const PROCESSES = [
  createProcess({
    value: 'washed',
    label: 'Washed',
    wetSteps: [PULP, FERMENT],
    cropColors: ['#e2cd94', '#f8efd0'],
    dryingText: 'The seed dries in clean parchment for one to two weeks, with no fruit on it.',
    hullingText:
      'A mill strips off the parchment. Washed coffee tastes clean and bright, with a lighter body.',
  }),
  createProcess({
    value: 'honey',
    label: 'Honey',
    wetSteps: [PULP],
    cropColors: [MATERIALS.honey, '#b8682a'],
    dryingText:
      'The wash is skipped, so the sugary mucilage dries onto the parchment and darkens to amber.',
    hullingText:
      'The stained parchment comes off. Honey coffee has a rounded sweetness and gentle acidity.',
  }),
  createProcess({
    value: 'natural',
    label: 'Natural',
    wetSteps: [],
    cropColors: [MATERIALS.cherryLight, '#54262a'],
    dryingText:
      'Nothing is removed. The whole cherry shrivels like a raisin around the seed for two to four weeks.',
    hullingText:
      'The dried husk comes off in one go. Natural coffee is heavy and sweet, with ripe berry flavors.',
  }),
];

/** A step's change is complete at this fraction of the step, so that its result stays in view. */
const CHANGE_DURATION_FRACTION = 0.8;

/** Returns `{ fruit, mucilage, parchment, dryness }` at `progress` through `stages`. */
export function getSeedState(stages, progress) {
  const state = { ...FRESH_SEED };
  for (const { start, changes } of stages) {
    const end = start + CHANGE_DURATION_FRACTION / stages.length;
    for (const [key, finalAmount] of Object.entries(changes)) {
      state[key] = mapRange(progress, [start, end], [state[key], finalAmount]);
    }
  }
  return state;
}
