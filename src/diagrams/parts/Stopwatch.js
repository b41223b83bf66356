import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Label } from '../svg/Label';
import { createSectorPath } from '../svg/polar';
import { Shaded } from '../svg/Shaded';

const DIAL_RING = { innerRadius: 23, outerRadius: 35 };

/**
 * A dial of radius 42 centered on (`x`, `y`), which turns once in `dialSeconds`. `targetRange`
 * (`{ min, max }`, in seconds) is green, and the rest of the elapsed time is `elapsedColor`.
 */
export function Stopwatch({
  x,
  y,
  scale = 1,
  seconds,
  targetRange,
  dialSeconds = 60,
  elapsedColor = MATERIALS.cremaLight,
}) {
  const getDegrees = (timeSeconds) => (360 * timeSeconds) / dialSeconds;
  const createArcPath = ({ min, max }) =>
    createSectorPath({ ...DIAL_RING, startDegrees: getDegrees(min), endDegrees: getDegrees(max) });
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-3-40v-6h-5v-6H8v6H3v6zM27-32l5-6 6 5-5 6z" fill={MATERIALS.steelDark} />
      <Shaded
        as={Circle}
        r={42}
        colors={[MATERIALS.steel, MATERIALS.steelDark]}
        direction="diagonal"
      />
      <Circle r={37} fill={MATERIALS.porcelain} />
      <Path d={createArcPath({ min: 0, max: seconds })} fill={elapsedColor} />
      <Path d={createArcPath(targetRange)} fill={MATERIALS.leafLight} />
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
        transform={`rotate(${getDegrees(seconds)})`}
      />
      <Label x={0} y={0} size={16} color={MATERIALS.ink} isStrong>{`${seconds} s`}</Label>
    </G>
  );
}
