import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { MATERIALS } from '../constants/materials';
import { useTheme } from '../context/theme';

export function EmptyCupDrawing() {
  const { colors } = useTheme();
  const outline = { stroke: MATERIALS.porcelainEdge, strokeWidth: 1.5 };
  return (
    <Svg width={184} height={168} viewBox="0 0 184 168">
      <Circle cx={92} cy={84} r={80} fill={colors.surfaceMuted} />
      <Ellipse cx={92} cy={133} rx={58} ry={11} fill={MATERIALS.shadow} />
      <Ellipse cx={92} cy={126} rx={60} ry={13} fill={MATERIALS.porcelain} {...outline} />
      <Ellipse cx={92} cy={124} rx={30} ry={6} fill={MATERIALS.porcelainShade} />
      <Path
        d="M126 84c24-6 26 24-6 26"
        fill="none"
        stroke={MATERIALS.porcelainEdge}
        strokeWidth={9}
      />
      <Path d="M126 84c24-6 26 24-6 26" fill="none" stroke={MATERIALS.porcelain} strokeWidth={6} />
      <Path d="M54 76c0 32 16 50 38 50s38-18 38-50z" fill={MATERIALS.porcelain} {...outline} />
      <Path d="M116 84c-2 22-10 35-24 41 21 0 35-16 37-44z" fill={MATERIALS.porcelainShade} />
      <Ellipse cx={92} cy={76} rx={38} ry={10} fill={MATERIALS.porcelain} {...outline} />
      <Ellipse cx={92} cy={77} rx={32} ry={7} fill={MATERIALS.cremaDark} />
      <Ellipse cx={92} cy={78} rx={25} ry={4.5} fill={MATERIALS.crema} />
      <Path
        d="M78 56c-7-9 6-12 0-21M93 54c-8-11 7-16 0-28M108 56c-7-9 6-12 0-21"
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.5}
      />
    </Svg>
  );
}
