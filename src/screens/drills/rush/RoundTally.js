import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { MOTION_DURATION_MS, PAGE_MARGIN, SPACING } from '../../../constants/theme';
import { getServedTickets } from '../../../domain/rush/queue';
import { getErrors } from '../../../domain/rush/score';
import { formatCount } from '../../../domain/text/formatCount';

const POP_IN = ZoomIn.duration(MOTION_DURATION_MS);

export function RoundTally({ title, round }) {
  const servedCount = getServedTickets(round).length;
  const errorCount = getErrors(round.attempts).length;

  return (
    <Row isSpread canWrap style={styles.row}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <Row gap={SPACING.xs}>
        <Animated.View key={servedCount} entering={POP_IN}>
          <Pill label={`${servedCount} served`} tone="success" />
        </Animated.View>
        {errorCount > 0 && <Pill label={formatCount(errorCount, 'error')} tone="danger" />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
});
