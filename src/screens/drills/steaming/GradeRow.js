import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../context/theme';
import { clamp } from '../../../domain/numbers/clamp';
import { formatDecimal } from '../../../domain/numbers/decimal';
import { formatGrade } from '../../../domain/steaming/feedback';
import { MARKS } from '../../../domain/steaming/marks';
import { getGradeColor } from './getGradeColor';

const DOT_SIZE = 14;

/** A mark's grade, with a dot on a scale from early to late. Full credit is the green band. */
export function GradeRow({ grade }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, weight, fullCredit, noCredit } = MARKS[grade.markId];
  const color = getGradeColor(grade);
  const getPercent = (offset) => 50 + 50 * clamp(offset / noCredit, -1, 1);
  // The wipe follows steam off, so it cannot be early.
  const bandLeft = getPercent(grade.markId === 'wipe' ? 0 : -fullCredit);

  return (
    <View accessible style={styles.row}>
      <Row isSpread canWrap>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="smallStrong" color={color}>
          {formatGrade(grade)}
        </AppText>
      </Row>
      <Row gap={SPACING.lg}>
        <View style={styles.track}>
          <View
            style={[
              styles.band,
              { left: `${bandLeft}%`, right: `${100 - getPercent(fullCredit)}%` },
            ]}
          />
          {grade.offset !== null && (
            <View
              style={[
                styles.dot,
                { left: `${getPercent(grade.offset)}%`, backgroundColor: colors[color] },
              ]}
            />
          )}
        </View>
        <AppText variant="caption" color="textMuted" align="right" style={styles.points}>
          {`${formatDecimal(grade.points, 1)} of ${weight}`}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  track: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.track },
  band: { position: 'absolute', height: 6, backgroundColor: colors.success, opacity: 0.45 },
  dot: {
    position: 'absolute',
    top: 3 - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADIUS.full,
  },
  points: { minWidth: 64 },
}));
