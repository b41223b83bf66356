import { Ellipse, Path, Rect } from 'react-native-svg';

import { Drawing } from '../../components/drawings/Drawing';
import { PORCELAIN_PROPS } from '../../components/drawings/porcelain';
import { MATERIALS } from '../../constants/materials';
import { Bean } from '../../diagrams/parts/Bean';

/** An open lesson book. */
export function BookDrawing() {
  return (
    <Drawing>
      <Ellipse cx={80} cy={127} rx={66} ry={6} fill={MATERIALS.shadow} />
      <Rect x={12} y={48} width={136} height={77} rx={6} fill={MATERIALS.coffee} />
      <Path d="M80 48C62 36 38 36 19 42v74c19-6 43-6 61 5z" {...PORCELAIN_PROPS} />
      <Path d="M80 48c18-12 42-12 61-6v74c-19-6-43-6-61 5z" {...PORCELAIN_PROPS} />
      <Bean x={49} y={69} size={36} rotation={28} />
      <Path
        d="M30 98q20-4 39 3M91 63q19-8 39-5M91 76q19-8 39-5M91 89q19-8 39-5M91 102q11-5 23-5"
        fill="none"
        stroke={MATERIALS.cremaLight}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M84 119v20l5-5 5 5v-24z" fill={MATERIALS.cherryLight} />
    </Drawing>
  );
}
