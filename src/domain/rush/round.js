import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/input';
import { getElapsedMs } from '../time/getElapsedMs';
import { RUSH_DRINKS } from './menu';
import { moveItem } from './moveItem';
import { getActiveTicket, getQueuedTickets } from './queue';
import { findViolatedRuleIds, QUEUE_RULE_ID } from './rules';
import { createPracticeTickets, createTimedTickets, ROUND_DURATION_MS } from './tickets';

export const MAX_BACKGROUND_MS = 30000;

/** Returns a running round. Its `status` is `running`, `paused`, `finished` or `abandoned`. */
export function createRound({ isPractice, nowMs, getRandomNumber }) {
  return {
    status: 'running',
    isPractice,
    elapsedMs: 0,
    updatedAtMs: nowMs,
    backgroundedAtMs: null,
    tickets: (isPractice ? createPracticeTickets : createTimedTickets)(getRandomNumber),
    selectedNumber: null,
    // One `{ drinkId, ruleIds }` for each press of Serve, where `ruleIds` are the violated rules.
    attempts: [],
    isReviewingErrors: false,
    lastPressMs: null,
  };
}

function advanceRound(round, nowMs) {
  const elapsedMs = getElapsedMs(round, nowMs);
  if (!round.isPractice && elapsedMs >= ROUND_DURATION_MS) {
    return { ...round, status: 'finished', elapsedMs: ROUND_DURATION_MS };
  }
  return { ...round, elapsedMs, updatedAtMs: nowMs };
}

function updateTicket(round, ticket, changes) {
  const tickets = round.tickets.map((other) =>
    other === ticket ? { ...ticket, ...changes } : other
  );
  return { ...round, tickets };
}

function moveStep(round, { ticketNumber, stepId, toIndex }) {
  const ticket = getQueuedTickets(round).find(({ number }) => number === ticketNumber);
  if (!ticket?.stepIds.includes(stepId)) return round;
  return updateTicket(round, ticket, { stepIds: moveItem(ticket.stepIds, stepId, toIndex) });
}

// Serve and its follow-up share one button, so a double tap would otherwise trigger both.
function isDoubleTap(round) {
  return round.lastPressMs !== null && round.elapsedMs - round.lastPressMs < DOUBLE_TAP_INTERVAL_MS;
}

function serveTicket(round) {
  const ticket = getActiveTicket(round);
  if (!ticket || round.isReviewingErrors || isDoubleTap(round)) return round;

  const { drinkId, stepIds } = ticket;
  const isOutOfTurn = ticket !== getQueuedTickets(round)[0] && !RUSH_DRINKS[drinkId].canSkipQueue;
  const ruleIds = [
    ...findViolatedRuleIds(drinkId, stepIds),
    ...(isOutOfTurn ? [QUEUE_RULE_ID] : []),
  ];
  const attemptedRound = {
    ...round,
    attempts: [...round.attempts, { drinkId, ruleIds }],
    isReviewingErrors: ruleIds.length > 0,
    selectedNumber: isOutOfTurn ? null : round.selectedNumber,
    lastPressMs: round.elapsedMs,
  };
  // A practice ticket stays in the queue until it is served correctly.
  if (round.isPractice && ruleIds.length > 0) return attemptedRound;

  const servedRound = updateTicket(attemptedRound, ticket, { servedAtMs: round.elapsedMs });
  const isPracticeComplete = round.isPractice && getQueuedTickets(servedRound).length === 0;
  return isPracticeComplete ? { ...servedRound, status: 'finished' } : servedRound;
}

function dismissErrors(round) {
  if (!round.isReviewingErrors || isDoubleTap(round)) return round;
  return { ...round, isReviewingErrors: false, lastPressMs: round.elapsedMs };
}

function reduceRunningRound(round, event) {
  switch (event.type) {
    case 'select':
      return { ...round, selectedNumber: event.ticketNumber, isReviewingErrors: false };
    case 'move':
      return moveStep(round, event);
    case 'serve':
      return serveTicket(round);
    case 'dismiss':
      return dismissErrors(round);
    case 'pause':
      return { ...round, status: 'paused' };
    case 'background':
      return { ...round, status: 'paused', backgroundedAtMs: event.nowMs };
    default:
      return round;
  }
}

function enterForeground(round, nowMs) {
  const backgroundMs = nowMs - (round.backgroundedAtMs ?? nowMs);
  const isAbandoned = !round.isPractice && backgroundMs > MAX_BACKGROUND_MS;
  return { ...round, status: isAbandoned ? 'abandoned' : 'paused', backgroundedAtMs: null };
}

function reducePausedRound(round, { type, nowMs }) {
  switch (type) {
    case 'background':
      return { ...round, backgroundedAtMs: round.backgroundedAtMs ?? nowMs };
    case 'foreground':
      return enterForeground(round, nowMs);
    case 'resume':
      return round.backgroundedAtMs === null
        ? { ...round, status: 'running', updatedAtMs: nowMs }
        : round;
    default:
      return round;
  }
}

/**
 * Applies `event`, which has `nowMs` and a `type`: `tick`, `select` (with `ticketNumber`), `move`
 * (with `ticketNumber`, `stepId` and `toIndex`), `serve`, `dismiss`, `pause`, `resume`,
 * `background` or `foreground`. An event that does not apply to the current status is ignored.
 */
export function reduceRound(round, event) {
  if (round.status === 'paused') return reducePausedRound(round, event);
  if (round.status !== 'running') return round;
  const advancedRound = advanceRound(round, event.nowMs);
  if (advancedRound.status === 'finished') return advancedRound;
  return reduceRunningRound(advancedRound, event);
}
