import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Shaded } from '../../svg/Shaded';

const MAX_DRIPPING_FLOW = 0.3;
const FLOW_STOPS = [0, 0.5, 1];

function createDripsPath(x, startY, endY, pitch) {
  const dripCount = Math.floor((endY - startY) / pitch);
  return Array.from(
    { length: dripCount },
    (_, index) => `M${x} ${startY + (index + 0.4) * pitch}c5 7 3 10 0 10s-5-3 0-10z`
  ).join('');
}

/**
 * Espresso leaving a bottomless basket whose base is centered on (`x`, `y`). `flow` runs from 0
 * (dark drips) to 1 (a pale gush), and `offsetX` moves the stream off center.
 */
export function EspressoStream({ x, y, halfWidth, endY, flow, offsetX = 0 }) {
  const streamX = x + offsetX;
  const radius = mapRange(flow, [MAX_DRIPPING_FLOW, 0.5, 1], [0.9, 1.8, 5.5]);
  const neckY = y + mapRange(flow, FLOW_STOPS, [9, 28, 40]);
  const isDripping = flow < MAX_DRIPPING_FLOW;
  const tailY = isDripping ? neckY : endY + 1;
  const darkColor = mapColor(flow, FLOW_STOPS, [
    MATERIALS.coffee,
    MATERIALS.coffee,
    MATERIALS.crema,
  ]);
  const lightColor = mapColor(flow, FLOW_STOPS, [
    MATERIALS.coffeeLight,
    MATERIALS.crema,
    MATERIALS.cremaLight,
  ]);
  const d = [
    `M${x - halfWidth} ${y}`,
    `C${x - halfWidth} ${y + 7} ${streamX - radius} ${y + 4} ${streamX - radius} ${neckY}`,
    `V${tailY}h${2 * radius}V${neckY}`,
    `C${streamX + radius} ${y + 4} ${x + halfWidth} ${y + 7} ${x + halfWidth} ${y}z`,
  ].join('');

  return (
    <G>
      <Shaded
        d={d}
        colors={[darkColor, lightColor, darkColor, lightColor, darkColor]}
        direction="right"
      />
      {isDripping ? (
        <Path
          d={createDripsPath(
            streamX,
            neckY,
            endY,
            mapRange(flow, [0, MAX_DRIPPING_FLOW], [52, 14])
          )}
          fill={lightColor}
        />
      ) : null}
    </G>
  );
}
