import { Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Shaded } from '../../svg/Shaded';

/** A deep, round spoon with its bowl at the origin and its handle to the right, to x = 112. */
export function CuppingSpoon({ transform, contentColor }) {
  return (
    <G transform={transform} stroke={MATERIALS.steelDark} strokeWidth={0.8}>
      <Shaded
        d="M17-2.5C44-1 76-5 106-5.5c8 0 8 11 0 11C76 5 44 1 17 2.5z"
        colors={[MATERIALS.steelLight, MATERIALS.steel]}
      />
      <Shaded
        as={Ellipse}
        rx={20}
        ry={16}
        colors={[MATERIALS.steelDark, MATERIALS.steel, MATERIALS.steelLight]}
        direction="diagonal"
      />
      {contentColor ? <Ellipse cy={1.5} rx={15} ry={11} fill={contentColor} stroke="none" /> : null}
      <Path
        d="M-4 11q12 1 18-8"
        fill="none"
        stroke={MATERIALS.highlight}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
