import { Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Magnifier } from '../../parts/Magnifier';
import { Vapor } from '../../parts/Vapor';
import { mapRange } from '../../svg/interpolation';
import { createLinePath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { getSpiralPoint } from '../../svg/spiral';

const LENS = { x: 0, y: -108, radius: 48 };
const CELL_PITCH = 5.2;
const CELL_SEGMENTS = createScatter(64, 8).map((cell, index) => {
  const { x, y } = getSpiralPoint(index, CELL_PITCH);
  const offsetX = 2.4 * Math.cos(cell.size * Math.PI);
  const offsetY = 2.4 * Math.sin(cell.size * Math.PI);
  return createLinePath([
    [x - offsetX, y - offsetY],
    [x + offsetX, y + offsetY],
  ]);
});
const VAPOR_ORIGINS = [-48, -35, 35, 48].map((x) => ({ x, y: -32 }));
const SNOWFLAKE_PATH = 'v14m-6-10.5 12 7m0-7-12 7';

function Sandwich() {
  return (
    <G>
      <Ellipse cy={22} rx={62} ry={6} fill={MATERIALS.shadow} />
      <Ellipse
        cy={15}
        rx={66}
        ry={10}
        fill={MATERIALS.porcelain}
        stroke={MATERIALS.porcelainEdge}
      />
      <Shaded
        d="M-50 2H50Q52 16 38 16H-38Q-52 16-50 2z"
        colors={[MATERIALS.cremaLight, MATERIALS.cremaDark]}
      />
      <Path
        d="M-50 1q8 5 17 0t17 0 17 0 17 0 17 0 15 0"
        fill="none"
        stroke="#e79a94"
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M-47-6H47L30-1 20 8 6-1H-18L-28 6-38-1z" fill={MATERIALS.honey} />
      <Path
        d="M-40-7h30M2-7h36"
        stroke={MATERIALS.cherryLight}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M-52-10q5 5 10 0t10 0 10 0 11 0 11 0 11 0 10 0 10 0 10 0 11 0"
        fill="none"
        stroke={MATERIALS.leafLight}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Shaded
        d="M-51-12C-52-38 52-38 51-12z"
        colors={[MATERIALS.cremaDark, MATERIALS.crema, MATERIALS.cremaLight]}
      />
      <Path
        d="M-28-19l8-6M-6-20l8-7M17-19l8-6"
        stroke={MATERIALS.foam}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A sandwich at (`x`, `y`), with the bacteria on it magnified after `doublingCount` doublings. */
export function SandwichSample({ x, y, temperatureC, doublingCount, isSafe }) {
  // The lens cannot show thousands of cells, so the drawn count grows more slowly than the real one.
  const cellCount = Math.round(
    mapRange(doublingCount, [0, 2, 6, 12], [1, 4, 22, CELL_SEGMENTS.length])
  );
  const cellsPath = CELL_SEGMENTS.slice(0, cellCount).join('');
  return (
    <G transform={`translate(${x} ${y})`}>
      <Sandwich />
      <Path
        d={`M-58-46${SNOWFLAKE_PATH}M58-50${SNOWFLAKE_PATH}M40-62${SNOWFLAKE_PATH}`}
        stroke={MATERIALS.waterDark}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={mapRange(temperatureC, [5, 8], [1, 0])}
      />
      <Vapor
        origins={VAPOR_ORIGINS}
        height={28}
        opacity={mapRange(temperatureC, [45, 63], [0, 0.7])}
      />
      <Magnifier
        {...LENS}
        target={{ x: 0, y: -22 }}
        backgroundColor={MATERIALS.foam}
        rimColor={isSafe ? MATERIALS.leaf : MATERIALS.cherryLight}
      >
        <Path d={cellsPath} stroke={MATERIALS.leafDark} strokeWidth={5.5} strokeLinecap="round" />
        <Path d={cellsPath} stroke={MATERIALS.leafLight} strokeWidth={3.5} strokeLinecap="round" />
      </Magnifier>
    </G>
  );
}
