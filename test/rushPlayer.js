import { createSeededRandom } from '../src/domain/random/seededRandom';
import { moveItem } from '../src/domain/rush/moveItem';
import { getActiveTicket } from '../src/domain/rush/queue';
import { createRound, reduceRound } from '../src/domain/rush/round';
import { findViolatedRuleIds } from '../src/domain/rush/rules';

/** Assumed durations: reading a ticket, finding and dragging one card, and pressing Serve. */
export const PLAYER_PROFILES = {
  practiced: { readMs: 1500, dragMs: 1500, serveMs: 600 },
  improving: { readMs: 2500, dragMs: 2300, serveMs: 900 },
  beginner: { readMs: 4000, dragMs: 3200, serveMs: 1200 },
};

/** Returns a shortest list of `{ stepId, fromIndex, toIndex }` that makes `stepIds` valid. */
export function findShortestMoves(drinkId, stepIds) {
  const searchQueue = [{ order: stepIds, moves: [] }];
  const visitedOrders = new Set([stepIds.join()]);
  for (const { order, moves } of searchQueue) {
    if (findViolatedRuleIds(drinkId, order).length === 0) return moves;
    order.forEach((stepId, fromIndex) => {
      order.forEach((_, toIndex) => {
        const nextOrder = moveItem(order, stepId, toIndex);
        if (visitedOrders.has(nextOrder.join())) return;
        visitedOrders.add(nextOrder.join());
        searchQueue.push({ order: nextOrder, moves: [...moves, { stepId, fromIndex, toIndex }] });
      });
    });
  }
  throw new Error(`The rules of drinkId ${drinkId} allow no order of ${stepIds}`);
}

/** Plays the timed round of `seed`, oldest ticket first, and returns the finished round. */
export function simulateRound(seed, { readMs, dragMs, serveMs }, findMoves = findShortestMoves) {
  let round = createRound({
    isPractice: false,
    nowMs: 0,
    getRandomNumber: createSeededRandom(seed),
  });
  let nowMs = 0;

  function dispatchAfter(delayMs, event) {
    nowMs += delayMs;
    round = reduceRound(round, { ...event, nowMs });
  }

  while (round.status === 'running') {
    const ticket = getActiveTicket(round);
    if (ticket === null) {
      dispatchAfter(100, { type: 'tick' });
      continue;
    }
    dispatchAfter(readMs, { type: 'dismiss' });
    for (const move of findMoves(ticket.drinkId, ticket.stepIds)) {
      dispatchAfter(dragMs, { type: 'move', ticketNumber: ticket.number, ...move });
    }
    dispatchAfter(serveMs, { type: 'serve' });
  }
  return round;
}
