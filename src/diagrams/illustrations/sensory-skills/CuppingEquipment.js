import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean, ROAST } from '../../parts/Bean';
import { Cup } from '../../parts/Cup';
import { GooseneckKettle } from '../../parts/GooseneckKettle';
import { Shaded } from '../../svg/Shaded';
import { CuppingSpoon } from './CuppingSpoon';

const SHELF_Y = 92;
// Each bean is `[x, y, rotation]`, from the back of the tray to the front.
const TRAY_BEANS = [
  [-7, -24, 60],
  [8, -25, -50],
  [-17, -16, -70],
  [0, -16, 20],
  [17, -16, 70],
];
const RINSE_LAYERS = [{ colors: [MATERIALS.water, MATERIALS.waterDark], fraction: 0.7 }];

/** The roasted sample, standing on (`x`, `y`). */
export const SampleTray = memo(function SampleTray({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={29} ry={3} fill={MATERIALS.shadow} />
      {TRAY_BEANS.map(([beanX, beanY, rotation], index) => (
        <Bean key={index} x={beanX} y={beanY} size={19} rotation={rotation} roast={ROAST.light} />
      ))}
      <Shaded d="M-33-15H33L26-2q-1 2-4 2h-44q-3 0-4-2z" colors={['#5688ad', '#2f5878']} />
    </G>
  );
});

/** A glass of rinse water, standing on (`x`, `y`). */
export const RinseGlass = memo(function RinseGlass({ x, y, hasSpoon }) {
  return (
    <G>
      {hasSpoon ? (
        <CuppingSpoon transform={`translate(${x - 3} ${y - 22}) rotate(-78) scale(0.68)`} />
      ) : null}
      <G opacity={0.8}>
        <Cup x={x} y={y} width={46} height={60} layers={RINSE_LAYERS} isTumbler />
      </G>
    </G>
  );
});

/** The kettle on its shelf or, with `isPouring`, above the bowl with a stream down to `streamEndY`. */
export function KettleStation({ isPouring, streamEndY }) {
  return (
    <G>
      <Path
        d={`M16 ${SHELF_Y}v22l18-17`}
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={3}
      />
      <Shaded
        as={Rect}
        x={-4}
        y={SHELF_Y}
        width={100}
        height={6}
        rx={2}
        colors={[MATERIALS.woodLight, MATERIALS.wood]}
      />
      {isPouring ? (
        <G>
          <Path
            d={`M138 56q10 8 11 40V${streamEndY}`}
            fill="none"
            stroke={MATERIALS.water}
            strokeWidth={4}
          />
          <GooseneckKettle x={138} y={56} scale={0.72} tiltDegrees={20} />
        </G>
      ) : (
        <GooseneckKettle x={112} y={47.5} scale={0.72} tiltDegrees={0} />
      )}
    </G>
  );
}
