import { getPriceCaption, splitPrice } from './latteCosts';

test('reports what the costs leave as profit', () => {
  expect(splitPrice(295).result).toMatchObject({ label: 'Profit', amountMinor: 22 });
});

test('reports a price below the costs as a loss', () => {
  expect(splitPrice(200).result).toMatchObject({ label: 'Loss', amountMinor: 73 });
});

test('excludes wages and rent from margin and markup', () => {
  expect(getPriceCaption(440).title).toBe('80% margin, 400% markup');
});
