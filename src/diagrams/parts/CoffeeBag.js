import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Shaded } from '../svg/Shaded';

const KRAFT_COLORS = ['#b98a56', '#d9b280', '#d2a874', '#c79a64', '#a87948'];

/** A kraft pouch, 200 by 330 before `transform`. `children` are printed on it from y 66 to 312. */
export function CoffeeBag({ transform, children }) {
  return (
    <G transform={transform}>
      <Ellipse cx={100} cy={327} rx={98} ry={6} fill={MATERIALS.shadow} />
      <Shaded
        d="M8 0h184q4 0 4 4v26c-3 20 4 44 4 80v190q0 16-6 24-94 8-188 0-6-8-6-24V110c0-36 7-60 4-80V4q0-4 4-4z"
        colors={KRAFT_COLORS}
        direction="right"
      />
      <Path d="M4 28h192l-1 9H5zM6 324l18-10h152l18 10q-94 8-188 0z" fill={MATERIALS.shadow} />
      <Path
        d="M5 7h190M5 12h190M5 17h190M5 28h190M6 38l16 22M194 38l-16 22"
        stroke={MATERIALS.woodDark}
        strokeOpacity={0.3}
      />
      <Circle
        cx={100}
        cy={50}
        r={9}
        fill={MATERIALS.highlight}
        stroke={MATERIALS.wood}
        strokeWidth={1.5}
      />
      <Path
        d="M97 48h.1M103 48h.1M100 53h.1"
        stroke={MATERIALS.woodDark}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      {children}
    </G>
  );
}
