import { MATERIALS } from '../../constants/materials';

/** One color for each component index. Neighbors contrast, on light and dark surfaces. */
export const BEAN_COLORS = [
  MATERIALS.crema,
  MATERIALS.leafLight,
  MATERIALS.cherryLight,
  MATERIALS.waterDark,
  MATERIALS.honey,
  MATERIALS.coffeeLight,
  MATERIALS.greenBeanLight,
  MATERIALS.heat,
  MATERIALS.steelDark,
  MATERIALS.leaf,
];
