import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { App } from '../App';
import { createFakeBilling } from '../dev/fakeBilling';
import { createCachedEntitlement, writeModelData } from '../dev/seed';
import { deviceServices } from '../src/services/deviceServices';

// Startup, deep linking and a route's storage load each need a render before the next can begin.
const SETTLE_PASS_COUNT = 4;

/** Runs pending promises, renders and timers. Screen tests use Jest's fake timers. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Changes the clock without running any timer, as for a suspended or killed process. */
export function shiftClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

export async function settleApp() {
  for (let passIndex = 0; passIndex < SETTLE_PASS_COUNT; passIndex += 1) await advanceTime();
}

/**
 * Renders the whole app at the deep link `path`, with the real device adapters.
 * `data` is `{ [modelName]: data }` to store first; `services` overrides adapters.
 * Calling it again in one test restarts the app with the stored data kept.
 */
export async function renderApp({
  path = '/learn',
  billing = 'none',
  data = {},
  services = {},
} = {}) {
  if (screen.isDetached !== true) screen.unmount();
  const entitlement = createCachedEntitlement(billing, Date.now());
  await writeModelData({ ...(entitlement && { entitlement }), ...data });
  Linking.getInitialURL.mockResolvedValue(`demitasse:/${path}`);

  const allServices = {
    ...deviceServices,
    billing: createFakeBilling({ mode: billing }),
    ...services,
  };
  render(<App services={allServices} />);
  await settleApp();
  return allServices;
}

/** Presses the control that has the accessible `name`, and waits for the result. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

/** Presses the button that has the accessible `name` twice, before the first press settles. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Moves the app to `state`: 'active', 'inactive' or 'background'. */
export async function setAppState(state) {
  await act(async () => AppState.emitChange(state));
  await settleApp();
}
