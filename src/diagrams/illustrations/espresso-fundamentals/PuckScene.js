import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { CANVAS_WIDTH } from '../../Canvas';
import { GroundsLayer } from '../../parts/GroundsLayer';
import { CHROME_COLORS } from '../../parts/metalColors';
import { Portafilter } from '../../parts/Portafilter';
import { Arrow } from '../../svg/Arrow';
import { Clip } from '../../svg/Clip';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createRoundedRectPath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { EspressoStream } from './EspressoStream';

export const MAX_TILT_DEGREES = 10;
export const PUCK_SCENE_HEIGHT = 270;

const PANEL_PATH = createRoundedRectPath({ width: CANVAS_WIDTH, height: PUCK_SCENE_HEIGHT });
const BASKET = { x: 140, y: 118, scale: 3.1 };
const BASE_Y = BASKET.y + 27 * BASKET.scale;
// The puck's coordinates are canvas units from the center of the basket's rim.
const PUCK = { surfaceY: 22, bottomY: 74 };
const FLOW_XS = [-70, -42, -14, 14, 42, 70];

const Tamper = memo(function Tamper() {
  return (
    <G>
      <Shaded
        d="M-17-24c4-18 2-26-7-38-8-12-2-28 24-28s32 16 24 28c-9 12-11 20-7 38z"
        colors={[MATERIALS.wood, MATERIALS.woodLight, MATERIALS.wood, MATERIALS.woodDark]}
        direction="right"
      />
      <Shaded
        d="M-83 0v-13c30-1 52-4 63-14h40c11 10 33 13 63 14V0z"
        colors={CHROME_COLORS}
        direction="right"
        stroke={MATERIALS.steelDark}
      />
      <Path d="M-83-11H83" stroke={MATERIALS.highlight} strokeWidth={1.5} />
    </G>
  );
});

const Grounds = memo(function Grounds() {
  return (
    <G transform="scale(1.5)">
      <GroundsLayer x={-66} y={0} width={132} height={50} />
    </G>
  );
});

function Puck({ tiltDegrees, isChanneling }) {
  const slope = Math.tan((tiltDegrees * Math.PI) / 180);
  const side = Math.sign(tiltDegrees);
  const severity = Math.abs(tiltDegrees) / MAX_TILT_DEGREES;
  return (
    <G transform={`scale(${1 / BASKET.scale})`}>
      <Shaded
        as={Rect}
        x={-86}
        y={0}
        width={172}
        height={44}
        colors={[MATERIALS.water, MATERIALS.waterDark]}
      />
      <G transform={`translate(0 ${PUCK.surfaceY}) rotate(${tiltDegrees})`}>
        <Grounds />
      </G>
      {isChanneling ? (
        <Path
          d={`M${side * 70} ${PUCK.surfaceY + Math.abs(slope) * 70}l${-side * 5} 12 ${side * 8} 11 ${-side * 5} 10 ${side * 2} 14`}
          fill="none"
          stroke={MATERIALS.cremaLight}
          strokeWidth={Math.abs(tiltDegrees) * 1.9}
          strokeLinejoin="round"
        />
      ) : null}
      {FLOW_XS.map((x) => {
        // From -1 at the deepest edge to 1 at the thinnest edge, at the largest tilt.
        const thinness = (x / FLOW_XS.at(-1)) * (tiltDegrees / MAX_TILT_DEGREES);
        const startY = PUCK.surfaceY + slope * x + 1;
        const endY = mapRange(thinness, [-1, 0], [startY + 12, PUCK.bottomY - 9]);
        const drift = tiltDegrees * 1.2 * (1 - Math.abs(thinness));
        return (
          <Arrow
            key={x}
            from={[x, startY]}
            via={[x, (startY + endY) / 2]}
            to={[x + drift, endY]}
            color={isChanneling && thinness >= severity ? MATERIALS.waterDark : MATERIALS.water}
            strokeWidth={mapRange(thinness, [-1, 0, 1], [1.2, 2.6, 4.4])}
          />
        );
      })}
    </G>
  );
}

/** A tamper and its puck. A positive `tiltDegrees` presses the right side thin. */
export function PuckScene({ tiltDegrees, isChanneling }) {
  const { colors } = useTheme();
  const side = Math.sign(tiltDegrees);
  const severity = Math.abs(tiltDegrees) / MAX_TILT_DEGREES;
  const channelX = BASKET.x + side * 68;

  return (
    <Clip d={PANEL_PATH}>
      <Path d={PANEL_PATH} fill={colors.surfaceMuted} />
      <G transform={`translate(${BASKET.x} 99) rotate(${tiltDegrees})`}>
        <Tamper />
      </G>
      <EspressoStream
        x={BASKET.x}
        y={BASE_Y - 1}
        halfWidth={72}
        endY={PUCK_SCENE_HEIGHT}
        flow={0.6 + severity * 0.4}
        offsetX={tiltDegrees * 5}
      />
      {isChanneling ? (
        <Path
          d={`M${channelX} ${BASE_Y}l${side * 52} 38M${channelX} ${BASE_Y}l${side * 32} 56M${channelX} ${BASE_Y}l${side * 10} 50`}
          stroke={MATERIALS.crema}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="14 4 5 5 1 5"
        />
      ) : null}
      <Portafilter {...BASKET} isBottomless>
        <Puck tiltDegrees={tiltDegrees} isChanneling={isChanneling} />
      </Portafilter>
      {isChanneling ? (
        <G>
          <Path
            d={`M${BASKET.x - side * 68} 178v46`}
            stroke={MATERIALS.cremaDark}
            strokeWidth={1.5}
          />
          <Circle cx={BASKET.x - side * 68} cy={178} r={3.5} fill={MATERIALS.milk} />
          <Label x={BASKET.x - side * 68} y={234} color="text" isStrong>
            Under-extracted
          </Label>
        </G>
      ) : null}
    </Clip>
  );
}
