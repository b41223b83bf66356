import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { CounterBackdrop } from '../../parts/CounterBackdrop';
import { Jug } from '../../parts/Jug';
import { SteamWand } from '../../parts/SteamWand';
import { Label } from '../../svg/Label';
import { Shaded } from '../../svg/Shaded';
import { Carton } from './Carton';
import { CartonEmblem } from './CartonEmblem';

const { cherry, cherryLight, iron, steel, steelDark, steelLight, wood, woodDark } = MATERIALS;
const OAT_COLOR = '#8f6420';

const Fixtures = memo(function Fixtures() {
  return (
    <>
      <Path d="M8 170H134V274H8z" fill="none" stroke={woodDark} strokeWidth={2} />

      <Shaded as={Rect} width={26} y={70} height={70} colors={[steelDark, steelLight]} />
      <Shaded
        as={Rect}
        x={-14}
        y={14}
        width={78}
        height={58}
        rx={10}
        colors={[cherryLight, cherry]}
      />
      <Shaded as={Rect} x={-14} y={20} width={72} height={46} rx={6} colors={[steelLight, steel]} />
      <Circle cx={32} cy={43} r={12} fill={iron} />
      <Path d="M32 43l6-7" stroke={steelLight} strokeWidth={3} strokeLinecap="round" />
      <Rect x={-14} y={136} width={66} height={12} rx={4} fill={cherry} />
      <SteamWand transform="translate(66 128) rotate(-22) scale(0.75)" length={82} />
    </>
  );
});

function DairyCarton({ x, y }) {
  return (
    <Carton transform={`translate(${x} ${y}) scale(0.48)`} color="#356f96">
      <CartonEmblem source="dairy" />
    </Carton>
  );
}

function Cloth({ x, color, isStained = false }) {
  return (
    <G transform={`translate(${x} 148)`}>
      <Path d="M-19 0H19L22 62Q10 66 0 62T-21 63z" fill={color} />
      <Path d="M-20 48H21M-20 53H21" stroke={MATERIALS.highlight} strokeWidth={2} />
      <Path
        d="M-7 4-9 44M8 4l2 32"
        stroke={MATERIALS.shadow}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {isStained ? (
        <Path
          d="M-13 20q6-9 13-2t-1 13-12-11zM4 38q6-5 11 1t-3 11-8-12z"
          fill={MATERIALS.coffee}
          opacity={0.75}
        />
      ) : null}
    </G>
  );
}

function Refrigerator({ isCold, hasReturnedCarton }) {
  return (
    <>
      <Shaded
        as={Rect}
        x={144}
        y={166}
        width={150}
        height={110}
        rx={6}
        colors={[steelLight, steelDark]}
        direction="diagonal"
      />
      <Shaded
        as={Rect}
        x={151}
        y={192}
        width={136}
        height={79}
        rx={3}
        colors={isCold ? ['#e3f1f6', MATERIALS.water] : ['#f3e9db', '#dcc8ae']}
      />
      <DairyCarton x={178} y={269} />
      <DairyCarton x={220} y={269} />
      {hasReturnedCarton ? <DairyCarton x={262} y={269} /> : null}
      <Path d="M151 250l44-58h16l-60 78z" fill={MATERIALS.highlight} />
      <Rect x={151} y={170} width={52} height={19} rx={3} fill={MATERIALS.ink} />
      <Label x={177} y={179.5} color={isCold ? '#9fe0a8' : '#ffb09e'} isStrong>
        {isCold ? '3 °C' : '11 °C'}
      </Label>
      <Path d="M240 180h42" stroke={iron} strokeWidth={4} strokeLinecap="round" />
    </>
  );
}

/** A milk station, 300 by 280. Each hazard is drawn until its id is in `fixedIds`. */
export function MilkStation({ fixedIds }) {
  const isFixed = (hazardId) => fixedIds.includes(hazardId);
  return (
    <CounterBackdrop height={280} counterY={150}>
      <Fixtures />
      {isFixed('wand') ? null : (
        <Path
          d="M52 108q5-6 11-4 0 6 6 9 0 6 4 10 1 5-2 7 2 9-2 9t-3-8q-6-1-7-7-5-3-4-8z"
          fill={MATERIALS.parchment}
          stroke={wood}
          strokeLinejoin="round"
        />
      )}
      <Jug
        transform="translate(108 148) scale(0.38)"
        isCutaway
        milkLevel={isFixed('leftover') ? 0 : 0.32}
        foamDepth={isFixed('leftover') ? 0 : 0.14}
      />
      <Carton transform="translate(221 148) scale(0.48)" color={OAT_COLOR}>
        <CartonEmblem source="oat" />
      </Carton>
      <G transform="translate(170 149) scale(0.34)">
        <Jug />
        {isFixed('sharedJug') ? (
          <Path d="M-50-80H51l3 36H-53z" fill={OAT_COLOR} />
        ) : (
          <Path
            d="M-66-132H46v14q-10 4-12 26-6 10-12 0 0-20-16-20T-10-70q-8 14-16 0 0-40-12-38t-8 34q-8 8-8-10T-66-132z"
            fill={MATERIALS.milk}
            stroke={steelDark}
            strokeWidth={2}
          />
        )}
      </G>
      {isFixed('carton') ? null : <DairyCarton x={272} y={148} />}
      <Cloth x={42} color="#cfc6b4" isStained={!isFixed('cloth')} />
      {isFixed('cloth') ? <Cloth x={94} color={MATERIALS.waterDark} /> : null}
      <Refrigerator isCold={isFixed('refrigerator')} hasReturnedCarton={isFixed('carton')} />
    </CounterBackdrop>
  );
}
