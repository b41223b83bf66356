import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Boiler } from '../../parts/Boiler';
import { Cup } from '../../parts/Cup';
import { Lemon } from '../../parts/Foods';
import { mapColor, mapRange, mixColors } from '../../svg/interpolation';
import { createCirclesPath, createScatter } from '../../svg/paths';

const SCALE_COLOR = '#f3ecd9';
const RUST_COLOR = '#a8471c';
const COFFEE_LAYERS = [{ colors: [MATERIALS.cremaDark, MATERIALS.espresso], fraction: 0.85 }];
const DEPOSITS = createScatter(54, 31);

/** A glass of coffee with a lemon slice, whose size and color stand for the acidity that is left. */
export function AcidityGlass({ x, y, alkalinityPpm }) {
  const stops = [0, 55, 150];
  const rindColor = mapColor(alkalinityPpm, stops, ['#9cc026', '#f0bd24', '#b3a88e']);
  const fleshColor = mapColor(alkalinityPpm, stops, ['#c8de4a', '#f2cc2e', '#c4bba4']);
  return (
    <G>
      <Lemon
        x={x + 27}
        y={y - 60}
        size={mapRange(alkalinityPpm, stops, [56, 38, 22])}
        rindColor={rindColor}
        fleshColor={fleshColor}
      />
      <Cup x={x} y={y} width={54} height={64} isTumbler layers={COFFEE_LAYERS} />
    </G>
  );
}

/** A Boiler centered on (`x`, `y`). `scaleLevel` and `rustLevel` run from 0 to 1. */
export function WornBoiler({ x, y, scaleLevel, rustLevel }) {
  const crust = DEPOSITS.map((deposit, index) => ({
    x: deposit.x * 58 - 25,
    y: [6, 10, 17][index % 3] + (deposit.y - 0.5) * 4,
    radius: scaleLevel * (1.4 + deposit.size * 2.2),
  }));
  const pits = DEPOSITS.map((deposit, index) => ({
    x: deposit.y * 54 - 27,
    y: (index % 2 === 0 ? -17 : 17) + (deposit.x - 0.5) * 5,
    radius: rustLevel * (0.6 + deposit.size * 2),
  }));
  return (
    <G transform={`translate(${x} ${y}) scale(1.6)`}>
      <Path
        d="M-9-20v-7M14-20v-5h11M-18 20v4M18 20v4"
        fill="none"
        stroke={MATERIALS.steelDark}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Boiler
        shellColors={[MATERIALS.steel, MATERIALS.steelDark]}
        waterColor={mixColors(MATERIALS.water, '#cdbf9f', rustLevel)}
        isHeating
      >
        {scaleLevel > 0 ? (
          <Path
            d={createCirclesPath(crust)}
            fill={SCALE_COLOR}
            stroke={MATERIALS.porcelainEdge}
            strokeWidth={0.4}
          />
        ) : null}
      </Boiler>
      <Path d={createCirclesPath(pits)} fill={RUST_COLOR} opacity={0.85} />
    </G>
  );
}
