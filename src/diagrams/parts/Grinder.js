import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { createCirclesPath, createScatter } from '../svg/paths';
import { Shaded } from '../svg/Shaded';
import { Bean } from './Bean';
import { CHROME_COLORS } from './metalColors';

const HOPPER_PATH = 'M-34-188h68v28l-22 28h-24l-22-28z';
const BODY_COLORS = [MATERIALS.iron, '#77716b', MATERIALS.iron, '#35312e'];
const BEAN_POSITIONS = [
  [-25, -168],
  [-9, -170],
  [8, -168],
  [24, -170],
  [-17, -156],
  [0, -157],
  [17, -156],
  [-8, -144],
  [8, -143],
];
const FALLING_GROUNDS_PATH = createCirclesPath(
  createScatter(60, 9).map(({ x, y, size }) => ({
    x: (x - 0.5) * (6 + y * 9),
    y: -66 + y * 24,
    radius: 0.6 + size * 0.6,
  }))
);

const Housing = memo(function Housing() {
  return (
    <G>
      <Ellipse rx={40} ry={4} fill={MATERIALS.shadow} />
      <Path d={HOPPER_PATH} fill={MATERIALS.glass} stroke={MATERIALS.glassEdge} strokeWidth={1.5} />
      <Clip d={HOPPER_PATH}>
        <Path d="M-34-168h68v36h-68z" fill={MATERIALS.espresso} />
        {BEAN_POSITIONS.map(([x, y], index) => (
          <Bean key={index} x={x} y={y} size={18} rotation={index * 67} roast={0.6} />
        ))}
      </Clip>
      <Rect x={-37} y={-193} width={74} height={7} rx={3} fill={MATERIALS.iron} />
      <Shaded
        d="M-24-126h48q8 0 8 8l3 112q0 6-6 6h-58q-6 0-6-6l3-112q0-8 8-8z"
        colors={BODY_COLORS}
        direction="right"
      />
      <Shaded
        as={Rect}
        x={-27}
        y={-135}
        width={54}
        height={10}
        rx={2}
        colors={CHROME_COLORS}
        direction="right"
      />
      <Path d="M-22-130h46" stroke={MATERIALS.iron} strokeWidth={5} strokeDasharray="1 4.5" />
      <Rect
        x={-22}
        y={-72}
        width={44}
        height={60}
        rx={8}
        fill={MATERIALS.steelLight}
        opacity={0.75}
      />
      <Shaded d="M-10-80h20l-4 15H-6z" colors={CHROME_COLORS} direction="right" />
      <Rect x={-24} y={-119} width={48} height={36} rx={5} fill={MATERIALS.ink} />
      <Path
        d="M-22-117h8l2 5-3 2 2 5-4 2 1 5-3 2v10h-3zM22-117h-8l-2 5 3 2-2 5 4 2-1 5 3 2v10h3z"
        fill={MATERIALS.steel}
      />
      <Shaded d="M-3-111h6l13 25h-32z" colors={CHROME_COLORS} direction="right" />
      <Path d="M-1-109l-7 22M2-108l-3 21M5-103l2 16" stroke={MATERIALS.iron} />
    </G>
  );
});

/** A conical burr grinder that stands on (`x`, `y`), with a window onto its burrs. */
export function Grinder({ x, y, scale = 1, isRunning = false }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Housing />
      {isRunning ? (
        <G>
          <Path
            d="M-7-115l-3 12-7 16M7-115l3 12 7 16"
            fill="none"
            stroke={MATERIALS.crema}
            strokeWidth={3.5}
            strokeDasharray="5 2 3 2 2 2 1 2 1 2 1 2"
          />
          <Path d={FALLING_GROUNDS_PATH} fill={MATERIALS.grounds} />
          <Path d="M-16-34q16-22 32 0z" fill={MATERIALS.grounds} />
        </G>
      ) : null}
      <Shaded
        d="M-18-35h36v16q0 6-6 6h-24q-6 0-6-6z"
        colors={CHROME_COLORS}
        direction="right"
        stroke={MATERIALS.iron}
        strokeWidth={0.8}
      />
    </G>
  );
}
