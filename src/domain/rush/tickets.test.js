import fc from 'fast-check';

import { createSeededRandom } from '../random/seededRandom';
import { RUSH_DRINKS } from './menu';
import { findViolatedRuleIds } from './rules';
import { createPracticeTickets, createTimedTickets } from './tickets';

const timedArbitrary = fc.nat().map((seed) => createTimedTickets(createSeededRandom(seed)));
const practiceArbitrary = fc.nat().map((seed) => createPracticeTickets(createSeededRandom(seed)));
const ticketsArbitrary = fc.oneof(timedArbitrary, practiceArbitrary);

test('the first order arrives at 0 s', () => {
  fc.assert(fc.property(timedArbitrary, (tickets) => tickets[0].arrivalMs === 0));
});

test('an order arrives every 6 to 12 s', () => {
  fc.assert(
    fc.property(timedArbitrary, (tickets) =>
      tickets.slice(1).every((ticket, index) => {
        const gapMs = ticket.arrivalMs - tickets[index].arrivalMs;
        return gapMs >= 6000 && gapMs <= 12000;
      })
    )
  );
});

test('the last order arrives in the final 12 s', () => {
  fc.assert(
    fc.property(timedArbitrary, (tickets) => {
      const { arrivalMs } = tickets[tickets.length - 1];
      return arrivalMs >= 78000 && arrivalMs < 90000;
    })
  );
});

test('a timed round includes all 10 drinks', () => {
  fc.assert(
    fc.property(
      timedArbitrary,
      (tickets) => new Set(tickets.map(({ drinkId }) => drinkId)).size === 10
    )
  );
});

test('cards are never dealt in a valid order', () => {
  fc.assert(
    fc.property(ticketsArbitrary, (tickets) =>
      tickets.every(({ drinkId, stepIds }) => findViolatedRuleIds(drinkId, stepIds).length > 0)
    )
  );
});

test("each ticket holds exactly its drink's steps", () => {
  fc.assert(
    fc.property(ticketsArbitrary, (tickets) => {
      for (const { drinkId, stepIds } of tickets) {
        expect([...stepIds].sort()).toEqual([...RUSH_DRINKS[drinkId].stepIds].sort());
      }
    })
  );
});
