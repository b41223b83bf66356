import { shuffleItems } from '../random/shuffle';
import { RUSH_DRINKS } from './menu';
import { moveItem } from './moveItem';
import { RULES } from './rules';

export const ROUND_DURATION_MS = 90000;

/**
 * The difficulty curve: a warm-up, a peak that builds a queue, and a tail in which to clear it.
 * `moveCount` is the most drags that a ticket needs. `tuning.test.js` checks these values.
 */
const PHASES = [
  { untilMs: 15000, minGapS: 7, maxGapS: 9, moveCount: 1, maxStepCount: 5 },
  { untilMs: 30000, minGapS: 7, maxGapS: 9, moveCount: 2, maxStepCount: 7 },
  { untilMs: 62000, minGapS: 6, maxGapS: 7, moveCount: 4, maxStepCount: 7 },
  { untilMs: ROUND_DURATION_MS, minGapS: 8, maxGapS: 12, moveCount: 2, maxStepCount: 7 },
];

const PRACTICE_MOVE_COUNTS = [1, 1, 2, 2, 3];
const DRINK_IDS = Object.keys(RUSH_DRINKS);

function getRandomInteger(min, max, getRandomNumber) {
  return min + Math.floor(getRandomNumber() * (max - min + 1));
}

function violateRule(stepIds, ruleId, getRandomNumber) {
  const [earlierStepId, laterStepId] = RULES[ruleId].stepIds;
  const earlierIndex = stepIds.indexOf(earlierStepId);
  const laterIndex = stepIds.indexOf(laterStepId);
  if (earlierIndex > laterIndex) return stepIds;
  if (getRandomNumber() < 0.5) {
    return moveItem(stepIds, laterStepId, getRandomInteger(0, earlierIndex, getRandomNumber));
  }
  const toIndex = getRandomInteger(laterIndex, stepIds.length - 1, getRandomNumber);
  return moveItem(stepIds, earlierStepId, toIndex);
}

// A full shuffle of seven cards can need five drags, which no one manages in six seconds. Moving
// at most `moveCount` cards bounds the work, and the last move always leaves a rule violated.
function createTicket({ number, drinkId, arrivalMs, moveCount }, getRandomNumber) {
  const drink = RUSH_DRINKS[drinkId];
  const stepIds = shuffleItems(drink.ruleIds, getRandomNumber)
    .slice(0, moveCount)
    .reduce((order, ruleId) => violateRule(order, ruleId, getRandomNumber), drink.stepIds);
  return { number, drinkId, arrivalMs, stepIds, servedAtMs: null };
}

/** Returns every ticket of a timed round. No drink repeats until the whole menu has been ordered. */
export function createTimedTickets(getRandomNumber) {
  const tickets = [];
  let unusedDrinkIds = [];
  let arrivalMs = 0;
  while (arrivalMs < ROUND_DURATION_MS) {
    const phase = PHASES.find(({ untilMs }) => arrivalMs < untilMs);
    if (unusedDrinkIds.length === 0) unusedDrinkIds = shuffleItems(DRINK_IDS, getRandomNumber);
    const drinkId = unusedDrinkIds.find(
      (id) => RUSH_DRINKS[id].stepIds.length <= phase.maxStepCount
    );
    unusedDrinkIds = unusedDrinkIds.filter((id) => id !== drinkId);
    const options = { number: tickets.length + 1, drinkId, arrivalMs, moveCount: phase.moveCount };
    tickets.push(createTicket(options, getRandomNumber));
    arrivalMs += getRandomInteger(phase.minGapS, phase.maxGapS, getRandomNumber) * 1000;
  }
  return tickets;
}

/** Returns the tickets of a practice round: different drinks, all waiting, the shortest first. */
export function createPracticeTickets(getRandomNumber) {
  return shuffleItems(DRINK_IDS, getRandomNumber)
    .slice(0, PRACTICE_MOVE_COUNTS.length)
    .sort((first, second) => RUSH_DRINKS[first].stepIds.length - RUSH_DRINKS[second].stepIds.length)
    .map((drinkId, index) =>
      createTicket(
        { number: index + 1, drinkId, arrivalMs: 0, moveCount: PRACTICE_MOVE_COUNTS[index] },
        getRandomNumber
      )
    );
}
