import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { SCALDING_LIMIT_C, TARGET_BAND_C } from '../../../domain/steaming/milk';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { getPolarPoint } from '../../svg/polar';
import { Shaded } from '../../svg/Shaded';

const MAX_SCALE_C = 80;
const LABELED_TEMPERATURES_C = [10, 30, 50, 70];
const BAND_RADIUS = 43;

const getAngle = (temperatureC) => mapRange(temperatureC, [0, MAX_SCALE_C], [-130, 130]);

function getDialPoint(temperatureC, radius) {
  const { x, y } = getPolarPoint(radius, getAngle(temperatureC));
  return [x, y];
}

function getBandPath(minC, maxC) {
  return `M${getDialPoint(minC, BAND_RADIUS)}A${BAND_RADIUS} ${BAND_RADIUS} 0 0 1 ${getDialPoint(maxC, BAND_RADIUS)}`;
}

const TICKS_PATH = Array.from(
  { length: MAX_SCALE_C / 5 + 1 },
  (_, index) =>
    `M${getDialPoint(index * 5, index % 2 === 0 ? 39 : 43)}L${getDialPoint(index * 5, 47)}`
).join('');

/** A dial of radius 53, centered on (`x`, `y`), on a probe that ends `probeLength` below that. */
export function DialThermometer({ x, y, probeLength, temperatureC }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d={`M-2.5 0V${probeLength - 8}L0 ${probeLength}l2.5-8V0z`}
        fill={MATERIALS.steelLight}
        stroke={MATERIALS.iron}
        strokeWidth={0.8}
      />
      <Shaded
        as={Circle}
        r={53}
        colors={[MATERIALS.steelLight, MATERIALS.steelDark]}
        direction="diagonal"
        stroke={MATERIALS.steelDark}
      />
      <Circle r={48} fill={MATERIALS.porcelain} />
      <Path
        d={getBandPath(TARGET_BAND_C.min, TARGET_BAND_C.max)}
        fill="none"
        stroke={MATERIALS.leafLight}
        strokeWidth={9}
      />
      <Path
        d={getBandPath(SCALDING_LIMIT_C, MAX_SCALE_C)}
        fill="none"
        stroke={MATERIALS.cherryLight}
        strokeWidth={9}
      />
      <Path d={TICKS_PATH} stroke={MATERIALS.ink} />
      {LABELED_TEMPERATURES_C.map((labelC) => {
        const [labelX, labelY] = getDialPoint(labelC, 28);
        return (
          <Label key={labelC} x={labelX} y={labelY} color={MATERIALS.ink}>
            {String(labelC)}
          </Label>
        );
      })}
      <Label x={0} y={35} color={MATERIALS.ink} isStrong>
        °C
      </Label>
      <Path
        d="M-2.2 9 0-45 2.2 9z"
        fill={MATERIALS.cherry}
        transform={`rotate(${getAngle(temperatureC)})`}
      />
      <Circle r={4} fill={MATERIALS.iron} />
    </G>
  );
}
