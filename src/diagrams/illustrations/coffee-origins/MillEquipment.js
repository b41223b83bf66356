import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean } from '../../parts/Bean';
import { CHROME_COLORS } from '../../parts/metalColors';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

// Each drawing stands on the origin and fits within 130 by 140 units.

// Each drawing stands on the origin and fits within 130 by 140 units.

const PULPER_COLORS = ['#5f9a78', '#35664c'];

function createRowPath({ left, y, count, pitch, radius }) {
  return createCirclesPath(
    Array.from({ length: count }, (_, index) => ({
      x: left + index * pitch,
      y: y + (index % 2) * 1.5,
      radius,
    }))
  );
}

function Heap({ color, rows }) {
  return rows.map((row, index) => (
    <Path
      key={index}
      d={createRowPath(row)}
      fill={color}
      stroke={MATERIALS.woodDark}
      strokeWidth={0.6}
    />
  ));
}

export function Pulper() {
  return (
    <G>
      <Heap
        color={MATERIALS.cherryLight}
        rows={[
          { left: -21, y: -122, count: 4, pitch: 11, radius: 6 },
          { left: -33, y: -115, count: 6, pitch: 11.5, radius: 6 },
        ]}
      />
      <Shaded
        d="M-44-113h80L14-78h-36z"
        colors={CHROME_COLORS}
        direction="right"
        stroke={MATERIALS.steelDark}
      />
      <Path
        d="M-24-36-34 0M16-36 26 0M-29-16h50"
        stroke={MATERIALS.steelDark}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M20-54l32 16-3 8-29-10z" fill={MATERIALS.steel} stroke={MATERIALS.steelDark} />
      <Shaded as={Rect} x={-34} y={-80} width={60} height={48} rx={12} colors={PULPER_COLORS} />
      <Circle cx={-14} cy={-56} r={25} fill="none" stroke={MATERIALS.cherry} strokeWidth={5} />
      <Path d="M-14-80v48M-38-56h48" stroke={MATERIALS.cherry} strokeWidth={3} />
      <Path
        d="M-14-56l-26 22h-14"
        fill="none"
        stroke={MATERIALS.steel}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Heap
        color={MATERIALS.honey}
        rows={[
          { left: 54, y: -26, count: 1, pitch: 0, radius: 3.5 },
          { left: 49, y: -11, count: 2, pitch: 7, radius: 3.5 },
          { left: 42, y: -5, count: 4, pitch: 7, radius: 3.5 },
        ]}
      />
    </G>
  );
}

const TANK_SEED_ROWS = [-31, -23, -15].map((y) => ({
  left: -45,
  y,
  count: 11,
  pitch: 9,
  radius: 4.8,
}));
const TANK_BUBBLES_PATH = createCirclesPath(
  createScatter(12, 5).map(({ x, y, size }) => ({
    x: x * 88 - 44,
    y: -40 - y * 20,
    radius: 1 + size * 2,
  }))
);

export function FermentationTank() {
  return (
    <G>
      <Path
        d="M54-70v-44q0-8-8-8H24q-8 0-8 8v6"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={7}
      />
      <Path
        d="M36-124v-9m-7 0h14"
        stroke={MATERIALS.cherryLight}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M16-108v46" stroke={MATERIALS.water} strokeWidth={4.5} />
      <Shaded
        as={Rect}
        x={-52}
        y={-64}
        width={104}
        height={58}
        colors={[MATERIALS.water, MATERIALS.waterDark]}
      />
      <Heap color={MATERIALS.parchment} rows={TANK_SEED_ROWS} />
      <Path d={TANK_BUBBLES_PATH} fill={MATERIALS.milk} fillOpacity={0.75} />
      <Shaded d="M-62-76h11v67H51v-67h11V0H-62z" colors={[MATERIALS.steel, MATERIALS.steelDark]} />
    </G>
  );
}

const SUN_RAYS_PATH = 'M0-21v-7M0 21v7M-21 0h-7M21 0h7M15-15l5-5M-15 15l-5 5M15 15l5 5M-15-15l-5-5';
const BED_ROWS = [
  { left: -42, y: -62, count: 11, pitch: 8.4, radius: 4.2 },
  { left: -48, y: -55, count: 12, pitch: 8.7, radius: 4.5 },
  { left: -54, y: -48, count: 13, pitch: 9, radius: 4.8 },
];

/** A raised bed of coffee of `cropColor`, under a sun that crosses the sky as `fraction` nears 1. */
export function DryingBed({ cropColor, fraction }) {
  return (
    <G>
      <G transform={`translate(${fraction * 64 - 32} ${-102 - Math.sin(fraction * Math.PI) * 12})`}>
        <Shaded as={Circle} r={15} colors={['#fde08a', '#f0ab3c']} direction="sphere" />
        <Path d={SUN_RAYS_PATH} stroke={MATERIALS.honey} strokeWidth={3} strokeLinecap="round" />
      </G>
      <Path d="M-40-40v30M40-40v30" stroke={MATERIALS.woodDark} strokeWidth={4} />
      <Path d="M-54-40V0M54-40V0M0-40V0" stroke={MATERIALS.wood} strokeWidth={5} />
      <Path d="M-48-66h96l15 24H-63z" fill={MATERIALS.woodDark} />
      <Heap color={cropColor} rows={BED_ROWS} />
      <Shaded
        as={Rect}
        x={-64}
        y={-44}
        width={128}
        height={9}
        rx={2}
        colors={[MATERIALS.woodLight, MATERIALS.wood]}
      />
    </G>
  );
}

export function JuteSack() {
  return (
    <G>
      <Path d="M-42-92q42-16 84 0z" fill={MATERIALS.woodDark} />
      <Heap
        color={MATERIALS.greenBeanLight}
        rows={[
          { left: -13, y: -111, count: 4, pitch: 9, radius: 5 },
          { left: -27, y: -104, count: 7, pitch: 9, radius: 5 },
          { left: -36, y: -97, count: 9, pitch: 9, radius: 5 },
        ]}
      />
      <Shaded
        d="M-41-88C-52-60-54-24-47-8l-5 8q52 5 104 0l-5-8c7-16 5-52-6-80z"
        colors={['#c49c62', '#dcbc88', '#b0864e']}
        direction="right"
      />
      <Path
        d="M-34-80q-8 40-3 81M34-80q8 40 3 81"
        fill="none"
        stroke={MATERIALS.leaf}
        strokeWidth={4}
      />
      <Shaded
        d="M-43-96q43 10 86 0 6 7 1 14-44 10-88 0-5-7 1-14z"
        colors={['#e6cb9c', '#b98f56']}
      />
      <Bean y={-38} size={38} rotation={28} color={MATERIALS.woodDark} />
    </G>
  );
}
