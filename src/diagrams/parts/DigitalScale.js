import { G, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Label } from '../svg/Label';
import { Shaded } from '../svg/Shaded';

const WIDTH = 152;

/** A scale, 32 units high, with its platform centered on (`x`, `y`). `readings` are its texts. */
export function DigitalScale({ x, y, readings }) {
  const pitch = WIDTH / readings.length;
  return (
    <G transform={`translate(${x - WIDTH / 2} ${y})`}>
      <Rect x={6} width={WIDTH - 12} height={5} rx={2} fill={MATERIALS.steel} />
      <Shaded
        as={Rect}
        y={5}
        width={WIDTH}
        height={27}
        rx={7}
        colors={[MATERIALS.iron, '#2b2825']}
        stroke={MATERIALS.steelDark}
        strokeWidth={0.6}
      />
      {readings.map((reading, index) => (
        <Label
          key={index}
          x={(index + 0.5) * pitch}
          y={18.5}
          size={16}
          color={MATERIALS.milk}
          isStrong
        >
          {reading}
        </Label>
      ))}
    </G>
  );
}
