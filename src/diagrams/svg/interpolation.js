import { interpolate, interpolateColor } from 'react-native-reanimated';

/** Maps `value` through the piecewise-linear curve of `inputs` (ascending) and `outputs`, clamped. */
export function mapRange(value, inputs, outputs) {
  return interpolate(value, inputs, outputs, 'clamp');
}

/** Like `mapRange`, with a color for each input. */
export function mapColor(value, inputs, colors) {
  return interpolateColor(value, inputs, colors);
}
