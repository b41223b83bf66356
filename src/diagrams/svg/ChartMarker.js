import { Circle } from 'react-native-svg';

import { useTheme } from '../../context/theme';

/** The current value on a curve. `color` is a theme token or any color. */
export function ChartMarker({ x, y, color = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={6}
      fill={colors[color] ?? color}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}
