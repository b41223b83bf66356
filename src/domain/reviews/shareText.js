import { formatCuppingTotal } from '../cupping/cuppingScore';
import { describeRating, STAR_VALUES } from './rating';

/** Returns the message that goes with a shared card. `cuppingSession` may be undefined. */
export function createShareText({ cafe, coffee, stars, notes }, cuppingSession) {
  const starGlyphs = STAR_VALUES.map((value) => (value <= stars ? '★' : '☆')).join('');
  return [
    coffee ? `${coffee} at ${cafe}` : cafe,
    `${starGlyphs} ${describeRating(stars)}`,
    cuppingSession && `Cupped at ${formatCuppingTotal(cuppingSession.total)} points`,
    notes && `\n${notes}`,
  ]
    .filter(Boolean)
    .join('\n');
}
