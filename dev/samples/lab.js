import { calculateCuppingTotal, CUPPING_ATTRIBUTES } from '../../src/domain/cupping/cuppingScore';
import { calculateExtractionYield } from '../../src/domain/extraction/extractionYield';
import { getPastTimestamp } from '../seed';

const CUPPINGS = [
  {
    sampleName: 'Cerrado pulped natural',
    notes: 'Hazelnut and milk chocolate. Quiet acidity.',
    values: [7.5, 7.5, 7.25, 7, 8, 7.5, 7.25],
  },
  {
    sampleName: 'Nyeri AA washed',
    notes: 'Blackcurrant and grapefruit. Sweeter as it cools.',
    values: [8.5, 8.5, 8.25, 9, 7.75, 8, 8.5],
  },
  {
    sampleName: 'Guji natural',
    notes: 'Blueberry, jasmine and cocoa nib.',
    values: [8.75, 8.25, 7.75, 8.5, 7.5, 7.5, 8],
  },
];

const BREWS = [
  { brewStyle: 'espresso', tdsPct: 9.6, beverageG: 36, doseG: 18 },
  { brewStyle: 'filter', tdsPct: 1.08, beverageG: 220, doseG: 15 },
  { brewStyle: 'filter', tdsPct: 1.2, beverageG: 218, doseG: 15 },
  { brewStyle: 'filter', tdsPct: 1.52, beverageG: 222, doseG: 15 },
  { brewStyle: 'filter', tdsPct: 1.29, beverageG: 220, doseG: 15 },
];

const WATER_TESTS = [
  { hardnessPpm: 240, alkalinityPpm: 130, ph: 7.4, tdsPpm: null },
  { hardnessPpm: 85, alkalinityPpm: 45, ph: 7, tdsPpm: 140 },
];

const BLENDS = [
  {
    name: 'Autumn filter',
    components: [
      { bean: 'Nyeri AA', costPerKgMinor: 4200, sharePct: 50 },
      { bean: 'Guji natural', costPerKgMinor: 3800, sharePct: 50 },
    ],
    doseG: 15,
    marginPct: 80,
    extrasMinor: 15,
  },
  {
    name: 'House espresso',
    components: [
      { bean: 'Cerrado', costPerKgMinor: 2000, sharePct: 50 },
      { bean: 'Huila', costPerKgMinor: 2650, sharePct: 30 },
      { bean: 'Guji natural', costPerKgMinor: 3800, sharePct: 20 },
    ],
    doseG: 18,
    marginPct: 75,
    extrasMinor: 45,
  },
];

export function createLabSamples(nowMs) {
  // Each list is oldest first, one day apart.
  const getTimestamp = (list, index) => getPastTimestamp(nowMs, list.length - index);

  return {
    cuppingSession: CUPPINGS.map(({ values, ...session }, index) => {
      const scores = Object.fromEntries(
        CUPPING_ATTRIBUTES.map(({ id }, attributeIndex) => [id, values[attributeIndex]])
      );
      return {
        id: `cupping-${index + 1}`,
        ...session,
        scores,
        total: calculateCuppingTotal(scores),
        createdAt: getTimestamp(CUPPINGS, index),
      };
    }),
    extractionCalc: BREWS.map((brew, index) => ({
      id: `extraction-${index + 1}`,
      ...brew,
      eyPct: calculateExtractionYield(brew),
      at: getTimestamp(BREWS, index),
    })),
    waterTest: WATER_TESTS.map((waterTest, index) => ({
      id: `water-${index + 1}`,
      ...waterTest,
      at: getTimestamp(WATER_TESTS, index),
    })),
    blend: BLENDS.map((blend, index) => ({ id: `blend-${index + 1}`, currency: 'USD', ...blend })),
  };
}
