const NUMBER_TEXTS = [
  ...['', ' ', '0', '- 0', '-5', '.', ',5', '18.', ' 18,5 ', '1,000', '1.234,5', '1e3', 'abc'],
  ...['1:2', '0:0', '18 g', '$20', '70%', '٣٦', '0.0000001', '999999999999999999999'],
  ...['1', '1.35', '2', '18', '20', '36', '50', '100', '300', '2000'],
];

const FREE_TEXTS = [
  ...['', '   ', '李明', 'Ana <b>&</b> Co', 'Al $& Bo', '☕👩🏽‍🍳', 'constructor', '50% / ?#'],
  ...['W'.repeat(80), 'long '.repeat(420), 'Line one\nline two', 'why is my shot sour'],
  ...['Corner Bar', 'ana@example.com', '+1 503 555 0100'],
];

const DATE_TEXTS = ['', '1999-12-31', '2096-02-29', '9999-12-31'];

/** Runs in the page. Lists the controls in reach, and keeps their elements in `walkElements`. */
function listControls() {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const selector =
    'button, input, textarea, select, [role=radio], [role=tab], [role=link], [role=slider]';
  window.walkElements = [...root.querySelectorAll(selector)].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"], [aria-disabled="true"], input[type="file"]')
  );
  return window.walkElements.map((element, index) => ({
    index,
    kind: element.role ?? (element.inputMode === 'decimal' ? 'number' : element.type),
    name: (element.ariaLabel ?? element.textContent).replace(/\s+/g, ' ').slice(0, 40),
    optionCount: element.options?.length,
  }));
}

/** Runs in the page. Taps the control at `index`, or enters `text` or `optionIndex` in it. */
function operateControl({ index, text, optionIndex }) {
  const element = window.walkElements[index];
  if (text !== undefined) {
    // React ignores an assignment to the element's own `value` property.
    Reflect.set(Object.getPrototypeOf(element), 'value', text, element);
    element.dispatchEvent(new Event('input', { bubbles: true }));
  } else if (optionIndex !== undefined) {
    element.selectedIndex = optionIndex;
    element.dispatchEvent(new Event('change', { bubbles: true }));
  } else {
    element.click();
  }
}

const TEXTS_BY_KIND = { number: NUMBER_TEXTS, text: FREE_TEXTS, date: DATE_TEXTS };

// Leaving is rare, so that a visit reaches the deep states of its feature.
function getWeight({ kind, name }) {
  return kind === 'tab' || ['Go back', 'Close', 'Cancel'].includes(name) ? 1 : 4;
}

function pickItem(items, getRandomNumber) {
  return items[Math.floor(getRandomNumber() * items.length)];
}

/** Returns a random action on one of the controls in reach. Times out if there is no control. */
export async function chooseAction(page, getRandomNumber) {
  let controls = await page.evaluate(listControls);
  if (controls.length === 0) {
    await page.getByRole('button').first().waitFor();
    controls = await page.evaluate(listControls);
  }
  const { optionCount, ...control } = pickItem(
    controls.flatMap((candidate) => Array(getWeight(candidate)).fill(candidate)),
    getRandomNumber
  );

  if (control.kind === 'slider') return { ...control, fraction: getRandomNumber() };
  if (optionCount) return { ...control, optionIndex: Math.floor(getRandomNumber() * optionCount) };
  if (['button', 'radio', 'tab', 'link'].includes(control.kind)) return control;
  return { ...control, text: pickItem(TEXTS_BY_KIND[control.kind] ?? FREE_TEXTS, getRandomNumber) };
}

/** Runs in the page. Scrolls the control at `index` into view and returns its bounds. */
function revealControl(index) {
  const element = window.walkElements[index];
  element.scrollIntoView({ block: 'center' });
  return element.getBoundingClientRect().toJSON();
}

export async function performAction(page, action) {
  if (action.fraction === undefined) return page.evaluate(operateControl, action);

  const { x, y, width, height } = await page.evaluate(revealControl, action.index);
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  // The vertical part reorders a step card, and moves a point on a chart.
  const offset = action.fraction - 0.5;
  await page.mouse.move(x + width * action.fraction, y + height / 2 + 160 * offset, { steps: 2 });
  return page.mouse.up();
}

export function formatAction({ kind, name, index, ...input }) {
  return `${kind} "${name}" (control ${index}) ${JSON.stringify(input).slice(0, 60)}`;
}
