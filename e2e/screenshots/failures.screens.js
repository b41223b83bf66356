import { press } from '../support/app';
import { defineScreens } from './defineScreens';

// Each function below runs in the page and injects one fault.

function rejectWrites() {
  Storage.prototype.setItem = () => {
    throw new Error('Injected write failure');
  };
}

function rejectRecipeReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key === 'demitasse.recipe') throw new Error('Injected read failure');
    return getItem.call(this, key);
  };
}

/** The `slow` store's delay and the request timeout never elapse, so prices stay loading. */
function dropLongTimers() {
  const MIN_DROPPED_DELAY_MS = 3000;
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs >= MIN_DROPPED_DELAY_MS ? 0 : setTimeout(callback, delayMs, ...args);
}

/** Every render that reads the font scale throws, until the property is deleted. */
function throwOnFontScaleRead() {
  Object.defineProperty(document.documentElement, 'style', {
    configurable: true,
    get() {
      throw new Error('Injected render failure');
    },
  });
  window.dispatchEvent(new Event('resize'));
}

function reloadWithFault(injectFault, expectedText) {
  return async (page) => {
    await page.addInitScript(injectFault);
    await page.reload();
    await page.getByText(expectedText).waitFor();
  };
}

defineScreens([
  {
    name: 'failure-save',
    path: '/tools/cupping',
    async prepare(page) {
      await page.evaluate(rejectWrites);
      await press(page, 'Save');
      await page.getByText(/couldn't save/i).waitFor();
    },
  },
  {
    name: 'failure-read',
    path: '/tools/calculator/recipes',
    prepare: reloadWithFault(rejectRecipeReads, "That didn't load"),
  },
  {
    name: 'failure-render',
    path: '/tools',
    expectedErrorText: 'Injected render failure',
    async prepare(page) {
      await page.evaluate(throwOnFontScaleRead);
      await page.getByText('Something spilled').waitFor();
      await page.evaluate(() => delete document.documentElement.style);
    },
  },
  {
    name: 'upgrade-loading',
    path: '/upgrade',
    billing: 'slow',
    prepare: reloadWithFault(dropLongTimers, 'Getting prices'),
  },
]);
