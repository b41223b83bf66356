import { clamp } from '../numbers/clamp';
import { roundDecimal } from '../numbers/decimal';
import { getServedTickets } from './queue';

export const ERROR_PENALTY = 5;
const ELIGIBILITY_CUTOFF_MS = 80000;

/** Returns one `{ drinkId, ruleId }` for each rule that `attempts` violated. */
export function getErrors(attempts) {
  return attempts.flatMap(({ drinkId, ruleIds }) => ruleIds.map((ruleId) => ({ drinkId, ruleId })));
}

/** Returns the number of consecutive error-free attempts at the end of `attempts`. */
export function getStreakLength(attempts) {
  return attempts.reduce((length, { ruleIds }) => (ruleIds.length === 0 ? length + 1 : 0), 0);
}

// Rounded to the displayed tenth of a second, because it breaks ties between best scores.
function getAverageWaitMs(servedTickets) {
  if (servedTickets.length === 0) return null;
  const totalWaitMs = servedTickets.reduce(
    (sum, ticket) => sum + ticket.servedAtMs - ticket.arrivalMs,
    0
  );
  return roundDecimal(totalWaitMs / servedTickets.length, -2);
}

/** Returns the `detail` that is stored with the result of a finished round. */
export function summarizeRound(round) {
  const servedTickets = getServedTickets(round);
  const eligibleTickets = round.tickets.filter(
    (ticket) => ticket.arrivalMs <= ELIGIBILITY_CUTOFF_MS || ticket.servedAtMs !== null
  );
  return {
    servedCount: servedTickets.length,
    eligibleCount: eligibleTickets.length,
    averageWaitMs: getAverageWaitMs(servedTickets),
    errors: getErrors(round.attempts),
  };
}

export function scoreRound({ servedCount, eligibleCount, errors }) {
  const points = (100 * servedCount) / eligibleCount - ERROR_PENALTY * errors.length;
  return clamp(roundDecimal(points, 0), 0, 100);
}

/** Groups `errors` as `{ ruleId, errorCount, drinkIds }`, the most frequent rule first. */
export function groupErrorsByRule(errors) {
  return [...new Set(errors.map((error) => error.ruleId))]
    .map((ruleId) => {
      const drinkIds = errors
        .filter((error) => error.ruleId === ruleId)
        .map((error) => error.drinkId);
      return { ruleId, errorCount: drinkIds.length, drinkIds: [...new Set(drinkIds)] };
    })
    .sort((first, second) => second.errorCount - first.errorCount);
}
