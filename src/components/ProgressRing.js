import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { FIXED_COLORS } from '../constants/theme';
import { useTheme } from '../context/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring on a dark ground, around `children`. `progress` is a shared value from 0 to 1. */
export function ProgressRing({ progress, size, strokeWidth = 10, color = 'accent', children }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={FIXED_COLORS.heroOverlay} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
