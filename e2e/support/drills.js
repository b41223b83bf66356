import { expect } from '@playwright/test';

import { RUSH_DRINKS, STEPS } from '../../src/domain/rush/menu';
import { findShortestMoves } from '../../test/rushPlayer';
import { press } from './app';

const START_TIME_MS = Date.now();

const findId = (itemsById, predicate) =>
  Object.keys(itemsById).find((id) => predicate(itemsById[id]));

// The drills read only `Date.now()`, so fixing it holds them at one moment while timers keep running.
export function setElapsedTime(page, elapsedMs) {
  return page.clock.setFixedTime(START_TIME_MS + elapsedMs);
}

export async function startDrill(page, buttonName) {
  await setElapsedTime(page, 0);
  await press(page, buttonName);
}

export function getCards(page) {
  return page.getByRole('slider');
}

/** Reads the active ticket from the screen and returns the drags that make it valid. */
export async function readMoves(page) {
  const ticketLabel = await page.getByRole('radio', { checked: true }).getAttribute('aria-label');
  const cardLabels = await getCards(page).evaluateAll((cards) =>
    cards.map((card) => card.ariaLabel)
  );
  const drinkId = findId(RUSH_DRINKS, ({ name }) => ticketLabel.endsWith(name));
  const stepIds = cardLabels.map((cardLabel) => findId(STEPS, ({ label }) => label === cardLabel));
  return findShortestMoves(drinkId, stepIds);
}

export async function dragCard(page, { stepId, fromIndex, toIndex }) {
  const card = getCards(page).nth(fromIndex);
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height * (0.5 + toIndex - fromIndex), { steps: 8 });
  await page.mouse.up();
  await expect(getCards(page).nth(toIndex)).toHaveAccessibleName(STEPS[stepId].label);
}

/** Drags the active ticket into order and serves it. */
export async function solveTicket(page) {
  for (const move of await readMoves(page)) await dragCard(page, move);
  await press(page, 'Serve');
}
