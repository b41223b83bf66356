import fc from 'fast-check';

import { createBlendInputs, createDefaultInputs, readBlendForm } from './blendForm';
import { CURRENCIES } from './money';

function createInputs({ firstBean, secondBean, ...overrides } = {}) {
  const beans = [
    { key: 0, name: 'Cerrado', cost: '20.00', share: '60', ...firstBean },
    { key: 1, name: 'Huila', cost: '30', share: '40', ...secondBean },
  ];
  return { ...createDefaultInputs('USD'), beans, ...overrides };
}

function readInputs(overrides) {
  return readBlendForm(createInputs(overrides), '.');
}

test('reads valid inputs as a blend in minor units', () => {
  expect(readInputs({ name: ' House ', extras: '0,45' }).blend).toEqual({
    name: 'House',
    currency: 'USD',
    components: [
      { bean: 'Cerrado', costPerKgMinor: 2000, sharePct: 60 },
      { bean: 'Huila', costPerKgMinor: 3000, sharePct: 40 },
    ],
    doseG: 18,
    marginPct: 70,
    extrasMinor: 45,
  });
});

test('names an unnamed blend after its beans', () => {
  expect(readInputs().blend.name).toBe('Cerrado + Huila');
});

test('uses a fixed name when the bean names exceed the name limit', () => {
  expect(readInputs({ firstBean: { name: 'a'.repeat(80) } }).blend.name).toBe('Untitled blend');
});

test('reads blank extras as 0', () => {
  expect(readInputs({ extras: ' ' }).blend.extrasMinor).toBe(0);
});

test.each([
  [{ secondBean: { share: '39.98' } }, 'Shares must total 100%: 0.02% left to add.'],
  [{ secondBean: { share: '45' } }, 'Shares must total 100%: 5% too much.'],
  [{ secondBean: { cost: '' } }, 'Enter the cost of Huila.'],
  [{ firstBean: { share: '100' }, secondBean: { share: '' } }, 'Enter the share of Huila.'],
  [{ firstBean: { name: '', cost: '-1' } }, 'Check the cost of Bean 1.'],
  [{ dose: '' }, 'Enter the dose.'],
  [{ dose: '0' }, 'Check the dose.'],
  [{ margin: '90.1' }, 'Check the margin.'],
  [{ extras: 'abc' }, 'Check the cost of extras.'],
  [{ name: 'a'.repeat(81) }, 'Check the blend name.'],
])('blocks %j with "%s"', (overrides, expectedMessage) => {
  expect(readInputs(overrides)).toMatchObject({ blend: null, blockingMessage: expectedMessage });
});

test.each([
  ['JPY', '3000.5', 'Use a whole number for JPY.'],
  ['USD', '20.1234', 'Use at most 2 decimals for USD.'],
])(
  'rejects a %s cost of %s, which is a fraction of a minor unit',
  (currency, cost, expectedMessage) => {
    const { fields } = readInputs({ currency, firstBean: { cost } });

    expect(fields.beans[0].cost.errorMessage).toBe(expectedMessage);
  }
);

test.each([
  ['EUR', 'EUR'],
  ['XYZ', 'USD'],
  [null, 'USD'],
])('defaults the region currency %p to %s', (regionCurrency, expectedCurrency) => {
  expect(createDefaultInputs(regionCurrency).currency).toBe(expectedCurrency);
});

test('reopens any saved blend unchanged, with either decimal separator', () => {
  const blendArbitrary = fc
    .record({
      currency: fc.constantFrom(...Object.keys(CURRENCIES)),
      costPerKgMinor: fc.nat(1000000),
      shareThousandths: fc.nat(100000),
      extrasMinor: fc.nat(10000),
    })
    .map(({ costPerKgMinor, shareThousandths, ...blend }) => ({
      ...blend,
      name: 'House',
      components: [shareThousandths, 100000 - shareThousandths].map((thousandths) => ({
        bean: '',
        costPerKgMinor,
        sharePct: thousandths / 1000,
      })),
      doseG: 18.125,
      marginPct: 70,
    }));

  fc.assert(
    fc.property(blendArbitrary, fc.constantFrom('.', ','), (blend, separator) => {
      expect(readBlendForm(createBlendInputs(blend, separator), separator).blend).toEqual(blend);
    })
  );
});

test.each([
  ['USD', '$20.50'],
  ['USD', 'USD 20.50'],
  ['EUR', '20,50 €'],
  ['AUD', 'A$20.50'],
  ['AUD', '$20.50'],
])('reads a cost in %s typed as %j', (currency, cost) => {
  expect(readInputs({ currency, firstBean: { cost } }).blend.components[0].costPerKgMinor).toBe(
    2050
  );
});

test('rejects a cost with the symbol of another currency', () => {
  expect(readInputs({ firstBean: { cost: '€20' } }).blend).toBeNull();
});
