import { Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';

/** Steam or aroma: a wavy line that rises `height` units from each of `origins` (`[{ x, y }]`). */
export function Vapor({ origins, height, color = 'textMuted', opacity }) {
  const { colors } = useTheme();
  const rise = height / 3;
  const wave = `q${-rise / 2} ${-rise / 2} 0 ${-rise}t0 ${-rise}t0 ${-rise}`;
  return (
    <Path
      d={origins.map(({ x, y }) => `M${x} ${y}${wave}`).join('')}
      fill="none"
      stroke={colors[color] ?? color}
      strokeWidth={2.6}
      strokeLinecap="round"
      opacity={opacity}
    />
  );
}
