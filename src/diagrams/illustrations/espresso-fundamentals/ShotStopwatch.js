import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { SHOT_WINDOW } from '../../../domain/shots/shotTime';
import { Label } from '../../svg/Label';
import { createSectorPath } from '../../svg/polar';
import { Shaded } from '../../svg/Shaded';

const DEGREES_PER_SECOND = 6;
const DIAL_RING = { innerRadius: 23, outerRadius: 35 };
const WINDOW_PATH = createSectorPath({
  ...DIAL_RING,
  startDegrees: SHOT_WINDOW.min * DEGREES_PER_SECOND,
  endDegrees: SHOT_WINDOW.max * DEGREES_PER_SECOND,
});

/** A 60-second dial centered on (`x`, `y`), with the target shot times in green. */
export function ShotStopwatch({ x, y, seconds }) {
  const degrees = seconds * DEGREES_PER_SECOND;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-3-40v-6h-5v-6H8v6H3v6zM27-32l5-6 6 5-5 6z" fill={MATERIALS.steelDark} />
      <Shaded
        as={Circle}
        r={42}
        colors={[MATERIALS.steel, MATERIALS.steelDark]}
        direction="diagonal"
      />
      <Circle r={37} fill={MATERIALS.porcelain} />
      <Path
        d={createSectorPath({ ...DIAL_RING, startDegrees: 0, endDegrees: degrees })}
        fill={MATERIALS.cremaLight}
      />
      <Path d={WINDOW_PATH} fill={MATERIALS.leaf} opacity={0.85} />
      <Circle
        r={33}
        fill="none"
        stroke={MATERIALS.iron}
        strokeWidth={4}
        strokeDasharray="1 16.28"
      />
      <Path
        d="M0-21V-36"
        stroke={MATERIALS.cherry}
        strokeWidth={3}
        strokeLinecap="round"
        transform={`rotate(${degrees})`}
      />
      <Label x={0} y={0} size={15} color={MATERIALS.ink} isStrong>{`${seconds} s`}</Label>
    </G>
  );
}
