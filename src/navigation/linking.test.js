import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press, renderApp, settleApp, typeText } from '../../test/renderApp';

async function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url: `demitasse:/${path}` }));
  await settleApp();
}

test('leads back to the tab of a screen that a link opens in the running app', async () => {
  await renderApp();
  await openLink('/tools/converter');

  await press('Go back');

  expect(screen.getByRole('tab', { name: 'Tools' })).toBeSelected();
});

test('keeps unsaved changes when a link arrives and the user keeps editing', async () => {
  await renderApp({ path: '/exam' });
  await typeText('City', 'Lima');

  await openLink('/exam?requestId=other');
  await press('Keep editing');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Lima');
});

test('shows Not found for an unknown exam request', async () => {
  await renderApp({ path: '/exam?requestId=unknown' });

  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});
