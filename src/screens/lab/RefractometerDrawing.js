import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Drawing } from '../../components/drawings/Drawing';
import { MATERIALS } from '../../constants/materials';
import { Cup } from '../../diagrams/parts/Cup';
import { Shaded } from '../../diagrams/svg/Shaded';

const COFFEE_LAYERS = [{ colors: [MATERIALS.cremaDark, MATERIALS.coffee], fraction: 0.72 }];

/** A refractometer beside a glass of filter coffee. */
export function RefractometerDrawing() {
  return (
    <Drawing>
      <Cup x={116} y={134} width={52} height={66} isTumbler layers={COFFEE_LAYERS} />
      <Ellipse cx={54} cy={135} rx={34} ry={4} fill={MATERIALS.shadow} />
      <Shaded
        as={Rect}
        x={24}
        y={24}
        width={60}
        height={110}
        rx={16}
        colors={[MATERIALS.steelDark, MATERIALS.iron]}
      />
      <Circle cx={54} cy={52} r={18} fill={MATERIALS.steelLight} />
      <Circle cx={54} cy={52} r={12} fill={MATERIALS.steel} />
      <Circle cx={54} cy={52} r={7} fill={MATERIALS.coffee} />
      <Rect x={32} y={79} width={44} height={26} rx={5} fill={MATERIALS.greenBeanLight} />
      <Path
        d="M38 98l9-7 8 4 14-10"
        fill="none"
        stroke={MATERIALS.leafDark}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={41} y={113} width={26} height={10} rx={5} fill={MATERIALS.crema} />
    </Drawing>
  );
}
