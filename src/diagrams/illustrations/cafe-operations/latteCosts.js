import { MATERIALS } from '../../../constants/materials';
import { calculateMarginPct, calculateMarkupPct } from '../../../domain/blend/margin';
import { formatFixed } from '../../../domain/numbers/decimal';

const GOODS = [
  { label: 'Coffee', amountMinor: 43, colors: [MATERIALS.coffee, MATERIALS.espresso] },
  { label: 'Milk', amountMinor: 30, colors: [MATERIALS.milk, MATERIALS.milkShade] },
  { label: 'Cup, lid', amountMinor: 15, colors: [MATERIALS.steel, MATERIALS.steelDark] },
];
const OVERHEADS = [
  { label: 'Wages', amountMinor: 105, colors: [MATERIALS.crema, MATERIALS.cremaDark] },
  { label: 'Rent, bills', amountMinor: 80, colors: [MATERIALS.foam, MATERIALS.cremaLight] },
];
const PROFIT_COLORS = [MATERIALS.leafLight, MATERIALS.leaf];
const LOSS_COLORS = [MATERIALS.cherryLight, MATERIALS.cherry];
const HIGH_PRICE_MINOR = 420;
const HEALTHY_PROFIT_MINOR = 40;

const sumAmounts = (shares) => shares.reduce((sum, share) => sum + share.amountMinor, 0);
const GOODS_MINOR = sumAmounts(GOODS);
const TOTAL_COST_MINOR = GOODS_MINOR + sumAmounts(OVERHEADS);

/** Formats an amount with no currency symbol: 295 is "2.95". */
export const formatPrice = (amountMinor) => formatFixed(amountMinor / 100, 2);

/** Returns the `costs` of a latte from the bottom of the cup up, and the profit or loss `result`. */
export function splitPrice(priceMinor) {
  const profitMinor = priceMinor - TOTAL_COST_MINOR;
  const isLoss = profitMinor < 0;
  return {
    costs: [...GOODS, ...OVERHEADS],
    result: {
      label: isLoss ? 'Loss' : 'Profit',
      amountMinor: Math.abs(profitMinor),
      colors: isLoss ? LOSS_COLORS : PROFIT_COLORS,
      isLoss,
    },
  };
}

function explainPrice(priceMinor) {
  const profitMinor = priceMinor - TOTAL_COST_MINOR;
  if (profitMinor < 0)
    return 'The price covers the ingredients, but wages and rent overflow it. Every cup loses money.';
  if (profitMinor < HEALTHY_PROFIT_MINOR)
    return `After wages and rent, that leaves only ${formatPrice(profitMinor)}. One remake wipes out several sales.`;
  if (priceMinor < HIGH_PRICE_MINOR)
    return 'Costs barely move as the price rises, so the extra is profit. There is room for waste and repairs.';
  return 'Good money on each cup, but only if guests keep coming. Sell fewer, and each cup must carry more of the rent.';
}

export function getPriceCaption(priceMinor) {
  const sale = { priceMinor, costMinor: GOODS_MINOR };
  return {
    title: `${calculateMarginPct(sale)}% margin, ${calculateMarkupPct(sale)}% markup`,
    text: explainPrice(priceMinor),
  };
}
