import { G } from 'react-native-svg';

import { Label } from './Label';

/** A `label` above its `value` in bold type of `size`. The pair is centered vertically on `y`. */
export function Reading({ x, y, label, value, anchor = 'start', size = 17, color = 'text' }) {
  return (
    <G>
      <Label x={x} y={y - 10} anchor={anchor}>
        {label}
      </Label>
      <Label x={x} y={y + size / 2} anchor={anchor} size={size} color={color} isStrong>
        {value}
      </Label>
    </G>
  );
}
