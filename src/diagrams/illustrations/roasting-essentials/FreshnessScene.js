import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { getFreshness } from '../../../domain/roasting/freshness';
import { Bean } from '../../parts/Bean';
import { CoffeeBag } from '../../parts/CoffeeBag';
import { CounterBackdrop } from '../../parts/CounterBackdrop';
import { createEspressoLayers, Cup } from '../../parts/Cup';
import { Vapor } from '../../parts/Vapor';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath, createScatter } from '../../svg/paths';

const CUP = { x: 200, y: 161, width: 92, height: 74 };
const AROMA_ORIGINS = [-20, 0, 20].map((offsetX) => ({ x: CUP.x + offsetX, y: 80 }));
const GAS_BUBBLES = createScatter(18, 8);
// Each bean is `[x, y, rotation]`, from the back of the pile to the front.
const SPILLED_BEANS = [
  [116, 144, 50],
  [104, 155, 80],
  [121, 156, -65],
  [138, 157, 100],
];

const Beans = memo(function Beans() {
  return (
    <G>
      <CoffeeBag transform="translate(14 22) scale(0.42)">
        <Rect x={26} y={104} width={148} height={160} rx={8} fill={MATERIALS.porcelain} />
        <Bean x={100} y={166} size={84} rotation={28} />
        <Path
          d="M54 226h92M70 244h60"
          stroke={MATERIALS.porcelainEdge}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </CoffeeBag>
      {SPILLED_BEANS.map(([x, y, rotation]) => (
        <Bean key={x} x={x} y={y} size={18} rotation={rotation} />
      ))}
    </G>
  );
});

function EscapingGas({ gas }) {
  const bubbles = GAS_BUBBLES.slice(0, Math.round(gas * GAS_BUBBLES.length)).map(
    ({ x, y, size }) => ({
      x: 64 + x * 90,
      y: 46 - x * y * 32 + (1 - y) * x * 14,
      radius: 2 + x * 2 + size * 2.5,
    })
  );
  if (bubbles.length === 0) return null;
  return (
    <Path
      d={createCirclesPath(bubbles)}
      fill={MATERIALS.water}
      fillOpacity={0.6}
      stroke={MATERIALS.waterDark}
    />
  );
}

function WallCalendar({ ageDays }) {
  return (
    <G transform="translate(266 14)">
      <Rect x={-21} y={3} width={46} height={52} rx={5} fill={MATERIALS.shadow} />
      <Rect x={-23} width={46} height={52} rx={5} fill={MATERIALS.porcelain} />
      <Path d="M-23 20V5q0-5 5-5h36q5 0 5 5v15z" fill={MATERIALS.cherry} />
      <Path
        d="M-15-4v7M15-4v7"
        stroke={MATERIALS.steelDark}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Label x={0} y={10} color={MATERIALS.milk} isStrong>
        Day
      </Label>
      <Label x={0} y={36} size={21} color={MATERIALS.ink} isStrong>
        {String(ageDays)}
      </Label>
    </G>
  );
}

/** A bag of coffee `ageDays` after roasting, beside a shot that is pulled from it. */
export function FreshnessScene({ ageDays }) {
  const { gas, aroma } = getFreshness(ageDays);
  return (
    <CounterBackdrop height={176} counterY={CUP.y - 4}>
      <WallCalendar ageDays={ageDays} />
      <Beans />
      <EscapingGas gas={gas} />
      <Vapor
        origins={AROMA_ORIGINS}
        height={mapRange(aroma, [0, 1], [24, 56])}
        color="accent"
        opacity={aroma}
      />
      <Cup {...CUP} layers={createEspressoLayers(0.48, 0.02 + Math.sqrt(gas) * 0.42)} />
    </CounterBackdrop>
  );
}
