import { getYearlySavingsPct } from './savings';

test('computes the yearly saving from the store prices', () => {
  expect(
    getYearlySavingsPct([
      { plan: 'monthly', price: 5.99 },
      { plan: 'yearly', price: 39.99 },
    ])
  ).toBe(44);
});
