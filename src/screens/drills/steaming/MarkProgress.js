import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/theme';
import { formatGrade } from '../../../domain/steaming/feedback';
import { MARK_IDS, MARKS } from '../../../domain/steaming/marks';
import { gradeMark } from '../../../domain/steaming/score';
import { getGradeColor } from './getGradeColor';

/** One segment for each mark, colored by its grade, above the grade of the latest. */
export function MarkProgress({ run }) {
  const { colors } = useTheme();
  const grades = MARK_IDS.filter((markId) => markId in run.markTimesMs).map((markId) =>
    gradeMark(run, markId)
  );
  const lastGrade = grades.at(-1);
  const getSegmentColor = (grade) => colors[grade ? getGradeColor(grade) : 'track'];

  return (
    <View style={styles.container}>
      <Row gap={SPACING.xs}>
        {MARK_IDS.map((markId, index) => (
          <View
            key={markId}
            style={[styles.segment, { backgroundColor: getSegmentColor(grades[index]) }]}
          />
        ))}
      </Row>
      <AppText
        variant="smallStrong"
        align="center"
        color={lastGrade ? getGradeColor(lastGrade) : 'textMuted'}
      >
        {lastGrade
          ? `${MARKS[lastGrade.markId].label} · ${formatGrade(lastGrade)}`
          : 'Five taps, one jug'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full },
});
