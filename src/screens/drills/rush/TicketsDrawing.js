import Svg, { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Shaded } from '../../../diagrams/svg/Shaded';

const PAPER_PATH = `M0 0h48v76${'l-4 5-4-5'.repeat(6)}z`;
const CUP_PATH = 'M13 16h19v8a9.5 9.5 0 0 1-19 0zM32 18h2a4 4 0 0 1 0 8h-2';

function Ticket({ transform, fill }) {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Path d={PAPER_PATH} fill={MATERIALS.shadow} transform="translate(3 3)" />
      <Path d={PAPER_PATH} fill={fill} />
      <Path d={CUP_PATH} fill="none" stroke={MATERIALS.coffee} strokeWidth={2.5} />
      <Path d="M10 45h28M10 54h18M10 63h23" stroke={MATERIALS.crema} strokeWidth={3.5} />
    </G>
  );
}

/** Three order tickets on a rail. It fills its parent. */
export function TicketsDrawing() {
  return (
    <Svg width="100%" height="100%" viewBox="-16 -20 152 152">
      <Ticket transform="translate(12 15) rotate(7)" fill={MATERIALS.porcelainEdge} />
      <Ticket transform="translate(60 20) rotate(-7)" fill={MATERIALS.porcelainEdge} />
      <Ticket transform="translate(32.4 18) scale(1.15)" fill={MATERIALS.porcelain} />
      <Shaded
        as={Rect}
        colors={[MATERIALS.steelLight, MATERIALS.steelDark]}
        x={2}
        y={11}
        width={116}
        height={12}
        rx={6}
      />
    </Svg>
  );
}
