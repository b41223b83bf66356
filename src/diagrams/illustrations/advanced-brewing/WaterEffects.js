import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Cup } from '../../parts/Cup';
import { Clip } from '../../svg/Clip';
import { mapColor, mapRange } from '../../svg/interpolation';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

const TANK_PATH = 'M-34-25H34Q52-25 52 0T34 25H-34Q-52 25-52 0T-34-25z';
const ELEMENT_PATH = 'M-54-2H26a7.5 7.5 0 0 1 0 15H-54';
const SCALE_COLOR = '#f3ecd9';
const RUST_COLOR = '#a8471c';
const COFFEE_LAYERS = [{ colors: [MATERIALS.cremaDark, MATERIALS.espresso], fraction: 0.85 }];
const DEPOSITS = createScatter(54, 31);
const SEGMENT_LINES_PATH = 'M-16 0H16M0-16V16M-11-11 11 11M-11 11 11-11';

/** A glass of coffee with a lemon slice, whose size and color stand for the acidity that is left. */
export function AcidityGlass({ x, y, alkalinityPpm }) {
  const stops = [0, 55, 150];
  const rindColor = mapColor(alkalinityPpm, stops, ['#9cc026', '#f0bd24', '#b3a88e']);
  const fleshColor = mapColor(alkalinityPpm, stops, ['#dcec7a', '#fbe587', '#d5cdb9']);
  return (
    <G>
      <G
        transform={`translate(${x + 27} ${y - 60}) scale(${mapRange(alkalinityPpm, stops, [1.35, 0.9, 0.5])})`}
      >
        <Circle r={19} fill={MATERIALS.milk} stroke={rindColor} strokeWidth={3} />
        <Circle r={15} fill={fleshColor} />
        <Path d={SEGMENT_LINES_PATH} stroke={MATERIALS.milk} strokeWidth={1.6} />
      </G>
      <Cup x={x} y={y} width={54} height={64} isTumbler layers={COFFEE_LAYERS} />
    </G>
  );
}

/** A cutaway boiler centered on (`x`, `y`). `scaleLevel` and `rustLevel` run from 0 to 1. */
export function Boiler({ x, y, scaleLevel, rustLevel }) {
  const crust = DEPOSITS.map((deposit, index) => ({
    x: deposit.x * 86 - 52,
    y: [-2, 13, 26][index % 3] + (deposit.y - 0.5) * 4,
    radius: scaleLevel * (2.5 + deposit.size * 3.5),
  }));
  const pits = DEPOSITS.map((deposit, index) => ({
    x: deposit.y * 104 - 52,
    y: (index % 2 === 0 ? -25 : 25) + (deposit.x - 0.5) * 9,
    radius: rustLevel * (1 + deposit.size * 3.5),
  }));
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M-14-26v-13M22-26v-10h18M-28 26v10M28 26v10"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d={TANK_PATH}
        fill={MATERIALS.steelLight}
        stroke={MATERIALS.steelDark}
        strokeWidth={10}
      />
      <Path d={TANK_PATH} fill={MATERIALS.steelLight} stroke={MATERIALS.steel} strokeWidth={6} />
      <Clip d={TANK_PATH}>
        <Shaded
          d="M-54-13q9-4 18 0t18 0 18 0 18 0 18 0 18 0V26H-54z"
          colors={[mapColor(rustLevel, [0, 1], [MATERIALS.water, '#cdbf9f']), MATERIALS.waterDark]}
        />
        <Path d={ELEMENT_PATH} fill="none" stroke={MATERIALS.heat} strokeWidth={5} />
        {scaleLevel > 0 ? (
          <Path
            d={createCirclesPath(crust)}
            fill={SCALE_COLOR}
            stroke={MATERIALS.porcelainEdge}
            strokeWidth={0.6}
          />
        ) : null}
      </Clip>
      <Path d="M-56-2h-9M-56 13h-9" stroke={MATERIALS.heat} strokeWidth={4} strokeLinecap="round" />
      <Path d={createCirclesPath(pits)} fill={RUST_COLOR} opacity={0.85} />
    </G>
  );
}
