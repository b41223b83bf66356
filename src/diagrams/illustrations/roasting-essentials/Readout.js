import { G } from 'react-native-svg';

import { Label } from '../../svg/Label';

/** A `label` centered on `y`, above its `value` in bold type of `size`. */
export function Readout({ x, y, anchor, label, value, size = 19 }) {
  return (
    <G>
      <Label x={x} y={y} anchor={anchor}>
        {label}
      </Label>
      <Label x={x} y={y + 21} anchor={anchor} size={size} color="text" isStrong>
        {value}
      </Label>
    </G>
  );
}
