import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import { SCORE_RANGE, snapScore } from '../../domain/cupping/cuppingScore';
import { formatFixed } from '../../domain/numbers/decimal';

function getStepIndex(score) {
  return (score - SCORE_RANGE.min) / SCORE_RANGE.step;
}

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
        <Slider
          aria-label={attribute.label}
          // The platforms take only integers here, so the score itself goes in the text.
          aria-valuemin={0}
          aria-valuemax={getStepIndex(SCORE_RANGE.max)}
          aria-valuenow={getStepIndex(score)}
          aria-valuetext={scoreText}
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
      </Stepper>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
