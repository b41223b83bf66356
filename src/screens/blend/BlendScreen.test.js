import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { press, renderApp, settleApp, typeText } from '../../../test/renderApp';
import { readStoredData } from '../../../test/storage';
import { selectOption } from '../../../test/selectOption';

const BLEND = {
  id: 'blend-1',
  name: 'House',
  currency: 'JPY',
  components: [
    { bean: 'Cerrado', costPerKgMinor: 3000, sharePct: 60 },
    { bean: 'Huila', costPerKgMinor: 4500, sharePct: 40 },
  ],
  doseG: 18,
  marginPct: 70,
  extrasMinor: 0,
};

function renderBuilder({ currencyCode = 'USD', data } = {}) {
  const services = { locale: { decimalSeparator: '.', currencyCode } };
  return renderApp({ path: '/tools/blend', billing: 'monthly', data, services });
}

async function enterBean(index, costText, shareText) {
  fireEvent.changeText(screen.getAllByLabelText('Cost per kg')[index], costText);
  fireEvent.changeText(screen.getAllByLabelText('Share')[index], shareText);
  await settleApp();
}

async function enterBlend() {
  await enterBean(0, '20.00', '60');
  await enterBean(1, '30.00', '40');
}

test('acceptance check 7, Pro lock: Blend builder opens an Upgrade screen that scrolls as a whole', async () => {
  await renderApp({ path: '/tools' });

  await press('Blend builder, needs Pro');

  const page = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));
  expect(page.getByText('Demitasse Pro')).toBeOnTheScreen();
  expect(page.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Margin')).toBeNull();
});

test('acceptance check 8, blend costing: 24.00 a kilo, 0.43 a shot and a price of 1.44', async () => {
  await renderBuilder();

  await enterBlend();
  await typeText('Dose', '18');
  await typeText('Margin', '70');

  expect(screen.getByText('$24.00')).toBeOnTheScreen();
  expect(screen.getByText('$0.43')).toBeOnTheScreen();
  expect(screen.getByText('$1.44')).toBeOnTheScreen();
});

test('disables Save and shows the remainder until shares total 100', async () => {
  await renderBuilder();

  await enterBlend();
  await enterBean(1, '30.00', '39.98');

  expect(screen.getByText('Shares must total 100%: 0.02% left to add.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('gives an added bean the remaining share', async () => {
  await renderBuilder();
  await enterBean(0, '20', '35');

  await press('Add bean');

  expect(screen.getAllByLabelText('Share')[2]).toHaveDisplayValue('15');
});

test('limits a blend to 10 beans', async () => {
  await renderBuilder();

  for (let beanCount = 2; beanCount < 10; beanCount += 1) await press('Add bean');

  expect(screen.getByRole('button', { name: 'A blend holds up to 10 beans' })).toBeDisabled();
});

test('removes the chosen bean', async () => {
  await renderBuilder();
  await enterBlend();

  await press('Remove Bean 1');

  expect(screen.getByLabelText('Cost per kg')).toHaveDisplayValue('30.00');
});

test('reprices the typed numbers in another currency', async () => {
  await renderBuilder();
  await enterBlend();

  await selectOption('Currency', 'EUR');

  expect(screen.getByText('€1.44')).toBeOnTheScreen();
});

test('stores money in minor units of the region’s currency', async () => {
  await renderBuilder({ currencyCode: 'GBP' });
  await enterBlend();

  await press('Save');

  expect(await readStoredData('blend')).toMatchObject([
    { currency: 'GBP', components: [{ costPerKgMinor: 2000 }, { costPerKgMinor: 3000 }] },
  ]);
});

test('reopens a blend in its own currency in another region', async () => {
  await renderBuilder({ currencyCode: 'EUR', data: { blend: [BLEND] } });
  await press('Saved blends');

  await press(/^House/);

  expect(screen.getByText('¥3,600')).toBeOnTheScreen();
});

test('keeps the draft while a saved blend is edited', async () => {
  await renderBuilder({ data: { blend: [BLEND] } });
  await typeText('Blend name', 'Winter');
  await press('Saved blends');
  await press(/^House/);

  await typeText('Margin', '75');
  await press('Save');
  await renderBuilder();

  expect(await readStoredData('blend')).toEqual([{ ...BLEND, marginPct: 75 }]);
  expect(screen.getByLabelText('Blend name')).toHaveDisplayValue('Winter');
});

test.each([
  ['Replace', ['USD']],
  ['Keep both', ['JPY', 'USD']],
  ['Cancel', ['JPY']],
])('applies the choice %s when the name is already saved', async (choice, expectedCurrencies) => {
  await renderBuilder({ data: { blend: [BLEND] } });
  await enterBlend();
  await typeText('Blend name', 'House');

  await press('Save');
  await press(choice);

  const blends = await readStoredData('blend');
  expect(blends.map(({ currency }) => currency)).toEqual(expectedCurrencies);
});

test('clears the beans for a new blend after confirmation', async () => {
  await renderBuilder();
  await enterBlend();

  await press('Start a new blend');
  await press('Clear');

  expect(screen.getByText('Enter the cost of Bean 1.')).toBeOnTheScreen();
});
