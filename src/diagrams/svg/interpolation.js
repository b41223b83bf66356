import { interpolate, interpolateColor } from 'react-native-reanimated';

/** Maps `value` through the piecewise-linear curve of `inputs` (ascending) and `outputs`, clamped. */
export function mapRange(value, inputs, outputs) {
  return interpolate(value, inputs, outputs, 'clamp');
}

/** Returns `color` blended toward `otherColor` by `fraction`. */
export function mixColors(color, otherColor, fraction) {
  return mapColor(fraction, [0, 1], [color, otherColor]);
}

/** Like `mapRange`, with a color for each input. */
export function mapColor(value, inputs, colors) {
  return interpolateColor(value, inputs, colors);
}
