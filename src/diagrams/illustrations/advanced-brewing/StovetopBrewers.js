import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { COPPER_COLORS } from '../../parts/metalColors';
import { Shaded } from '../../svg/Shaded';

/** A copper Turkish coffee pot, standing on (`x`, `y`). */
export function Cezve({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse cy={1} rx={38} ry={4} fill={MATERIALS.shadow} />
      <Path d="M20-52 42-70" stroke={COPPER_COLORS[2]} strokeWidth={4} />
      <Path d="M40-68 68-92" stroke={MATERIALS.wood} strokeWidth={8} strokeLinecap="round" />
      <Shaded
        d="M-35-68H28Q18-56 22-44L33-12Q36 0 24 0H-24Q-36 0-33-12L-22-44Q-19-56-35-68z"
        colors={COPPER_COLORS}
        direction="right"
      />
      <Ellipse
        cx={-2}
        cy={-68}
        rx={31}
        ry={5}
        fill={MATERIALS.crema}
        stroke={COPPER_COLORS[0]}
        strokeWidth={2}
      />
      <Path
        d="M-23-40Q0-35 23-40M-31-15Q0-9 31-15"
        fill="none"
        stroke={COPPER_COLORS[3]}
        strokeWidth={1.5}
        strokeDasharray={[1, 3]}
      />
    </G>
  );
}

/** An eight-sided moka pot, standing on (`x`, `y`). */
export function MokaPot({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse cy={1} rx={38} ry={4} fill={MATERIALS.shadow} />
      <Path
        d="M26-86H42Q49-86 49-78L46-54"
        fill="none"
        stroke={MATERIALS.iron}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path d="M-5-112H5L3-101H-3z" fill={MATERIALS.iron} />
      <Path
        d="M0-103 30-91 21-47V-39L31 0H-31L-21-39V-47L-27-74-40-91H-30z"
        fill={MATERIALS.steel}
      />
      <Path d="M0-103 11-91 8-47V-39L12 0H-12L-8-39V-47L-11-91z" fill={MATERIALS.steelLight} />
      <Path d="M0-103 30-91 21-47V-39L31 0H23L16-39V-47L23-91z" fill={MATERIALS.steelDark} />
      <Path d="M-30-91H30M-22-47H22M-22-39H22" stroke={MATERIALS.steelDark} strokeWidth={1.5} />
      <Circle cy={-27} r={3.5} fill={MATERIALS.honey} stroke={MATERIALS.wood} />
    </G>
  );
}
