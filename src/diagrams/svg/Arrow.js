import { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';

/** An arrow from `from` to `to` (`[x, y]`), curved toward `via`. `color` is a token or any color. */
export function Arrow({ from, to, via = from, color = 'accent', strokeWidth = 2.5, ...props }) {
  const { colors } = useTheme();
  const stroke = colors[color] ?? color;
  const angle = (Math.atan2(to[1] - via[1], to[0] - via[0]) * 180) / Math.PI;
  return (
    <G {...props}>
      <Path
        d={`M${from} Q${via} ${to}`}
        fill="none"
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
      <Path
        d="M2 0-2-2v4z"
        fill={stroke}
        transform={`translate(${to}) rotate(${angle}) scale(${strokeWidth})`}
      />
    </G>
  );
}
