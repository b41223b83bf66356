import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../../../test/renderApp';
import { selectOption } from '../../../test/selectOption';

const PATH = '/tools/converter';

beforeEach(() => renderApp({ path: PATH }));

test('converts a value with a decimal comma as it is typed', async () => {
  await typeText('Value', '340,2');

  expect(screen.getByText('12.0')).toBeOnTheScreen();
});

test('shows 18 g as 0.0 lb, about 0.0397', async () => {
  await selectOption('To', 'lb');

  expect(screen.getByText('0.0')).toBeOnTheScreen();
  expect(screen.getByText('About 0.0397 lb')).toBeOnTheScreen();
});

test('swaps the units and keeps the value', async () => {
  await press('Swap units');

  expect(screen.getByText('510.3')).toBeOnTheScreen();
});

test('swaps the units when From is set to the To unit', async () => {
  await selectOption('From', 'oz');

  expect(screen.getByText('510.3')).toBeOnTheScreen();
});

test('converts a common value in one tap', async () => {
  await press(/US retail bag/);

  expect(screen.getByText('340.2')).toBeOnTheScreen();
});

test('shows no result for an empty value', async () => {
  await typeText('Value', '');

  expect(screen.getByText('Enter a value to convert')).toBeOnTheScreen();
});

test('rejects a negative weight', async () => {
  await typeText('Value', '-1');

  expect(screen.getByText('Value must be between 0 and 1000000 g.')).toBeOnTheScreen();
});

test('negates a temperature with the sign key', async () => {
  await press('Temperature', 'radio');
  await typeText('Value', '18');

  await press('Change sign');

  expect(screen.getByText('-0.4')).toBeOnTheScreen();
});

test('rejects a temperature below absolute zero', async () => {
  await press('Temperature', 'radio');

  await typeText('Value', '-273.16');

  expect(screen.getByText(/must be between -273.15 and/)).toBeOnTheScreen();
});

test('restores the category and value after a restart', async () => {
  await press('Volume', 'radio');
  await typeText('Value', '8');

  await renderApp({ path: PATH });

  expect(screen.getByText('236.6')).toBeOnTheScreen();
});
