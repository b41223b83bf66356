import { expect, test } from '@playwright/test';

import { formatClock } from '../src/domain/time/formatClock';
import { PLAYER_PROFILES } from '../test/rushPlayer';
import { collectErrors, openApp, press } from './support/app';
import { dragCard, getCards, readMoves, setElapsedTime, startDrill } from './support/drills';

const ROUND_DURATION_MS = 90_000;
const IDLE_STEP_MS = 1000;

/**
 * Plays a whole round with real drags. Each action advances the page's clock by the time that it
 * takes a person, so the score does not depend on the speed of the machine.
 */
async function playRound(page, { readMs, dragMs, serveMs }) {
  let elapsedMs = 0;

  async function advanceClock(durationMs) {
    elapsedMs = Math.min(elapsedMs + durationMs, ROUND_DURATION_MS);
    await setElapsedTime(page, elapsedMs);
    if (elapsedMs === ROUND_DURATION_MS) return;
    const remainingSeconds = Math.ceil((ROUND_DURATION_MS - elapsedMs) / 1000);
    await expect(page.getByRole('timer')).toHaveText(formatClock(remainingSeconds));
  }

  while (elapsedMs < ROUND_DURATION_MS) {
    const moves = (await getCards(page).count()) > 0 ? await readMoves(page) : [];
    const ticketMs = readMs + moves.length * dragMs + serveMs;
    if (moves.length === 0 || elapsedMs + ticketMs >= ROUND_DURATION_MS) {
      await advanceClock(IDLE_STEP_MS);
      continue;
    }
    for (const move of moves) await dragCard(page, move);
    await advanceClock(ticketMs);
    await press(page, 'Serve');
  }
}

test('a practiced player clears a rush by dragging', async ({ page }) => {
  test.slow();
  const errors = collectErrors(page);
  await openApp(page, { path: '/tools/rush', billing: 'monthly' });
  await startDrill(page, 'Start rush');

  await playRound(page, PLAYER_PROFILES.practiced);

  await expect(page.getByText('Queue cleared, no errors.')).toBeVisible();
  await expect(page.getByText('Personal best')).toBeVisible();
  expect(errors).toEqual([]);
});
