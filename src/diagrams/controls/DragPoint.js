import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '../../components/getAdjustableProps';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useCanvasScale } from '../Canvas';
import { constrainToRegion, getRegionFraction, getSwipeOffsets } from './dragRegion';

const ACTION_LABELS = { moveUp: 'Move up', moveDown: 'Move down' };

/**
 * A handle over a Canvas at (`x`, `y`), which follows the finger on the UI thread within `region`
 * (see dragRegion.js; it must be a constant). `onMove` receives `{ x, y, fraction }`.
 */
export function DragPoint({ label, valueText, x, y, region, onMove }) {
  const styles = useStyles();
  const scale = useCanvasScale();
  const restingPoint = useSharedValue({ x, y });
  const dragOrigin = useSharedValue({ x, y });
  const draggedPoint = useSharedValue(null);
  const reportMove = useStableCallback(onMove);

  useEffect(() => {
    restingPoint.set({ x, y });
  }, [restingPoint, x, y]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        // Activating at once wins against the lesson's scroll view.
        .minDistance(0)
        .onBegin(() => dragOrigin.set(restingPoint.get()))
        .onUpdate((event) => {
          const origin = dragOrigin.get();
          const point = constrainToRegion(
            region,
            origin.x + event.translationX / scale,
            origin.y + event.translationY / scale
          );
          draggedPoint.set(point);
          scheduleOnRN(reportMove, point);
        })
        .onFinalize(() => draggedPoint.set(null)),
    [region, scale, reportMove, restingPoint, dragOrigin, draggedPoint]
  );

  const animatedStyle = useAnimatedStyle(() => {
    const point = draggedPoint.get() ?? restingPoint.get();
    return { transform: [{ translateX: point.x * scale }, { translateY: point.y * scale }] };
  });

  const handlers = Object.fromEntries(
    Object.entries(getSwipeOffsets(region)).map(([name, [deltaX, deltaY]]) => [
      name,
      () => onMove(constrainToRegion(region, x + deltaX, y + deltaY)),
    ])
  );
  const fraction = getRegionFraction(region, x, y);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...getAdjustableProps({ label, valueText, fraction, handlers, labels: ACTION_LABELS })}
        style={[styles.handle, animatedStyle]}
      >
        <View style={styles.halo} />
        <View style={styles.dot} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    left: -TOUCH_TARGET_SIZE / 2,
    top: -TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    inset: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
    opacity: 0.18,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
