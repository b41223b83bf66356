import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { Shaded } from '../svg/Shaded';
import { GroundsLayer } from './GroundsLayer';

const SERVER_PATH =
  'M-43-82H35L33-68C42-52 52-34 52-18Q52 0 34 0H-34Q-52 0-52-18C-52-34-42-52-33-68z';
const PAPER_PATH = 'M-58-180H58L3-84Q0-80-3-84z';
const PAPER_INTERIOR_PATH = 'M-55-180H55L0-85z';
const SERVER_DEPTH = 62;
const CONE_TIP_Y = -85;
const CONE_DEPTH = 88;

/** Returns the y, in the Dripper's own units, of a `level` from 0 to 1 in its cone. */
export const getConeY = (level) => CONE_TIP_Y - level * CONE_DEPTH;

function Server({ level, isDripping }) {
  const surfaceY = -level * SERVER_DEPTH;
  return (
    <G>
      <Path
        d="M35-70H58Q72-70 72-54Q72-38 64-26"
        fill="none"
        stroke={MATERIALS.glassEdge}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d={SERVER_PATH} fill={MATERIALS.glass} />
      {isDripping ? (
        <Path d={`M0-82V${surfaceY}`} stroke={MATERIALS.coffeeLight} strokeWidth={2.2} />
      ) : null}
      {level > 0 ? (
        <Clip d={SERVER_PATH}>
          <Shaded
            as={Rect}
            x={-52}
            y={surfaceY}
            width={104}
            height={-surfaceY}
            colors={[MATERIALS.coffeeLight, MATERIALS.coffee, MATERIALS.espresso]}
          />
          <Rect x={-52} y={surfaceY} width={104} height={2} fill={MATERIALS.cremaDark} />
        </Clip>
      ) : null}
      <Path
        d={`${SERVER_PATH}M20-16h12M20-32h9M20-48h6`}
        fill="none"
        stroke={MATERIALS.glassEdge}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path
        d="M-31-56Q-43-36-44-18"
        fill="none"
        stroke={MATERIALS.highlight}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

/**
 * A V60, cut away, on its glass server: 130 units wide and 180 high, standing on (`x`, `y`).
 * `serverLevel`, `waterLevel` and `groundsLevel` run from 0 to 1. `children` are drawn in the cone.
 */
export function Dripper({
  x = 0,
  y = 0,
  scale = 1,
  serverLevel = 0,
  waterLevel = 0,
  groundsLevel = 0.5,
  isDripping = false,
  children,
}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cy={1} rx={60} ry={5} fill={MATERIALS.shadow} />
      <Server level={serverLevel} isDripping={isDripping} />
      <Path
        d="M52-156C84-162 84-122 30-116"
        fill="none"
        stroke={MATERIALS.cherry}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
      <Shaded
        d="M-62-171H62Q65-171 63-167L19-91H44Q49-91 49-86T44-81H-44Q-49-81-49-86T-44-91H-19L-63-167Q-65-171-62-171z"
        colors={[MATERIALS.cherry, MATERIALS.cherryLight, MATERIALS.cherry]}
        direction="right"
      />
      <Shaded
        d={PAPER_PATH}
        colors={[MATERIALS.porcelainShade, MATERIALS.porcelain, MATERIALS.porcelainShade]}
        direction="right"
        stroke={MATERIALS.porcelainEdge}
        strokeLinejoin="round"
      />
      <Clip d={PAPER_INTERIOR_PATH}>
        {waterLevel > 0 ? (
          <Shaded
            as={Rect}
            x={-55}
            y={getConeY(waterLevel)}
            width={110}
            height={waterLevel * CONE_DEPTH}
            colors={[MATERIALS.crema, MATERIALS.coffee, MATERIALS.espresso]}
          />
        ) : null}
        <GroundsLayer
          x={-44}
          y={getConeY(groundsLevel)}
          width={88}
          height={groundsLevel * CONE_DEPTH}
        />
        {children}
      </Clip>
    </G>
  );
}
