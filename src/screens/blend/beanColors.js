import { MATERIALS } from '../../constants/materials';

/** One color for each component index. Neighbors contrast, on light and dark surfaces. */
export const BEAN_COLORS = [
  MATERIALS.crema,
  MATERIALS.cherryLight,
  MATERIALS.waterDark,
  MATERIALS.honey,
  MATERIALS.coffeeLight,
  MATERIALS.greenBean,
  MATERIALS.heat,
  MATERIALS.water,
  MATERIALS.leaf,
  MATERIALS.steel,
];
