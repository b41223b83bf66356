import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { roundDecimal } from '../../domain/numbers/decimal';
import { SliderTrack } from './SliderTrack';

const MAX_DECIMAL_COUNT = 6;

/** Drags `value` from `min` to `max` in multiples of `step`. `valueText` is its readout. */
export function ParameterSlider({ label, value, valueText, min, max, step = 1, onChange }) {
  return (
    <View>
      <Row aria-hidden isSpread canWrap>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="smallStrong" style={styles.value}>
          {valueText}
        </AppText>
      </Row>
      <SliderTrack
        label={label}
        valueText={valueText}
        stepIndex={Math.round((value - min) / step)}
        stepCount={Math.round((max - min) / step)}
        onChange={(stepIndex) => onChange(roundDecimal(min + stepIndex * step, MAX_DECIMAL_COUNT))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
