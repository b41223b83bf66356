import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useAnimatedFraction } from '../hooks/useAnimatedFraction';
import { AppText } from './AppText';
import { Confetti } from './Confetti';
import { HeroCard } from './HeroCard';
import { ProgressRing } from './ProgressRing';

/** The headline of a result: `score` from 0 to 100 in a ring. `isSuccess` celebrates it. */
export function ScoreCard({ score, suffix = '', detail, title, message, isSuccess, children }) {
  const progress = useAnimatedFraction(score / 100, 0);
  return (
    <HeroCard style={styles.card}>
      {isSuccess && <Confetti />}
      <ProgressRing progress={progress} size={156} color={isSuccess ? 'success' : 'accent'}>
        <AppText variant="readout">{`${score}${suffix}`}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </ProgressRing>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="small" color="textMuted" align="center">
        {message}
      </AppText>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
});
