import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { HeroCard } from './HeroCard';

/** A hero card with text beside a `drawing` that fills its parent. Large text takes the full width. */
export function IllustratedHero({ overline, drawing, children }) {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.text}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        {children}
      </View>
      {!isLargeText && (
        <View aria-hidden style={styles.drawing}>
          {drawing}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  drawing: { width: '40%', aspectRatio: 1 },
});
