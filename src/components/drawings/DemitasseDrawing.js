import { Ellipse, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Vapor } from '../../diagrams/parts/Vapor';
import { Drawing } from './Drawing';
import { PORCELAIN_PROPS } from './porcelain';

const HANDLE_PATH = 'M114 80c24-6 26 24-6 26';
const VAPOR_ORIGINS = [
  { x: 65, y: 54 },
  { x: 80, y: 50 },
  { x: 95, y: 54 },
];

/** A hot espresso on its saucer. */
export function DemitasseDrawing() {
  return (
    <Drawing>
      <Ellipse cx={80} cy={129} rx={58} ry={11} fill={MATERIALS.shadow} />
      <Ellipse cx={80} cy={122} rx={60} ry={13} {...PORCELAIN_PROPS} />
      <Ellipse cx={80} cy={120} rx={30} ry={6} fill={MATERIALS.porcelainShade} />
      <Path d={HANDLE_PATH} fill="none" stroke={MATERIALS.porcelainEdge} strokeWidth={9} />
      <Path d={HANDLE_PATH} fill="none" stroke={MATERIALS.porcelain} strokeWidth={6} />
      <Path d="M42 72c0 32 16 50 38 50s38-18 38-50z" {...PORCELAIN_PROPS} />
      <Path d="M104 80c-2 22-10 35-24 41 21 0 35-16 37-44z" fill={MATERIALS.porcelainShade} />
      <Ellipse cx={80} cy={72} rx={38} ry={10} {...PORCELAIN_PROPS} />
      <Ellipse cx={80} cy={73} rx={32} ry={7} fill={MATERIALS.cremaDark} />
      <Ellipse cx={80} cy={74} rx={25} ry={4.5} fill={MATERIALS.crema} />
      <Vapor origins={VAPOR_ORIGINS} height={27} color="accent" opacity={0.5} />
    </Drawing>
  );
}
