import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { NumberField } from './NumberField';

const NARROW_WINDOW_WIDTH = 375;
const FRAME_WIDTH = 36;
const NARROW_FRAME_WIDTH = 21;
const STEPPER_WIDTH = 104;
const CHARACTER_WIDTH = 14;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_TEXT_WIDTH = 56;

/** A NumberField for a wrapping row. It widens, then wraps, as its text or the font size grows. */
export function InlineNumberField(props) {
  const { label, prefix = '', value, unit = '', onStep } = props;
  const fontScale = useFontScale();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const frameWidth = isNarrow ? NARROW_FRAME_WIDTH : FRAME_WIDTH;
  const textWidth = Math.max(
    MIN_TEXT_WIDTH,
    label.length * LABEL_CHARACTER_WIDTH,
    `${prefix}${value}${unit}`.length * CHARACTER_WIDTH
  );
  const width = frameWidth + textWidth * fontScale + (onStep ? STEPPER_WIDTH : 0);
  return (
    <NumberField
      placeholder="–"
      {...props}
      minBodyWidth={textWidth}
      style={[styles.field, isNarrow && styles.narrow, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
  narrow: { paddingHorizontal: 9 },
});
