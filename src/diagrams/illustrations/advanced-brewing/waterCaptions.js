import { getWaterStatus } from '../../../domain/water/waterAssessment';
import { WATER_PARAMETERS } from '../../../domain/water/waterParameters';

export const HARDNESS = WATER_PARAMETERS.find(({ id }) => id === 'hardnessPpm');
export const ALKALINITY = WATER_PARAMETERS.find(({ id }) => id === 'alkalinityPpm');

const TASTE_LABELS = { low: 'Sharp', within: 'Lively', high: 'Flat' };

/** Indexed by alkalinity status, then by hardness status. */
const CAPTIONS = {
  low: {
    low: {
      title: 'Nearly pure',
      boilerLabel: 'Corroding',
      text: 'Like distilled water. Nothing buffers the acids, so coffee tastes sharp and metal corrodes. Add minerals back.',
    },
    within: {
      title: 'Too little alkalinity',
      boilerLabel: 'Corroding',
      text: ALKALINITY.effects.low,
    },
    high: {
      title: 'Hard, with no buffer',
      boilerLabel: 'Corroding',
      text: 'Plenty of minerals, but too little bicarbonate. Coffee tastes heavy and sour, and metal is at risk.',
    },
  },
  within: {
    low: { title: 'Too soft', boilerLabel: 'No scale', text: HARDNESS.effects.low },
    within: {
      title: 'On target',
      boilerLabel: 'Healthy',
      text: 'Enough buffer to protect the boiler, and little enough to let the acidity shine. Just filter out the chlorine.',
    },
    high: { title: 'Too hard', boilerLabel: 'Some scale', text: HARDNESS.effects.high },
  },
  high: {
    low: {
      title: 'Softened, but alkaline',
      boilerLabel: 'No scale',
      text: 'Typical of a salt softener. The boiler stays clean, but bicarbonate still flattens the coffee.',
    },
    within: {
      title: 'Too much alkalinity',
      boilerLabel: 'Some scale',
      text: ALKALINITY.effects.high,
    },
    high: {
      title: 'Hard tap water',
      boilerLabel: 'Heavy scale',
      text: 'Coffee tastes flat and chalky, and limescale coats the element. Use ion exchange or reverse osmosis.',
    },
  },
};

/** Returns `{ title, text, tasteLabel, boilerLabel }` for a water. */
export function describeWater({ hardnessPpm, alkalinityPpm }) {
  const alkalinityStatus = getWaterStatus(ALKALINITY, alkalinityPpm);
  const hardnessStatus = getWaterStatus(HARDNESS, hardnessPpm);
  return {
    ...CAPTIONS[alkalinityStatus][hardnessStatus],
    tasteLabel: TASTE_LABELS[alkalinityStatus],
  };
}
