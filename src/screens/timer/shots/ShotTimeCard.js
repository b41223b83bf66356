import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { formatFixed } from '../../../domain/numbers/decimal';
import { classifyShotTime, describeShotTime } from '../../../domain/shots/shotTime';

export function ShotTimeCard({ seconds }) {
  const isInWindow = classifyShotTime(seconds) === 'within';
  return (
    <HeroCard style={styles.card}>
      <AppText variant="overline" color="accent">
        Shot time
      </AppText>
      <Row isSpread canWrap>
        <AppText variant="readout">{`${formatFixed(seconds, 1)} s`}</AppText>
        <Pill
          label={describeShotTime(seconds)}
          icon={isInWindow ? 'checkmark' : 'timer-outline'}
          tone={isInWindow ? 'success' : 'accent'}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
