import { G } from 'react-native-svg';

import { Label } from './Label';

/** A value above its name, centered vertically on `y`. */
export function Reading({ x, y, value, name, anchor = 'start', color = 'text' }) {
  return (
    <G>
      <Label x={x} y={y - 9} anchor={anchor} size={17} isStrong color={color}>
        {value}
      </Label>
      <Label x={x} y={y + 10} anchor={anchor}>
        {name}
      </Label>
    </G>
  );
}
