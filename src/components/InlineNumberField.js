import { StyleSheet } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { NumberField } from './NumberField';

const FRAME_WIDTH = 36;
const STEPPER_WIDTH = 104;
const CHARACTER_WIDTH = 14;
const MIN_TEXT_WIDTH = 64;

/** A NumberField for a wrapping row. It widens, then wraps, as its text or the font size grows. */
export function InlineNumberField(props) {
  const { prefix = '', value, unit = '', onStep } = props;
  const fontScale = useFontScale();
  const textWidth = Math.max(MIN_TEXT_WIDTH, `${prefix}${value}${unit}`.length * CHARACTER_WIDTH);
  const width = FRAME_WIDTH + textWidth * fontScale + (onStep ? STEPPER_WIDTH : 0);
  return (
    <NumberField
      placeholder="–"
      {...props}
      minBodyWidth={textWidth}
      style={[styles.field, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
});
