import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { CHROME_COLORS } from '../../parts/metalColors';
import { Portafilter } from '../../parts/Portafilter';
import { SteamWand } from '../../parts/SteamWand';
import { createCirclesPath, createLinePath } from '../../svg/paths';
import { getPolarPoint } from '../../svg/polar';
import { Shaded } from '../../svg/Shaded';

// Each close-up is centered on the origin and fills a circle of radius 34.

function getRingPoints(count, radius, phase = 0) {
  return Array.from({ length: count }, (_, index) => {
    const { x, y } = getPolarPoint(radius, ((index + phase) * 360) / count);
    return [x, y];
  });
}

const SCREEN_HOLES_PATH = createCirclesPath(
  [8, 13, 18]
    .flatMap((radius) => getRingPoints(radius + 2, radius))
    .map(([x, y]) => ({ x, y, radius: 1.2 }))
);
const BURR_TOOTH_ENDS = getRingPoints(26, 25, 2);
const BURR_TEETH_PATH = getRingPoints(26, 12)
  .map((point, index) => createLinePath([point, BURR_TOOTH_ENDS[index]]))
  .join('');
const SUDS = [
  [-15, -13, 6],
  [-5, -17, 7.5],
  [6, -14, 6],
  [15, -12, 5],
  [12, -24, 3],
  [-14, -24, 2.5],
];
const SUDS_PATH = createCirclesPath(SUDS.map(([x, y, radius]) => ({ x, y, radius })));

function Suds({ y = 0 }) {
  return (
    <Path
      d={SUDS_PATH}
      transform={`translate(0 ${y})`}
      fill={MATERIALS.milk}
      stroke={MATERIALS.waterDark}
      strokeWidth={0.8}
    />
  );
}

export function WipedBasket() {
  return (
    <G>
      <Shaded
        d="M-18-4-22-20-6-17 4-27 20-16 14-4z"
        colors={[MATERIALS.water, MATERIALS.waterDark]}
      />
      <Path d="M-6-17-2-5M4-27 7-6" stroke={MATERIALS.waterDark} />
      <Portafilter x={-2} y={-6} scale={0.7} />
    </G>
  );
}

export function FlushedGroup() {
  return (
    <G>
      <Path
        d="M-15-2l-2 26M-7-2l-1 32M1-2v28M9-2l1 32M16-2l2 24"
        stroke={MATERIALS.waterDark}
        strokeWidth={2.2}
        strokeDasharray={[9, 3]}
        strokeLinecap="round"
      />
      <Shaded
        d="M-14-36H14v14l11 6V-3H-25V-16l11-6z"
        colors={CHROME_COLORS}
        direction="right"
        stroke={MATERIALS.iron}
        strokeWidth={0.8}
      />
    </G>
  );
}

export function PurgedWand() {
  return <SteamWand transform="translate(-2 0) rotate(16) scale(0.95)" length={80} isSteaming />;
}

export function BlindBasket() {
  return (
    <G>
      <Suds y={6} />
      <Portafilter x={0} y={-2} scale={0.78} isBottomless>
        <Rect x={-28} width={56} height={24} fill={MATERIALS.water} />
        <Path d="M-18 24Q0 2 18 24z" fill={MATERIALS.milk} />
      </Portafilter>
    </G>
  );
}

export function ShowerScreen() {
  return (
    <G>
      <Shaded
        as={Circle}
        r={24}
        colors={[MATERIALS.steelLight, MATERIALS.steel]}
        direction="sphere"
        stroke={MATERIALS.steelDark}
        strokeWidth={2}
      />
      <Path d="M23 0A23 23 0 0 1-14 18Q2 16 6 8T23 0z" fill={MATERIALS.cremaDark} opacity={0.6} />
      <Path d={SCREEN_HOLES_PATH} fill={MATERIALS.iron} />
      <Circle r={3.5} fill={MATERIALS.steelDark} />
    </G>
  );
}

export function DripTray() {
  return (
    <G>
      <Path d="M-28 8H28v7q0 3-3 3H-25q-3 0-3-3z" fill={MATERIALS.cherry} />
      <Path
        d="M-20-9H20L28 8H-28z"
        fill={MATERIALS.steel}
        stroke={MATERIALS.steelDark}
        strokeLinejoin="round"
      />
      <Path
        d="M-15-6l-5 11M-9-6l-3 11M-3-6l-1 11M3-6l1 11M9-6l3 11M15-6l5 11"
        stroke={MATERIALS.iron}
        strokeWidth={2}
      />
      <Suds y={3} />
    </G>
  );
}

export function WashedHopper() {
  return (
    <G>
      <Path
        d="M-20-10H20L17 8 7 18v8H-7V18L-17 8z"
        fill={MATERIALS.water}
        fillOpacity={0.6}
        stroke={MATERIALS.steelDark}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path
        d="M-13-2l2 8 5 5"
        fill="none"
        stroke={MATERIALS.milk}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Suds y={2} />
    </G>
  );
}

export function Burr() {
  return (
    <G>
      <Circle r={18} fill="none" stroke={MATERIALS.steel} strokeWidth={15} />
      <Path d={BURR_TEETH_PATH} stroke={MATERIALS.iron} strokeWidth={1.1} />
      <Path
        d={createCirclesPath([11, 25.5].map((radius) => ({ x: 0, y: 0, radius })))}
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={1.5}
      />
      <Path d="M19 14 32 30" stroke={MATERIALS.wood} strokeWidth={6} strokeLinecap="round" />
      <Path
        d="M5 7 14-1 23 13 17 18z"
        fill={MATERIALS.honey}
        stroke={MATERIALS.wood}
        strokeWidth={0.8}
      />
    </G>
  );
}

export function Gasket() {
  return (
    <G fill="none">
      <Ellipse cy={3} rx={22} ry={14} stroke="#2b2825" strokeWidth={8} />
      <Ellipse cy={-2} rx={22} ry={14} stroke="#6a655f" strokeWidth={7} />
      <Path d="M8 7l2 4-2 3 2 4M-15-15l2 3-1 3" stroke={MATERIALS.milk} strokeWidth={1.2} />
    </G>
  );
}

export function FilterCartridge() {
  return (
    <G>
      <Path d="M-22-22H22" stroke={MATERIALS.waterDark} strokeWidth={3.5} strokeLinecap="round" />
      <Shaded
        as={Rect}
        x={-11}
        y={-20}
        width={22}
        height={47}
        rx={8}
        colors={[MATERIALS.steel, MATERIALS.porcelain, MATERIALS.steel]}
        direction="right"
        stroke={MATERIALS.steelDark}
        strokeWidth={0.8}
      />
      <Rect x={-12} y={-27} width={24} height={11} rx={3} fill={MATERIALS.iron} />
      <Path d="M0-5C8 5 7 12 0 12S-8 5 0-5z" fill={MATERIALS.waterDark} />
    </G>
  );
}
