import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { FIXED_COLORS } from '../constants/theme';

const FLASH = { opacity: 0.55, holdMs: 80, fadeMs: 300 };
const REDUCED_MOTION_TINT = { opacity: 0.18, holdMs: 1200, fadeMs: 0 };

/** Covers its parent. `ref.current.flash()` flashes it, or tints it under Reduce Motion. */
export function CueFlash({ ref }) {
  const { opacity: peakOpacity, holdMs, fadeMs } = useReducedMotion() ? REDUCED_MOTION_TINT : FLASH;
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useImperativeHandle(ref, () => ({
    flash() {
      // The cue carries information, so Reanimated must not skip it.
      const reduceMotion = ReduceMotion.Never;
      const show = withTiming(peakOpacity, { duration: 0, reduceMotion });
      const hide = withTiming(0, { duration: fadeMs, reduceMotion });
      opacity.set(withSequence(reduceMotion, show, withDelay(holdMs, hide, reduceMotion)));
    },
  }));

  return <Animated.View testID="cue-flash" style={[styles.overlay, animatedStyle]} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: FIXED_COLORS.gold,
    pointerEvents: 'none',
  },
});
