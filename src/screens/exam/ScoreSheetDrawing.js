import { Circle, G, Path, Rect } from 'react-native-svg';

import { Drawing } from '../../components/drawings/Drawing';
import { PORCELAIN_PROPS } from '../../components/drawings/porcelain';
import { MATERIALS } from '../../constants/materials';
import { Bean } from '../../diagrams/parts/Bean';
import { Shaded } from '../../diagrams/svg/Shaded';

/** A trainer's score sheet with a rosette. */
export function ScoreSheetDrawing() {
  return (
    <Drawing>
      <Rect x={33} y={24} width={88} height={116} rx={9} fill={MATERIALS.wood} />
      <Rect x={40} y={34} width={74} height={98} rx={3} {...PORCELAIN_PROPS} />
      <Shaded
        as={Rect}
        x={58}
        y={18}
        width={38}
        height={20}
        rx={6}
        colors={[MATERIALS.steelLight, MATERIALS.steelDark]}
      />
      <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M49 58l4 4 7-9M49 80l4 4 7-9M49 102l4 4 7-9" stroke={MATERIALS.leaf} />
        <Path d="M69 58h35M69 80h28M69 102h20" stroke={MATERIALS.cremaLight} />
      </G>
      <Path d="M106 118l-6 28 10-4 6 7 3-27zM130 118l6 28-10-4-6 7-3-27z" fill={MATERIALS.cherry} />
      <Circle
        cx={118}
        cy={110}
        r={19}
        fill={MATERIALS.honey}
        stroke={MATERIALS.crema}
        strokeWidth={3}
      />
      <Bean x={118} y={110} size={20} rotation={28} />
    </Drawing>
  );
}
