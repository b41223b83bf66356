import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { Shaded } from '../svg/Shaded';
import { GroundsLayer } from './GroundsLayer';
import { CHROME_COLORS } from './metalColors';

const BEAKER_PATH = 'M-52-136H44V-14Q44-6 36-6H-36Q-44-6-44-14V-123z';
const FLOOR_Y = -10;
const DEPTH = 108;
const RAISED_MESH_Y = -127;
const MESH_TRAVEL = 86;
// The rod is drawn shorter than life when raised, so that the press fits a compact frame.
const RAISED_KNOB_Y = -186;
const KNOB_TRAVEL = 24;

/** Returns the y, in the FrenchPress's own units, of a `level` from 0 to 1 in its beaker. */
export const getBeakerY = (level) => FLOOR_Y - level * DEPTH;

function Plunger({ depth }) {
  const meshY = RAISED_MESH_Y + depth * MESH_TRAVEL;
  const knobY = RAISED_KNOB_Y + depth * KNOB_TRAVEL;
  return (
    <G>
      <Path d={`M0 ${knobY}V${meshY}`} stroke={MATERIALS.steel} strokeWidth={3} />
      <Path d={`M-14 ${meshY}l10-5h8l10 5z`} fill={MATERIALS.steelDark} />
      <Rect x={-43} y={meshY} width={86} height={5} rx={2.5} fill={MATERIALS.steel} />
      <Path
        d={`M-40 ${meshY + 2.5}h80`}
        stroke={MATERIALS.steelDark}
        strokeWidth={3}
        strokeDasharray={[1, 2]}
      />
      <Shaded
        d="M-47-135v-5h3C-36-158 36-158 44-140h3v5z"
        colors={CHROME_COLORS}
        direction="right"
      />
      <Shaded
        as={Circle}
        cy={knobY}
        r={9}
        colors={[MATERIALS.woodLight, MATERIALS.woodDark]}
        direction="sphere"
      />
    </G>
  );
}

/**
 * A glass French press: 135 units wide and 195 high, standing on (`x`, `y`). The levels and
 * `plungerDepth` run from 0 to 1. `groundsLevel` is the bed, and `crustLevel` is the thickness of
 * the floating grounds. `children` are drawn in the beaker.
 */
export function FrenchPress({
  x = 0,
  y = 0,
  scale = 1,
  liquidLevel = 0,
  groundsLevel = 0.15,
  crustLevel = 0,
  plungerDepth = 0,
  liquidColors = [MATERIALS.cremaDark, MATERIALS.coffee],
  children,
}) {
  const surfaceY = getBeakerY(liquidLevel);
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cy={1} rx={58} ry={5} fill={MATERIALS.shadow} />
      <Path
        d="M44-112H64Q76-112 76-100V-46Q76-34 64-34H44"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={4}
      />
      <Shaded
        as={Rect}
        x={70}
        y={-104}
        width={12}
        height={62}
        rx={6}
        colors={[MATERIALS.woodLight, MATERIALS.woodDark]}
        direction="right"
      />
      <Path d={BEAKER_PATH} fill={MATERIALS.glass} />
      <Clip d={BEAKER_PATH}>
        {liquidLevel > 0 ? (
          <Shaded
            as={Rect}
            x={-44}
            y={surfaceY}
            width={88}
            height={-surfaceY}
            colors={liquidColors}
          />
        ) : null}
        <GroundsLayer
          x={-44}
          y={getBeakerY(groundsLevel)}
          width={88}
          height={groundsLevel * DEPTH}
        />
        <GroundsLayer x={-44} y={surfaceY} width={88} height={crustLevel * DEPTH} />
        {children}
      </Clip>
      <Path
        d={BEAKER_PATH}
        fill="none"
        stroke={MATERIALS.glassEdge}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path d="M-35-112V-28" stroke={MATERIALS.highlight} strokeWidth={4} strokeLinecap="round" />
      <Plunger depth={plungerDepth} />
      <Shaded
        d="M-46-12H41V-118h5V-6l3 6H37l-3-4H-34l-3 4H-49l3-6z"
        colors={CHROME_COLORS}
        direction="right"
      />
    </G>
  );
}
