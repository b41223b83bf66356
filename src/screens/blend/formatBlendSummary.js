import { calculateBlendCosting } from '../../domain/blend/blendCost';
import { formatMoney } from '../../domain/blend/money';

/** "$0.43 a shot, sells at $1.44" */
export function formatBlendSummary(blend) {
  const { costPerShotMinor, sellPriceMinor } = calculateBlendCosting(blend);
  return `${formatMoney(costPerShotMinor, blend.currency)} a shot, sells at ${formatMoney(sellPriceMinor, blend.currency)}`;
}
