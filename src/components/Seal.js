import Svg, { Path } from 'react-native-svg';

import { SEAL_PATHS } from '../constants/seal';
import { useTheme } from '../context/theme';

export function Seal({ size }) {
  const { accent } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {SEAL_PATHS.map((path) => (
        <Path
          key={path.d}
          {...path}
          fill={path.strokeWidth ? 'none' : accent}
          stroke={path.strokeWidth ? accent : 'none'}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
