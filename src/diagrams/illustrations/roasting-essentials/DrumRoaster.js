import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Bean } from '../../parts/Bean';
import { CHROME_COLORS, COPPER_COLORS } from '../../parts/metalColors';
import { Shaded } from '../../svg/Shaded';
import { Burner } from './Burner';

export const DRUM = { x: 100, y: 132, radius: 70 };

// Each bean is `[angle in degrees, distance from the drum's center]`.
const BEAN_POSITIONS = [
  ...[62, 77, 92, 107, 122, 137, 152, 167, 182].map((angle) => [angle, 59]),
  ...[88, 107, 126, 145, 164, 183].map((angle) => [angle, 45]),
  [120, 31],
  [150, 31],
  [203, 55],
  [226, 47],
  [255, 42],
  [292, 36],
  [215, 26],
  [335, 30],
  [20, 36],
  [300, 8],
];
const VANE_ANGLES = [15, 75, 135, 195, 255, 315];

/** A drum roaster with its front plate removed. */
export const DrumRoaster = memo(function DrumRoaster() {
  return (
    <G>
      <Ellipse cx={100} cy={255} rx={96} ry={5} fill={MATERIALS.shadow} />
      <Shaded d="M136 70V4h26v84z" colors={CHROME_COLORS} direction="right" />
      <Rect x={133} y={2} width={32} height={6} rx={2} fill={MATERIALS.steelDark} />
      <Shaded d="M48 8h68L91 38v16H73V38z" colors={COPPER_COLORS} direction="right" />
      <Rect x={45} y={4} width={74} height={6} rx={3} fill="#b9743c" />
      <Shaded
        d="M14 132a86 86 0 0 1 172 0v114q0 8-8 8H22q-8 0-8-8z"
        colors={['#6b6660', MATERIALS.iron]}
        direction="diagonal"
      />
      <Rect x={38} y={186} width={124} height={60} rx={8} fill="#241c18" />
      <Circle cx={DRUM.x} cy={DRUM.y} r={DRUM.radius + 7} fill="#241c18" />
      <Burner x={DRUM.x} y={238} flameCount={6} flameHeight={30} />
      <G transform={`translate(${DRUM.x} ${DRUM.y})`}>
        <Shaded
          as={Circle}
          r={DRUM.radius}
          colors={['#fdf3e2', '#f6e2c4', '#d9bb94']}
          direction="radial"
          stroke={MATERIALS.steel}
          strokeWidth={5}
        />
        {VANE_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M69 0H59l-4 5"
            transform={`rotate(${angle})`}
            fill="none"
            stroke={MATERIALS.steelDark}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        ))}
        {BEAN_POSITIONS.map(([angle, distance], index) => (
          <G key={index} transform={`rotate(${angle})`}>
            <Bean x={distance} size={17} rotation={index * 47} roast={0.44 + (index % 4) * 0.04} />
          </G>
        ))}
      </G>
    </G>
  );
});
