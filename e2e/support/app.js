/** Opens the deep link `path` with the dev settings `billing` and `scenario`. */
export async function openApp(page, { path, billing, scenario }) {
  const url = new URL(path, 'http://localhost');
  if (billing) url.searchParams.set('billing', billing);
  if (scenario) url.searchParams.set('scenario', scenario);
  await page.goto(url.pathname + url.search);
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor({ timeout: 90_000 });
}

/** Clicks the control that has the accessible `name`: an exact string, or a RegExp. */
export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function typeText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Drags the slider `locator` to `fraction` of its track. */
export async function dragSlider(page, locator, fraction) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * (fraction < 0.5 ? 0.9 : 0.1), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 14 + (width - 28) * fraction, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

/** Returns an array that collects the page's uncaught errors and console errors. */
export function collectErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}
