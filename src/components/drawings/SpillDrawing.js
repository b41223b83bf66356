import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Drawing } from './Drawing';
import { PORCELAIN_PROPS } from './porcelain';

const HANDLE_PATH = 'M-34 12c-24-6-26 24 6 26';

/** A cup on its side in a puddle, for an error. */
export function SpillDrawing() {
  return (
    <Drawing>
      <Path
        d="M58 112c22-8 44-6 62-3 24 3 34 12 20 19-10 5-20 2-28 7-14 8-46 7-58-1-16-2-16-15 4-22z"
        fill={MATERIALS.coffeeLight}
      />
      <Path
        d="M92 122c10-3 22-3 32 0"
        fill="none"
        stroke={MATERIALS.crema}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Ellipse cx={136} cy={139} rx={7} ry={2.6} fill={MATERIALS.coffeeLight} />
      <Ellipse cx={52} cy={119} rx={34} ry={6} fill={MATERIALS.shadow} />
      <G transform="translate(84 80) rotate(80)">
        <Path d={HANDLE_PATH} fill="none" stroke={MATERIALS.porcelainEdge} strokeWidth={9} />
        <Path d={HANDLE_PATH} fill="none" stroke={MATERIALS.porcelain} strokeWidth={6} />
        <Rect x={-16} y={48} width={32} height={10} rx={3} {...PORCELAIN_PROPS} />
        <Path d="M-38 0c0 34 16 53 38 53s38-19 38-53z" {...PORCELAIN_PROPS} />
        <Path d="M24 8c-2 23-10 38-24 44 21 0 35-17 37-47z" fill={MATERIALS.porcelainShade} />
        <Ellipse rx={38} ry={15} {...PORCELAIN_PROPS} />
        <Ellipse rx={33} ry={11} fill={MATERIALS.porcelainEdge} />
      </G>
      <Path
        d="M76 100c8-3 16-2 22 0 0 8 6 10 14 12l-22 6c-8-2-12-9-14-18z"
        fill={MATERIALS.coffeeLight}
      />
    </Drawing>
  );
}
