import { MATERIALS } from '../../constants/materials';

/** The gradient across a polished steel cylinder. */
export const CHROME_COLORS = [
  MATERIALS.steelDark,
  MATERIALS.steelLight,
  MATERIALS.steel,
  MATERIALS.steel,
  MATERIALS.steelDark,
];

export const COPPER_COLORS = ['#9c5228', '#f0b184', '#c9763f', '#8a4520'];
