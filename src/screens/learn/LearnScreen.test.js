import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../test/renderApp';

test('acceptance check 1: offline first launch', async () => {
  await renderApp({ billing: 'unreachable' });

  expect(screen.getAllByRole('button', { name: /0 of 6 lessons/ })).toHaveLength(8);
  expect(screen.queryByText(/sign in|sign up|log in/i)).toBeNull();
  await press('Begin');
  expect(screen.getByRole('heading', { name: 'The coffee plant' })).toBeOnTheScreen();
});
