import { MATERIALS } from '../../constants/materials';

/** The fill and outline of a white cup or sheet of paper. */
export const PORCELAIN_PROPS = {
  fill: MATERIALS.porcelain,
  stroke: MATERIALS.porcelainEdge,
  strokeWidth: 1.5,
};
