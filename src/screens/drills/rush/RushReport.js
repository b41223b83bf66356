import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../constants/theme';
import { formatCount } from '../../../domain/text/formatCount';
import { DrillScoreCard } from '../results/DrillScoreCard';
import { formatWait } from '../results/formatResult';
import { ErrorReview } from './ErrorReview';

const TITLES = ['In the weeds', 'You kept it moving', 'A smooth service', 'You ran the bar'];

function getMessage({ servedCount, eligibleCount, errors }) {
  if (servedCount === 0) return 'Nothing went out. Try a practice round, with no clock.';
  if (servedCount < eligibleCount) {
    return `${formatCount(eligibleCount - servedCount, 'customer')} still waiting at the bell.`;
  }
  if (errors.length > 0) return 'Queue cleared. Now lose the errors.';
  return 'Queue cleared, no errors. A shorter wait beats this round.';
}

function Statistic({ label, value }) {
  return (
    <Card accessible style={styles.statistic}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="number">{value}</AppText>
    </Card>
  );
}

export function RushReport({ result }) {
  const { servedCount, eligibleCount, averageWaitMs, errors } = result.detail;
  return (
    <>
      <DrillScoreCard result={result} titles={TITLES} message={getMessage(result.detail)} />
      <Row canWrap>
        <Statistic label="Served" value={`${servedCount} of ${eligibleCount}`} />
        <Statistic label="Errors" value={errors.length} />
        {averageWaitMs !== null && (
          <Statistic label="Average wait" value={formatWait(averageWaitMs)} />
        )}
      </Row>
      <ErrorReview errors={errors} />
    </>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, gap: 0, padding: SPACING.md },
});
