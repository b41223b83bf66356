import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../context/services';
import { clamp } from '../../../domain/numbers/clamp';
import { moveItem } from '../../../domain/rush/moveItem';

const SETTLE_TIMING = { duration: 150 };
const ACTIVATION_DISTANCE = 2;
const HANDLE_AREA = { right: 0, width: 72 };

/**
 * Drags the card `stepId` through the shared `order` on the UI thread, and calls
 * `onMove(stepId, toIndex)` on release. `isHandleOnly` leaves the rest of the card for scrolling.
 * Returns the gesture and two shared values: `offsetY`, and `lift` from 0 (resting) to 1.
 */
export function useStepDrag({ stepId, order, slotHeight, isHandleOnly, onMove }) {
  const { playSelection } = useServices().haptics;
  const originY = useSharedValue(0);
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
        .minDistance(ACTIVATION_DISTANCE)
        .hitSlop(isHandleOnly ? HANDLE_AREA : 0)
        .onStart(() => {
          originY.set(order.get().indexOf(stepId) * slotHeight);
          draggedY.set(originY.get());
        })
        .onUpdate((event) => {
          const stepIds = order.get();
          const y = clamp(originY.get() + event.translationY, 0, (stepIds.length - 1) * slotHeight);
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
    [stepId, order, slotHeight, isHandleOnly, onMove, playSelection, originY, draggedY]
  );

  return { gesture, offsetY, lift };
}
