import { classifyInRange } from '../numbers/classifyInRange';

export const IDEAL_EY_RANGE = { min: 18, max: 22 };

export const BREW_STYLES = {
  filter: { label: 'Filter', idealTdsRange: { min: 1.15, max: 1.45 } },
  espresso: { label: 'Espresso', idealTdsRange: { min: 8, max: 12 } },
};

/** Indexed by strength level, then by extraction level. */
const ZONES = {
  high: {
    low: {
      label: 'Strong, under-extracted',
      advice: 'Heavy and sour. Run more water through the same dose.',
    },
    within: {
      label: 'Strong',
      advice: 'Well extracted but intense. Use a little less coffee, or add water to the cup.',
    },
    high: {
      label: 'Strong, over-extracted',
      advice: 'Heavy and bitter. Grind coarser and keep the ratio.',
    },
  },
  within: {
    low: {
      label: 'Under-extracted',
      advice: 'The right strength, but sour. Grind finer and use a little more water.',
    },
    within: {
      label: 'Ideal',
      advice: 'Balanced strength and extraction. Keep this grind and ratio.',
      isIdeal: true,
    },
    high: {
      label: 'Over-extracted',
      advice: 'The right strength, but bitter. Grind coarser and use a little less water.',
    },
  },
  low: {
    low: {
      label: 'Weak, under-extracted',
      advice: 'Thin and sour. Grind finer and keep the ratio.',
    },
    within: {
      label: 'Weak',
      advice: 'Well extracted but watery. Use more coffee for the same water.',
    },
    high: {
      label: 'Weak, over-extracted',
      advice: 'Thin and bitter. Run less water through the same dose.',
    },
  },
};

/** Returns the control chart zone as `{ label, advice, isIdeal }`. */
export function getExtractionZone({ brewStyle, tdsPct, eyPct }) {
  const strengthLevel = classifyInRange(tdsPct, BREW_STYLES[brewStyle].idealTdsRange);
  const extractionLevel = classifyInRange(eyPct, IDEAL_EY_RANGE);
  return { isIdeal: false, ...ZONES[strengthLevel][extractionLevel] };
}
