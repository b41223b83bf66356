import { memo } from 'react';

import { MATERIALS } from '../../../constants/materials';
import { TULIP_MOVES } from '../../../domain/latteArt/pourMoves';
import { getVariedLayers } from '../../../domain/latteArt/variedPour';
import { FoamPattern } from '../../parts/FoamPattern';
import { mapColor, mapRange } from '../../svg/interpolation';

/** The foam depth that holds a pattern. */
export const IDEAL_FOAM_DEPTH_CM = { min: 0.5, max: 1 };

const DEPTHS_CM = [0.1, IDEAL_FOAM_DEPTH_CM.min, IDEAL_FOAM_DEPTH_CM.max, 2];
const EDGE_COLORS = [MATERIALS.cremaLight, MATERIALS.crema, MATERIALS.crema, MATERIALS.foam];

/** The same tulip, poured with milk that leaves `foamDepthCm` of foam. A child of CupTop. */
export const TexturedTulip = memo(function TexturedTulip({ foamDepthCm }) {
  const mapDepth = (outputs) => mapRange(foamDepthCm, DEPTHS_CM, outputs);
  const layers = getVariedLayers(TULIP_MOVES, {
    foamScale: mapDepth([0.62, 0.95, 1, 1.05]),
    pushScale: mapDepth([1.9, 1.15, 0.9, 0.05]),
    cutScale: mapDepth([1.5, 1.1, 0.9, 0]),
    swirlAngle: mapDepth([1.3, 0, 0, 0.35]),
  });
  return (
    <FoamPattern
      layers={layers}
      opacity={mapDepth([0.35, 1, 1, 1])}
      edgeWidth={mapDepth([4, 1.3, 1.3, 6])}
      edgeColor={mapColor(foamDepthCm, DEPTHS_CM, EDGE_COLORS)}
    />
  );
});
