import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { SHOT_WINDOW } from '../../../domain/shots/shotTime';
import { Chocolate, HoneyJar, Lemon } from '../../parts/Foods';
import { Clip } from '../../svg/Clip';
import { Label } from '../../svg/Label';
import { createLinePath, createRoundedRectPath } from '../../svg/paths';
import { RegionLabel } from '../../svg/RegionLabel';
import { Shaded } from '../../svg/Shaded';
import { getBalancedSeconds, SECONDS_RANGE, YIELD_RANGE_G } from './tasteModel';

/** The canvas positions of the ends of SECONDS_RANGE and YIELD_RANGE_G. */
export const MAP_REGION = { left: 48, top: 16, right: 286, bottom: 196 };

const FRAME_PATH = createRoundedRectPath({ x: 34, y: 2, width: 266, height: 208 });
// One gram beyond each end of YIELD_RANGE_G, so that the band reaches the frame.
const BAND_YIELDS_G = [YIELD_RANGE_G[0] - 1, YIELD_RANGE_G[1] + 1];

/** Returns the canvas position of a shot. It is not clamped to MAP_REGION. */
export function getMapPoint({ seconds, yieldG }) {
  const { left, top, right, bottom } = MAP_REGION;
  const timeFraction = (seconds - SECONDS_RANGE[0]) / (SECONDS_RANGE[1] - SECONDS_RANGE[0]);
  const yieldFraction = (yieldG - YIELD_RANGE_G[0]) / (YIELD_RANGE_G[1] - YIELD_RANGE_G[0]);
  return { x: left + timeFraction * (right - left), y: bottom - yieldFraction * (bottom - top) };
}

function getBandEdge(boundIndex) {
  return BAND_YIELDS_G.map((yieldG) => {
    const { x, y } = getMapPoint({ seconds: getBalancedSeconds(yieldG)[boundIndex], yieldG });
    return [x, y];
  });
}

const BAND_PATH = `${createLinePath([...getBandEdge(0), ...getBandEdge(1).reverse()])}z`;
const BAND_ENDS = {
  top: { labelPoint: { x: 134, y: 60 }, jarPoint: { x: 103, y: 18 } },
  bottom: { labelPoint: { x: 200, y: 152 }, jarPoint: { x: 231, y: 193 } },
};
const BITTER_PATH = `${createLinePath([...getBandEdge(1), [320, 0], [320, 211]])}z`;

function Landmark({ Food, x, y, label, handle }) {
  return (
    <G>
      <Food x={x} y={y} size={40} />
      <RegionLabel x={x} y={y + 31} label={label} handle={handle} color={MATERIALS.ink} isStrong />
    </G>
  );
}

/** Its label and jar are at the end of the band that is farther from `handle`. */
function BalancedBand({ handle }) {
  const isHandleHigh = handle.y < (MAP_REGION.top + MAP_REGION.bottom) / 2;
  const { labelPoint, jarPoint } = isHandleHigh ? BAND_ENDS.bottom : BAND_ENDS.top;
  return (
    <G>
      <Shaded d={BITTER_PATH} colors={['#c2946c', '#e2c4a4']} />
      <Path d={BAND_PATH} fill="#bcd9ae" stroke={MATERIALS.milk} strokeWidth={2} />
      <G transform={`translate(${labelPoint.x} ${labelPoint.y}) rotate(54)`}>
        <Label x={0} y={0} color={MATERIALS.ink} isStrong>
          Balanced
        </Label>
      </G>
      <HoneyJar {...jarPoint} size={27} />
    </G>
  );
}

const Axes = memo(function Axes() {
  return (
    <G>
      {[30, 36, 42].map((yieldG) => (
        <Label
          key={yieldG}
          x={30}
          y={getMapPoint({ seconds: 0, yieldG }).y}
          anchor="end"
        >{`${yieldG} g`}</Label>
      ))}
      {Object.values(SHOT_WINDOW).map((seconds) => {
        const { x } = getMapPoint({ seconds, yieldG: 0 });
        return (
          <G key={seconds}>
            <Path
              d={`M${x} 2V210`}
              stroke={MATERIALS.ink}
              strokeOpacity={0.35}
              strokeDasharray="3 4"
            />
            <Label x={x} y={222}>{`${seconds} s`}</Label>
          </G>
        );
      })}
      <Label x={36} y={222} anchor="start" isStrong>
        Coarser
      </Label>
      <Label x={298} y={222} anchor="end" isStrong>
        Finer
      </Label>
    </G>
  );
});

/** Shot time across and yield up. Channeling removes the balanced band. */
export function TasteMap({ handle, isChanneling }) {
  return (
    <G>
      <Clip d={FRAME_PATH}>
        <Shaded d={FRAME_PATH} colors={['#f3df7d', '#f6e7ac', '#c99e78']} direction="right" />
        {isChanneling ? null : <BalancedBand handle={handle} />}
      </Clip>
      <Axes />
      <Landmark Food={Lemon} x={70} y={160} label="Sour" handle={handle} />
      <Landmark Food={Chocolate} x={262} y={36} label="Bitter" handle={handle} />
    </G>
  );
}
