import { ROUND_DURATION_MS } from './tickets';

/** Returns the tickets that have arrived and are not served, oldest first. */
export function getQueuedTickets(round) {
  return round.tickets.filter(
    (ticket) => ticket.arrivalMs <= round.elapsedMs && ticket.servedAtMs === null
  );
}

/** Returns the selected ticket, or else the oldest, or null when the queue is empty. */
export function getActiveTicket(round) {
  const queuedTickets = getQueuedTickets(round);
  const selectedTicket = queuedTickets.find((ticket) => ticket.number === round.selectedNumber);
  return selectedTicket ?? queuedTickets[0] ?? null;
}

export function getServedTickets(round) {
  return round.tickets.filter((ticket) => ticket.servedAtMs !== null);
}

export function getRemainingSeconds(round) {
  return Math.ceil((ROUND_DURATION_MS - round.elapsedMs) / 1000);
}
