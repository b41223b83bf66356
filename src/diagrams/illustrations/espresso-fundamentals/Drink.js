import { memo } from 'react';
import { G } from 'react-native-svg';

import { Cup } from '../../parts/Cup';
import { IceCubes } from '../../parts/IceCubes';

const ICE_SURFACE_Y = -122;

/** One of DRINKS in its cup, standing on (`x`, `y`). */
export const Drink = memo(function Drink({ drink, x, y, scale }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Cup x={0} y={0} {...drink.cup} layers={drink.layers}>
        {drink.hasIce ? <IceCubes surfaceY={ICE_SURFACE_Y} /> : null}
      </Cup>
    </G>
  );
});
