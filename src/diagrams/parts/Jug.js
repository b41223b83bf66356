import { Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { Shaded } from '../svg/Shaded';

/** The tip of the spout, in the jug's own units. */
export const JUG_SPOUT = { x: -68, y: -132 };

const FLOOR_Y = -5;
const RIM_Y = -130;
const MAX_VORTEX_DEPTH = 16;

const BODY_PATH =
  'M-68-132Q-56-130-44-130H46L56-12Q57 0 45 0H-45Q-57 0-56-12L-50-84Q-52-112-68-132z';
const INTERIOR_PATH = 'M-60-128.5H42L51-14Q52-5 43-5H-43Q-52-5-51-14L-45-85Q-47-110-60-128.5z';
const HANDLE_PATH = 'M46-112H74Q86-112 86-100V-44';
const { steel, steelDark, steelLight } = MATERIALS;
const BODY_COLORS = [steelDark, steel, steelLight, steel, steel, steelDark];
const INTERIOR_COLORS = ['#77736d', '#a19d97', '#b9b6b0', '#8f8b85'];

/** Returns the y of `level`, from 0 at the floor to 1 at the rim, in the jug's own units. */
export function getJugLevelY(level) {
  return FLOOR_Y + (RIM_Y - FLOOR_Y) * level;
}

function getLiquidPath(level, vortex) {
  const depth = vortex * MAX_VORTEX_DEPTH;
  const edgeY = getJugLevelY(level) - depth / 2;
  return `M-70 ${edgeY}H-52c24 0 28 ${depth} 52 ${depth}s28 ${-depth} 52 ${-depth}H70V0H-70z`;
}

/**
 * A steel milk jug with its spout to the left. The origin is the center of its base, and it spans
 * x -68 to 91 and y -132 to 0. With `isCutaway` it shows milk up to `milkLevel` and `foamDepth` of
 * foam above that (both fractions of its height), a `vortex` from 0 to 1, and `children`, clipped
 * to the inside.
 */
export function Jug({
  transform,
  isCutaway = false,
  hasShadow = true,
  milkLevel = 0.45,
  foamDepth = 0,
  vortex = 0,
  milkColor = MATERIALS.milk,
  children,
}) {
  return (
    <G transform={transform}>
      {hasShadow ? <Ellipse cy={1} rx={68} ry={6} fill={MATERIALS.shadow} /> : null}
      <Path d={HANDLE_PATH} fill="none" stroke={steelDark} strokeWidth={10} strokeLinecap="round" />
      <Path d={HANDLE_PATH} fill="none" stroke={steel} strokeWidth={6} strokeLinecap="round" />
      <Shaded
        d={BODY_PATH}
        colors={BODY_COLORS}
        direction="right"
        stroke={steelDark}
        strokeLinejoin="round"
      />
      {isCutaway ? (
        <Clip d={INTERIOR_PATH}>
          <Shaded d={INTERIOR_PATH} colors={INTERIOR_COLORS} direction="right" />
          {foamDepth > 0 ? (
            <Path d={getLiquidPath(milkLevel + foamDepth, vortex)} fill={MATERIALS.foam} />
          ) : null}
          {milkLevel > 0 ? (
            <Shaded
              d={getLiquidPath(milkLevel, vortex)}
              colors={[milkColor, milkColor, MATERIALS.milkShade]}
            />
          ) : null}
          {children}
        </Clip>
      ) : (
        <>
          <Path d="M-20-122h9L-15-10h-12z" fill={MATERIALS.highlight} />
          <Path d="M-38-129Q-40-102-49-80M-54-12H54" fill="none" stroke={steelDark} opacity={0.5} />
        </>
      )}
      <Path
        d="M-68-132Q-56-130-44-130H46"
        fill="none"
        stroke={steel}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
