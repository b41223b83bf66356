import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { createCirclesPath } from '../svg/paths';
import { Shaded } from '../svg/Shaded';

/** The radius of the drink's surface, in the cup's own units. */
export const CUP_SURFACE_RADIUS = 100;

const SURFACE_PATH = createCirclesPath([{ x: 0, y: 0, radius: CUP_SURFACE_RADIUS }]);
const CREMA_COLORS = ['#c6843f', '#c6843f', '#bd7937', MATERIALS.cremaDark, '#783c1a'];
const { porcelain, porcelainEdge, porcelainShade, shadow } = MATERIALS;

const Crockery = memo(function Crockery({ hasSaucer }) {
  return (
    <>
      {hasSaucer ? (
        <>
          <Circle cx={2} cy={4} r={136} fill={shadow} />
          <Shaded
            as={Circle}
            r={136}
            colors={[porcelain, porcelainShade]}
            direction="diagonal"
            stroke={porcelainEdge}
          />
          <Shaded as={Circle} r={128} colors={[porcelainShade, porcelain]} direction="diagonal" />
        </>
      ) : null}
      <Circle cx={4} cy={6} r={113} fill={shadow} />
      <Rect x={108} y={-9} width={44} height={28} rx={13} fill={shadow} />
      <Shaded
        as={Rect}
        x={100}
        y={-14}
        width={50}
        height={28}
        rx={13}
        colors={[porcelain, porcelain, porcelainShade]}
        stroke={porcelainEdge}
      />
      <Circle r={113} fill={porcelain} stroke={porcelainEdge} />
      <Shaded as={Circle} r={105} colors={[porcelainEdge, porcelainShade]} direction="diagonal" />
    </>
  );
});

/**
 * A cup from above, centered on the origin, with its handle to the right (to x 152). The cup's
 * radius is 113 and the saucer's is 136. `colors` shade the drink from its center to its edge, and
 * `children` are clipped to its surface.
 */
export function CupTop({ transform, hasSaucer = true, colors = CREMA_COLORS, children }) {
  return (
    <G transform={transform}>
      <Crockery hasSaucer={hasSaucer} />
      <Shaded d={SURFACE_PATH} colors={colors} direction="radial" />
      <Clip d={SURFACE_PATH}>{children}</Clip>
      <Path
        d="M-88-32A94 94 0 0 1-47-81"
        fill="none"
        stroke={MATERIALS.highlight}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
