import { memo } from 'react';
import { Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/theme';

/** On a 320-point screen a canvas unit is 0.85 points, so 13 units is the smallest legible size. */
export const LABEL_SIZE = 13;
const CHARACTER_WIDTH = 7.3;

export function estimateLabelWidth(text) {
  return text.length * CHARACTER_WIDTH;
}

/** Text whose vertical center is `y`. `color` is a theme token or any color. */
export const Label = memo(function Label({
  x,
  y,
  anchor = 'middle',
  color = 'textMuted',
  size = LABEL_SIZE,
  isStrong = false,
  children,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + size * 0.36}
      textAnchor={anchor}
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={size}
      fill={colors[color] ?? color}
      {...props}
    >
      {children}
    </Text>
  );
});
