import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '../../components/getAdjustableProps';
import { MATERIALS } from '../../constants/materials';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { clamp } from '../../domain/numbers/clamp';
import { useStableCallback } from '../../hooks/useStableCallback';

const THUMB_SIZE = 28;
const SWIPES_PER_RANGE = 10;

/**
 * A track from 0 to `stepCount`. The thumb follows the finger on the UI thread, and React hears
 * only of a change of `stepIndex`. A vertical drag fails the gesture, so the lesson still scrolls.
 */
export function SliderTrack({ label, valueText, stepIndex, stepCount, onChange, style }) {
  const styles = useStyles();
  const fraction = stepIndex / stepCount;
  const position = useSharedValue(fraction);
  const travel = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const lastStepIndex = useSharedValue(stepIndex);
  const reportChange = useStableCallback(onChange);

  useEffect(() => {
    if (isDragging.get()) return;
    position.set(fraction);
    lastStepIndex.set(stepIndex);
  }, [fraction, stepIndex, isDragging, position, lastStepIndex]);

  const gesture = useMemo(() => {
    function moveThumb(event) {
      'worklet';
      position.set(clamp((event.x - THUMB_SIZE / 2) / travel.get(), 0, 1));
      const nextStepIndex = Math.round(position.get() * stepCount);
      if (nextStepIndex === lastStepIndex.get()) return;
      lastStepIndex.set(nextStepIndex);
      scheduleOnRN(reportChange, nextStepIndex);
    }

    const pan = Gesture.Pan()
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onStart(() => isDragging.set(true))
      .onUpdate(moveThumb)
      .onEnd(() => {
        isDragging.set(false);
        position.set(lastStepIndex.get() / stepCount);
      });
    return Gesture.Race(pan, Gesture.Tap().maxDistance(10).onStart(moveThumb));
  }, [stepCount, reportChange, position, travel, isDragging, lastStepIndex]);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * travel.get() }],
  }));

  const swipeStepCount = Math.ceil(stepCount / SWIPES_PER_RANGE);
  const handlers = {
    increment: () => onChange(Math.min(stepIndex + swipeStepCount, stepCount)),
    decrement: () => onChange(Math.max(stepIndex - swipeStepCount, 0)),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({ label, valueText, fraction, handlers })}
        onLayout={(event) => travel.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={[styles.container, style]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, thumbStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 6,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  // The fill starts left of the clipped track and slides in with the thumb, which needs no layout.
  fill: { width: '100%', height: '100%', left: '-100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: MATERIALS.porcelain,
  },
}));
