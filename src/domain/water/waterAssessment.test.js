import fc from 'fast-check';

import { assessWater, getWaterStatus } from './waterAssessment';
import { WATER_PARAMETERS } from './waterParameters';

test.each([
  ['hardnessPpm', 49.9, 'low'],
  ['hardnessPpm', 50, 'within'],
  ['hardnessPpm', 175, 'within'],
  ['hardnessPpm', 175.1, 'high'],
  ['alkalinityPpm', 34.9, 'low'],
  ['alkalinityPpm', 35, 'within'],
  ['alkalinityPpm', 38, 'within'],
  ['alkalinityPpm', 75, 'within'],
  ['alkalinityPpm', 75.1, 'high'],
  ['ph', 6.49, 'low'],
  ['ph', 6.5, 'within'],
  ['ph', 7.5, 'within'],
  ['ph', 7.51, 'high'],
  ['tdsPpm', 0, 'low'],
  ['tdsPpm', 74, 'low'],
  ['tdsPpm', 75, 'within'],
  ['tdsPpm', 250, 'within'],
  ['tdsPpm', 251, 'high'],
  ['tdsPpm', null, 'untested'],
])('classifies %s of %p as %s', (parameterId, value, expectedStatus) => {
  const parameter = WATER_PARAMETERS.find(({ id }) => id === parameterId);

  expect(getWaterStatus(parameter, value)).toBe(expectedStatus);
});

test('excludes an untested parameter from the counts', () => {
  const waterTest = { hardnessPpm: 200, alkalinityPpm: 40, ph: null, tdsPpm: 150 };

  expect(assessWater(waterTest)).toMatchObject({
    testedCount: 3,
    passCount: 2,
    failures: [{ parameter: { id: 'hardnessPpm' }, status: 'high' }],
  });
});

test('has an effect description for every failure', () => {
  const reading = fc.option(fc.integer({ min: 0, max: 400 }));
  const waterTestArbitrary = fc.record({
    hardnessPpm: reading,
    alkalinityPpm: reading,
    ph: fc.option(fc.integer({ min: 0, max: 14 })),
    tdsPpm: reading,
  });

  fc.assert(
    fc.property(waterTestArbitrary, (waterTest) =>
      assessWater(waterTest).failures.every(({ parameter, status }) => status in parameter.effects)
    )
  );
});
