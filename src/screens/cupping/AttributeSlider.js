import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getAdjustableProps } from '../../components/getAdjustableProps';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { SCORE_RANGE, snapScore } from '../../domain/cupping/cuppingScore';
import { formatFixed } from '../../domain/numbers/decimal';
import { getRangeFraction } from '../../domain/numbers/getRangeFraction';

export const AttributeSlider = memo(function AttributeSlider({ attribute, score, onChange }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const scoreText = formatFixed(score, 2);

  function handleSlide(value) {
    const nextScore = snapScore(value);
    if (nextScore === score) return;
    haptics.playSelection();
    onChange(attribute.id, nextScore);
  }

  function handleStep(direction) {
    onChange(attribute.id, snapScore(score + direction * SCORE_RANGE.step));
  }

  const accessibilityProps = getAdjustableProps({
    label: attribute.label,
    valueText: scoreText,
    fraction: getRangeFraction(score, SCORE_RANGE),
    handlers: { increment: () => handleStep(1), decrement: () => handleStep(-1) },
  });

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{attribute.label}</AppText>
          <AppText variant="caption" color="textMuted">
            {attribute.definition}
          </AppText>
        </View>
        <AppText variant="number">{scoreText}</AppText>
      </Row>
      <Stepper label={attribute.label} onStep={handleStep}>
        {/* The native slider ignores aria-* props and reads its value as a percentage. */}
        <View {...accessibilityProps} style={styles.fill}>
          <View aria-hidden>
            <Slider
              value={score}
              minimumValue={SCORE_RANGE.min}
              maximumValue={SCORE_RANGE.max}
              step={SCORE_RANGE.step}
              onValueChange={handleSlide}
              tapToSeek
              thumbSize={26}
              thumbTintColor={colors.accent}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.track}
              style={styles.slider}
            />
          </View>
        </View>
      </Stepper>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE },
});
