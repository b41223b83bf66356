import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { HeroCard } from './HeroCard';
import { IconBadge } from './IconBadge';
import { Row } from './Row';

/** A short hero card that says what a screen is for, and leaves room for the screen's content. */
export function IntroCard({ icon, title, text }) {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard style={styles.card}>
      <Row>
        {!isLargeText && <IconBadge name={icon} size={36} />}
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText variant="small" color="textMuted">
        {text}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  title: { flex: 1 },
});
