import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../context/services';
import { clamp } from '../../../domain/numbers/clamp';
import { moveItem } from '../../../domain/rush/moveItem';

const SETTLE_TIMING = { duration: 150 };
const HANDLE_AREA = { right: 0, width: 72 };

/**
 * Drags the card `stepId` through the shared `order` on the UI thread, and calls
 * `onMove(stepId, toIndex)` on release. `isHandleOnly` leaves the rest of the card for scrolling.
 * Returns the gesture and two shared values: `offsetY`, and `lift` from 0 (resting) to 1.
 */
export function useStepDrag({ stepId, order, slotHeight, isHandleOnly, onMove }) {
  const { playSelection } = useServices().haptics;
  const grabOffsetY = useSharedValue(0);
  const draggedY = useSharedValue(null);
  const isDragging = useDerivedValue(() => draggedY.get() !== null);
  const lift = useDerivedValue(() => withTiming(isDragging.get() ? 1 : 0, SETTLE_TIMING));
  const offsetY = useDerivedValue(
    () => draggedY.get() ?? withTiming(order.get().indexOf(stepId) * slotHeight, SETTLE_TIMING)
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${stepId}`)
        // Activating at once lifts the card on touch, and wins against the scroll view.
        .minDistance(0)
        .hitSlop(isHandleOnly ? HANDLE_AREA : 0)
        // `translationY` starts at activation, so it would lose the first stretch of a fast drag.
        .onBegin((event) => {
          grabOffsetY.set(event.absoluteY - order.get().indexOf(stepId) * slotHeight);
        })
        .onStart(() => draggedY.set(order.get().indexOf(stepId) * slotHeight))
        .onUpdate((event) => {
          const stepIds = order.get();
          const y = clamp(
            event.absoluteY - grabOffsetY.get(),
            0,
            (stepIds.length - 1) * slotHeight
          );
          const toIndex = Math.round(y / slotHeight);
          draggedY.set(y);
          if (stepIds[toIndex] === stepId) return;
          order.set(moveItem(stepIds, stepId, toIndex));
          scheduleOnRN(playSelection);
        })
        .onEnd(() => {
          draggedY.set(null);
          scheduleOnRN(onMove, stepId, order.get().indexOf(stepId));
        }),
    [stepId, order, slotHeight, isHandleOnly, onMove, playSelection, grabOffsetY, draggedY]
  );

  return { gesture, offsetY, lift };
}
