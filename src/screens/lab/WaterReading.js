import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RangeBar } from '../../components/charts/RangeBar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { getWaterStatus } from '../../domain/water/waterAssessment';

const PILLS_BY_STATUS = {
  untested: { label: 'Not tested' },
  within: { label: 'Pass', tone: 'success', icon: 'checkmark-circle' },
  low: { label: 'Fail: too low', tone: 'danger', icon: 'arrow-down-circle' },
  high: { label: 'Fail: too high', tone: 'danger', icon: 'arrow-up-circle' },
};

function describeRange({ passRange, unit, target }) {
  const rangeText = `Aim for ${passRange.min}–${passRange.max} ${unit}`.trim();
  return target ? `${rangeText}, ideally ${target}` : rangeText;
}

/** Shows `value`, which is null if untested, against the pass range of `parameter`. */
export function WaterReading({ parameter, value }) {
  const status = getWaterStatus(parameter, value);
  const effect = parameter.effects[status];
  return (
    <View style={styles.container}>
      <RangeBar
        range={parameter.chartRange}
        band={parameter.passRange}
        target={parameter.target}
        value={value}
      />
      <Row isSpread canWrap>
        <AppText variant="caption" color="textMuted" style={styles.range}>
          {describeRange(parameter)}
        </AppText>
        <Pill {...PILLS_BY_STATUS[status]} />
      </Row>
      {status === 'untested' && (
        <AppText variant="caption" color="textMuted">
          {parameter.definition}
        </AppText>
      )}
      {effect ? <AppText variant="small">{effect}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  range: { flexShrink: 1 },
});
