import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { CupTop } from '../../parts/CupTop';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

export const COUNTER = { top: 84, height: 66 };

const HOPPER_BEANS_PATH = createCirclesPath(
  createScatter(26, 4).map(({ x, y }) => ({
    x: Math.sqrt(y) * 10 * Math.cos(x * 2 * Math.PI),
    y: Math.sqrt(y) * 10 * Math.sin(x * 2 * Math.PI),
    radius: 1.5,
  }))
);

function ServedLatte({ x, y }) {
  return (
    <CupTop transform={`translate(${x} ${y}) scale(0.09)`}>
      <Path d="M0 52C-104-14-30-74 0-30 30-74 104-14 0 52z" fill={MATERIALS.milk} />
    </CupTop>
  );
}

function JugFromAbove({ x, y, scale }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(-25) scale(${scale})`}>
      <Path d="M0-9v-7" stroke={MATERIALS.steelDark} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M0 14-6 7A9.5 9.5 0 1 1 6 7z"
        fill={MATERIALS.steel}
        stroke={MATERIALS.steelDark}
        strokeLinejoin="round"
      />
      <Circle r={7} fill={MATERIALS.milk} />
    </G>
  );
}

function Register() {
  return (
    <G>
      <Rect x={14} y={92} width={36} height={25} rx={3} fill={MATERIALS.iron} />
      <Rect x={17} y={95} width={30} height={19} rx={1} fill={MATERIALS.water} />
      <Path
        d="M20 100h24M20 109h24"
        stroke={MATERIALS.porcelain}
        strokeWidth={6}
        strokeDasharray={[6, 3]}
      />
      <Rect x={14} y={123} width={14} height={21} rx={3} fill={MATERIALS.iron} />
      <Path d="M17 128h8M17 134h8M17 139h8" stroke={MATERIALS.steelLight} strokeWidth={2.5} />
      <Path d="M35 123h15v20l-2.5-2-2.5 2-2.5-2-2.5 2-2.5-2-2.5 2z" fill={MATERIALS.porcelain} />
      <Path d="M38 128h9M38 132h6M38 136h9" stroke={MATERIALS.steelDark} />
    </G>
  );
}

function GrinderStation() {
  return (
    <G>
      <Rect x={73} y={108} width={30} height={37} rx={7} fill={MATERIALS.iron} />
      <G transform="translate(88 128)">
        <Circle r={13.5} fill={MATERIALS.espresso} stroke={MATERIALS.steel} strokeWidth={2} />
        <Path d={HOPPER_BEANS_PATH} fill={MATERIALS.coffeeLight} />
      </G>
      <Path d="M80 96V84" stroke={MATERIALS.woodDark} strokeWidth={4.5} strokeLinecap="round" />
      <Circle
        cx={80}
        cy={101}
        r={6}
        fill={MATERIALS.grounds}
        stroke={MATERIALS.steelLight}
        strokeWidth={2}
      />
      <Circle
        cx={101}
        cy={96}
        r={8}
        fill={MATERIALS.espresso}
        stroke={MATERIALS.iron}
        strokeWidth={2.5}
      />
      <Path d="M93 96h16" stroke={MATERIALS.steel} strokeWidth={2.5} />
    </G>
  );
}

function Machine() {
  return (
    <G>
      <Rect x={121} y={93} width={58} height={16} rx={2} fill={MATERIALS.steel} />
      <Path
        d="M124 101h52"
        stroke={MATERIALS.steelDark}
        strokeWidth={11}
        strokeDasharray={[1, 2.5]}
      />
      <Path
        d="M136 102V84M162 102V84"
        stroke={MATERIALS.woodDark}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path
        d={createCirclesPath([136, 162].map((x) => ({ x, y: 104, radius: 7 })))}
        fill={MATERIALS.steelLight}
        stroke={MATERIALS.steelDark}
      />
      <Path
        d="M176 110l8-8 1-10"
        fill="none"
        stroke={MATERIALS.steelLight}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Shaded
        as={Rect}
        x={119}
        y={106}
        width={62}
        height={39}
        rx={6}
        colors={[MATERIALS.cherryLight, MATERIALS.cherry]}
      />
      <Rect x={124} y={111} width={52} height={29} rx={3} fill={MATERIALS.steel} />
      <Path
        d={createCirclesPath(
          [132, 144, 156, 168].flatMap((x) => [119, 132].map((y) => ({ x, y, radius: 5 })))
        )}
        fill={MATERIALS.porcelain}
        stroke={MATERIALS.steelDark}
        strokeWidth={0.6}
      />
    </G>
  );
}

/** The counter and its five stations, from above. The staff side is at the top. */
export const BarCounter = memo(function BarCounter() {
  return (
    <G>
      <Rect
        x={2}
        y={COUNTER.top + 4}
        width={296}
        height={COUNTER.height}
        rx={8}
        fill={MATERIALS.woodDark}
      />
      <Shaded
        as={Rect}
        x={2}
        y={COUNTER.top}
        width={296}
        height={COUNTER.height}
        rx={8}
        colors={[MATERIALS.woodLight, '#c29460']}
      />
      <Path d="M2 106H298M2 128H298" stroke={MATERIALS.wood} opacity={0.35} />
      <Register />
      <GrinderStation />
      <Machine />
      <JugFromAbove x={201} y={105} scale={1.05} />
      <JugFromAbove x={223} y={103} scale={0.8} />
      <Rect x={191} y={126} width={18} height={18} rx={2} fill={MATERIALS.porcelain} />
      <Path d="M191 131h18" stroke={MATERIALS.waterDark} strokeWidth={4} />
      <Circle cx={200} cy={138} r={3} fill={MATERIALS.waterDark} />
      <Circle
        cx={222}
        cy={134}
        r={9}
        fill={MATERIALS.steelDark}
        stroke={MATERIALS.steelLight}
        strokeWidth={2}
      />
      <Path d="M216 134h12M222 128v12" stroke={MATERIALS.steelLight} strokeWidth={2} />
      <ServedLatte x={256} y={104} />
      <ServedLatte x={276} y={131} />
      <Circle
        cx={284}
        cy={100}
        r={7}
        fill={MATERIALS.iron}
        stroke={MATERIALS.steelDark}
        strokeWidth={2}
      />
      <Path d="M245 126h13v14h-13z" fill={MATERIALS.porcelain} stroke={MATERIALS.porcelainEdge} />
    </G>
  );
});
