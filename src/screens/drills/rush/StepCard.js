import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/theme';
import { STEPS } from '../../../domain/rush/menu';
import { useStepDrag } from './useStepDrag';

const ACTION_LABELS = { increment: 'Move up', decrement: 'Move down' };

export function StepCard({ index, stepCount, isCompact, onLabelLayout, ...dragOptions }) {
  const styles = useStyles();
  const { stepId, slotHeight, onMove } = dragOptions;
  const { label, icon } = STEPS[stepId];
  const { gesture, offsetY, lift } = useStepDrag(dragOptions);

  const slotStyle = useAnimatedStyle(() => ({
    zIndex: lift.get() > 0 ? 3 : 1,
    transform: [
      { translateY: offsetY.get() },
      { scale: 1 + 0.03 * lift.get() },
      { rotate: `${-0.8 * lift.get()}deg` },
    ],
  }));
  const highlightStyle = useAnimatedStyle(() => ({ opacity: lift.get() }));

  const accessibilityProps = getAdjustableProps({
    label,
    valueText: `Step ${index + 1} of ${stepCount}`,
    fraction: 1 - index / (stepCount - 1),
    labels: ACTION_LABELS,
    handlers: {
      increment: () => onMove(stepId, Math.max(index - 1, 0)),
      decrement: () => onMove(stepId, Math.min(index + 1, stepCount - 1)),
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...accessibilityProps}
        style={[styles.slot, { minHeight: slotHeight }, slotStyle]}
      >
        <Row
          gap={isCompact ? SPACING.sm : SPACING.md}
          style={[styles.card, isCompact && styles.compactCard]}
        >
          <Animated.View style={[styles.highlight, highlightStyle]} />
          <Icon name={icon} size={isCompact ? 18 : 22} color="accent" />
          <AppText
            variant={isCompact ? 'smallStrong' : 'bodyStrong'}
            onLayout={(event) => onLabelLayout(event.nativeEvent.layout.height)}
            style={styles.label}
          >
            {label}
          </AppText>
          <Icon name="reorder-three" size={22} color="textMuted" />
        </Row>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { position: 'absolute', top: 0, left: 0, right: 0 },
  card: {
    flexGrow: 1,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.xxxl,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.inner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactCard: { marginVertical: 2, paddingRight: SPACING.sm },
  highlight: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADIUS.inner,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
