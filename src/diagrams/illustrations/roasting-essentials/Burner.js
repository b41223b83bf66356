import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Shaded } from '../../svg/Shaded';

const FLAME_PITCH = 18;
const FLAME_PATH = 'M0 0C-10-2-9-13-4-19-2-22-1-26 0-30 4-22 9-16 8-8 7-2 4 0 0 0z';

/** A gas burner whose pipe is centered on (`x`, `y`). `flameHeight` is in canvas units. */
export function Burner({ x, y, flameCount, flameHeight }) {
  const width = flameCount * FLAME_PITCH;
  return (
    <G transform={`translate(${x - width / 2} ${y})`}>
      {Array.from({ length: flameCount }, (_, index) => (
        <G
          key={index}
          transform={`translate(${(index + 0.5) * FLAME_PITCH} -3) scale(1 ${(flameHeight / 30) * (index % 2 ? 0.85 : 1)})`}
        >
          <Path d={FLAME_PATH} fill={MATERIALS.heat} />
          <Path d={FLAME_PATH} fill={MATERIALS.honey} transform="scale(0.68)" />
          <Path d={FLAME_PATH} fill={MATERIALS.waterDark} transform="scale(0.42 0.3)" />
        </G>
      ))}
      <Shaded
        as={Rect}
        x={-3}
        y={-4}
        width={width + 6}
        height={8}
        rx={4}
        colors={[MATERIALS.steelLight, MATERIALS.steelDark]}
      />
    </G>
  );
}
