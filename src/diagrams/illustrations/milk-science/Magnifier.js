import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Clip } from '../../svg/Clip';
import { createCirclesPath, createLinePath } from '../../svg/paths';

export const LENS_RADIUS = 88;

const CENTER = { x: 206, y: 94 };
const LENS_PATH = createCirclesPath([{ x: 0, y: 0, radius: LENS_RADIUS }]);

/** Returns the wedge between the two tangents from `target` to the lens. */
function getBeamPath(target) {
  const direction = Math.atan2(target.y - CENTER.y, target.x - CENTER.x);
  const spread = Math.acos(LENS_RADIUS / Math.hypot(target.x - CENTER.x, target.y - CENTER.y));
  const tangentPoints = [direction - spread, direction + spread].map((angle) => [
    CENTER.x + LENS_RADIUS * Math.cos(angle),
    CENTER.y + LENS_RADIUS * Math.sin(angle),
  ]);
  return createLinePath([tangentPoints[0], [target.x, target.y], tangentPoints[1]]);
}

/** A lens at the canvas's top right that enlarges `target`. `children` are centered in it. */
export function Magnifier({ target, backgroundColor, children }) {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={getBeamPath(target)}
        fill={colors.accent}
        fillOpacity={0.12}
        stroke={colors.accent}
        strokeWidth={0.7}
      />
      <Circle
        cx={target.x}
        cy={target.y}
        r={4}
        fill={MATERIALS.milk}
        stroke={MATERIALS.ink}
        strokeWidth={1.5}
      />
      <G transform={`translate(${CENTER.x} ${CENTER.y})`}>
        <Path d={LENS_PATH} fill={backgroundColor} />
        <Clip d={LENS_PATH}>{children}</Clip>
        <Path d={LENS_PATH} fill="none" stroke={MATERIALS.steelDark} strokeWidth={7} />
        <Path d={LENS_PATH} fill="none" stroke={MATERIALS.steelLight} strokeWidth={2} />
      </G>
    </>
  );
}
