import { G, Rect } from 'react-native-svg';

import { Drawing } from '../../components/drawings/Drawing';
import { PORCELAIN_PROPS } from '../../components/drawings/porcelain';
import { MATERIALS } from '../../constants/materials';
import { Cup } from '../../diagrams/parts/Cup';

const WATER_LAYERS = [{ colors: [MATERIALS.water, MATERIALS.waterDark], fraction: 0.74 }];
const PAD_COLORS = [MATERIALS.honey, MATERIALS.leafLight, MATERIALS.waterDark, MATERIALS.heat];

/** A glass of water beside a test strip. */
export function WaterTestDrawing() {
  return (
    <Drawing>
      <Cup x={64} y={136} width={72} height={96} isTumbler layers={WATER_LAYERS} />
      <G transform="translate(120 32) rotate(10)">
        <Rect width={18} height={104} rx={3} {...PORCELAIN_PROPS} />
        {PAD_COLORS.map((color, index) => (
          <Rect
            key={color}
            x={3.5}
            y={38 + index * 16}
            width={11}
            height={12}
            rx={2}
            fill={color}
          />
        ))}
      </G>
    </Drawing>
  );
}
