import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { useTheme } from '../../context/theme';
import { Clip } from '../svg/Clip';
import { createCirclesPath, createLinePath } from '../svg/paths';

const RIM_WIDTH_PER_RADIUS = 0.08;

/** Returns the wedge between the two tangents from `target` to the lens. */
function getBeamPath({ x, y, radius }, target) {
  const direction = Math.atan2(target.y - y, target.x - x);
  const spread = Math.acos(radius / Math.hypot(target.x - x, target.y - y));
  const tangentPoints = [direction - spread, direction + spread].map((angle) => [
    x + radius * Math.cos(angle),
    y + radius * Math.sin(angle),
  ]);
  return createLinePath([tangentPoints[0], [target.x, target.y], tangentPoints[1]]);
}

function Beam({ lens, target }) {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={getBeamPath(lens, target)}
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
    </>
  );
}

/**
 * A lens centered on (`x`, `y`). `children` are clipped to it, with the origin at its center.
 * `target` (`{ x, y }`, outside the lens) adds a beam to the point that is magnified.
 */
export function Magnifier({
  x,
  y,
  radius,
  target,
  backgroundColor = MATERIALS.porcelainShade,
  rimColor = MATERIALS.steelDark,
  children,
}) {
  const lensPath = createCirclesPath([{ x: 0, y: 0, radius }]);
  const rimWidth = radius * RIM_WIDTH_PER_RADIUS;
  return (
    <>
      {target ? <Beam lens={{ x, y, radius }} target={target} /> : null}
      <G transform={`translate(${x} ${y})`}>
        <Path d={lensPath} fill={backgroundColor} />
        <Clip d={lensPath}>{children}</Clip>
        <Path d={lensPath} fill="none" stroke={rimColor} strokeWidth={rimWidth} />
        <Path d={lensPath} fill="none" stroke={MATERIALS.steelLight} strokeWidth={rimWidth * 0.3} />
      </G>
    </>
  );
}
