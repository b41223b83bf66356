import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DARK_COLORS } from '../constants/theme';

const DURATION_MS = 1400;
const PARTICLE_COUNT = 18;
const PARTICLE_COLORS = [DARK_COLORS.accent, DARK_COLORS.success, DARK_COLORS.primary];

function Particle({ index, progress }) {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 110 + (index % 3) * 30;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + progress.get() * 4}rad` },
      { scale: Math.min(1, progress.get() * 2) },
    ],
  }));
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the center of the parent. Under Reduce Motion, Reanimated skips to its end. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 7, height: 11, borderRadius: 5 },
});
