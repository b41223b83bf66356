import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, RADIUS, SPACING } from '../constants/theme';
import { AlwaysDark } from './AlwaysDark';
import { Touchable } from './Touchable';

const GRADIENT = {
  colors: [FIXED_COLORS.heroGlow, FIXED_COLORS.heroStart, FIXED_COLORS.heroEnd],
  locations: [0, 0.45, 1],
  start: { x: 1, y: 0 },
  end: { x: 0.25, y: 1 },
};

/** An espresso-dark card with a warm glow and dark tokens inside. A button if it has `onPress`. */
export function HeroCard({ style, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...props}>
      <LinearGradient {...GRADIENT} style={styles.gradient} />
      <AlwaysDark>{children}</AlwaysDark>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.xl,
    gap: SPACING.md,
    borderRadius: RADIUS.hero,
    backgroundColor: FIXED_COLORS.heroEnd,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
});
