import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Clip } from '../../svg/Clip';
import { mapColor } from '../../svg/interpolation';
import { Shaded } from '../../svg/Shaded';

const { coffee, coffeeLight, crema, cremaDark, milk, porcelain, porcelainEdge, porcelainShade } =
  MATERIALS;
const TILT_DEGREES = 24;
const BOWL_PATH = 'M-78 0C-78 50-52 78-26 84v6h52v-6C52 78 78 50 78 0z';
const INTERIOR_PATH = 'M-72 0C-72 50-42 78 0 78S72 50 72 0z';
const HANDLE_PATH = 'M-75 16C-108 8-108 58-60 58';

/** Where the stream lands, relative to the center of the cup's rim. */
export const LANDING_POINT = { x: 22, y: 32 };

function Plume({ depth }) {
  const width = 4 + depth * 0.5;
  const curl = depth * 0.42;
  return (
    <Path
      d={`M-3 0C-3 ${depth * 0.5} ${-width + curl / 2} ${depth * 0.7} ${-width} ${depth - curl}C${-width - curl} ${depth - curl} ${-width - curl / 2} ${depth} -4 ${depth}S${width + curl / 2} ${depth - curl} ${width - 4} ${depth - curl}C${width - curl} ${depth * 0.7} 3 ${depth * 0.5} 3 0z`}
      fill={milk}
      opacity={0.7}
    />
  );
}

/**
 * A cup in section, tilted to the right about (`x`, `y`), the center of its rim. `floatFraction`
 * is the share of the foam that stays on the surface; the rest dives as a plume.
 */
export function TiltedCup({ x, y, floatFraction, plumeDepth }) {
  const liquidColor = mapColor(floatFraction, [0, 1], [coffeeLight, coffee]);
  return (
    <G transform={`translate(${x} ${y}) rotate(${TILT_DEGREES})`}>
      <Path d={HANDLE_PATH} fill="none" stroke={porcelainEdge} strokeWidth={11} />
      <Path d={HANDLE_PATH} fill="none" stroke={porcelain} strokeWidth={8} />
      <Path
        d={BOWL_PATH}
        fill={porcelain}
        stroke={porcelainEdge}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Clip d={INTERIOR_PATH}>
        <Shaded
          d={INTERIOR_PATH}
          colors={[porcelainEdge, porcelainShade, porcelainShade]}
          direction="right"
        />
        <G transform={`rotate(${-TILT_DEGREES}) translate(${LANDING_POINT.x} ${LANDING_POINT.y})`}>
          <Shaded
            as={Rect}
            x={-110}
            width={170}
            height={50}
            colors={[cremaDark, liquidColor, coffee]}
          />
          <Rect x={-110} width={170} height={6} fill={crema} />
          <G transform="skewX(-28)">
            <Plume depth={plumeDepth} />
          </G>
          <Ellipse
            cx={-30 * floatFraction}
            cy={2}
            rx={40 * floatFraction}
            ry={7 * Math.sqrt(floatFraction)}
            fill={milk}
          />
        </G>
      </Clip>
    </G>
  );
}
