import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { PAGE_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { clamp } from '../../../domain/numbers/clamp';
import { DrinkDrawing } from './DrinkDrawing';
import { StepCard } from './StepCard';

const MAX_SLOT_HEIGHT = 64;
const MIN_DRAWING_HEIGHT = 160;
const LABEL_PADDING = 2 * SPACING.md;

/** The sortable cards of one ticket. It is memoized so that the clock does not render it. */
export const StepList = memo(function StepList({
  ticketNumber,
  drinkId,
  stepIds,
  isCompact,
  dispatch,
}) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [labelHeight, setLabelHeight] = useState(0);
  // The order on screen, which changes on the UI thread during a drag and is committed on release.
  const order = useSharedValue(stepIds);

  useEffect(() => {
    order.set(stepIds);
  }, [order, stepIds]);

  const moveStep = useCallback(
    (stepId, toIndex) => dispatch({ type: 'move', ticketNumber, stepId, toIndex }),
    [dispatch, ticketNumber]
  );

  const fittedHeight = Math.floor(viewportHeight / stepIds.length);
  const slotHeight = Math.max(
    clamp(fittedHeight, TOUCH_TARGET_SIZE, MAX_SLOT_HEIGHT),
    labelHeight + LABEL_PADDING
  );
  const isScrollable = slotHeight > fittedHeight;
  const spareHeight = viewportHeight - slotHeight * stepIds.length;
  const isDrawingVisible = Number.isFinite(spareHeight) && spareHeight >= MIN_DRAWING_HEIGHT;

  return (
    <ScrollView
      scrollEnabled={isScrollable}
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.slots, { height: slotHeight * stepIds.length }]}>
        {stepIds.map((stepId, index) => (
          <StepCard
            key={stepId}
            stepId={stepId}
            index={index}
            stepCount={stepIds.length}
            order={order}
            slotHeight={slotHeight}
            isCompact={isCompact}
            isHandleOnly={isScrollable}
            onMove={moveStep}
            onLabelLayout={(height) => setLabelHeight((tallest) => Math.max(tallest, height))}
          />
        ))}
        <View aria-hidden style={styles.numbers}>
          {stepIds.map((_, index) => (
            <AppText key={index} variant="captionStrong" color="textMuted">
              {index + 1}
            </AppText>
          ))}
        </View>
      </View>
      {isDrawingVisible && (
        <View aria-hidden style={[styles.drawing, { height: spareHeight }]}>
          <DrinkDrawing drinkId={drinkId} />
        </View>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  slots: { marginHorizontal: PAGE_MARGIN },
  drawing: { width: '62%', alignSelf: 'center' },
  // The numbers belong to the slots: resting cards slide under them and the dragged card over them.
  numbers: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.xs,
    width: 28,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'none',
  },
});
