import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { createCirclesPath } from '../svg/paths';
import { Shaded } from '../svg/Shaded';
import { CHROME_COLORS } from './metalColors';
import { Portafilter } from './Portafilter';
import { SteamWand } from './SteamWand';

const PAINT_COLORS = [MATERIALS.cherryLight, MATERIALS.cherry];
const BUTTONS_PATH = createCirclesPath([148, 159, 170].map((x) => ({ x, y: 82, radius: 3.6 })));
const DEGREES_PER_BAR = 20;
const ZERO_BAR_DEGREES = -120;

function WarmingCups() {
  return [24, 60, 96].map((x) => (
    <Path
      key={x}
      d={`M${x} 5h22v2h3c6 0 5 8-1 8h-4q-2 4-5 5h-8c-5-2-7-8-7-15zm22 4-1 4h3c3 0 3-4 0-4z`}
      fillRule="evenodd"
      fill={MATERIALS.porcelainShade}
      stroke={MATERIALS.glassEdge}
      strokeWidth={1.2}
      strokeLinejoin="round"
    />
  ));
}

function Gauge({ pressureBar }) {
  return (
    <G transform="translate(159 51)">
      <Circle r={17} fill={MATERIALS.porcelain} stroke={MATERIALS.iron} strokeWidth={2.5} />
      <Path
        d="M-10.4 6A12 12 0 1 1 10.4 6"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={3}
        strokeDasharray="1 3.1"
      />
      <Path d="M7.7-9.2A12 12 0 0 1 11.8-2" fill="none" stroke={MATERIALS.leaf} strokeWidth={4} />
      <Path
        d="M0 2V-12"
        stroke={MATERIALS.cherry}
        strokeWidth={2}
        strokeLinecap="round"
        transform={`rotate(${ZERO_BAR_DEGREES + pressureBar * DEGREES_PER_BAR})`}
      />
      <Circle r={2.4} fill={MATERIALS.iron} />
    </G>
  );
}

/**
 * A one-group machine from the front, with its top left corner at (`x`, `y`). At `scale` 1 it is 190
 * by 200, with the group at (90, 106), the wand tip at (13, 152) and the drip tray at y = 176.
 * `children` are drawn on top, in those coordinates.
 */
export function EspressoMachine({ x, y, scale = 1, pressureBar = 0, children }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={95} cy={200} rx={98} ry={4} fill={MATERIALS.shadow} />
      <WarmingCups />
      <Path d="M16 190h18l-2 10H18zM156 190h18l-2 10h-14z" fill={MATERIALS.steelDark} />
      <Shaded
        as={Rect}
        colors={[MATERIALS.steelDark, MATERIALS.steel, MATERIALS.steelLight]}
        x={30}
        y={96}
        width={146}
        height={82}
      />
      <Shaded d="M24 96h8v82h-8zM174 96h8v82h-8z" colors={PAINT_COLORS} />
      <Path
        d="M32 98v10l-12 9"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <SteamWand
        transform="translate(13 152) rotate(11) scale(0.55)"
        length={64}
        gripDistance={46}
      />
      <Shaded as={Rect} colors={PAINT_COLORS} y={20} width={190} height={80} rx={12} />
      <Shaded
        as={Rect}
        colors={[MATERIALS.steelLight, MATERIALS.steel]}
        x={7}
        y={26}
        width={176}
        height={68}
        rx={7}
      />
      <Gauge pressureBar={pressureBar} />
      <Path d={BUTTONS_PATH} fill={MATERIALS.iron} />
      <Portafilter x={90} y={115} scale={0.72} />
      <Shaded
        d="M70 100h40l6 6v9H64v-9z"
        colors={CHROME_COLORS}
        direction="right"
        stroke={MATERIALS.iron}
        strokeWidth={0.8}
      />
      <Shaded as={Rect} colors={PAINT_COLORS} y={178} width={190} height={14} rx={5} />
      <Rect x={6} y={175} width={178} height={5} rx={2} fill={MATERIALS.steel} />
      <Path d="M14 177.5H178" stroke={MATERIALS.iron} strokeWidth={2} strokeDasharray="5 3" />
      {children}
    </G>
  );
}
