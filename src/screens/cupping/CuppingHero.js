import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { RadarChart } from '../../components/charts/RadarChart';
import { HeroCard } from '../../components/HeroCard';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { formatCuppingTotal, getCuppingGrade } from '../../domain/cupping/cuppingScore';
import { useFontScale } from '../../hooks/useFontScale';

const SUMMARY_WIDTH = 126;

/** In a narrower window the axis labels would be too small to read, so the chart omits them. */
const MIN_LABELLED_WINDOW_WIDTH = 375;
const LABELLED_CHART = {
  viewBox: '0 0 196 130',
  layout: { centerX: 93, centerY: 67, radius: 46 },
  labelSize: 11,
};
const PLAIN_CHART = { viewBox: '0 0 130 130', layout: { centerX: 65, centerY: 68, radius: 60 } };

export function CuppingHero({ sampleName, scores, total }) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { viewBox, ...chartProps } =
    width >= MIN_LABELLED_WINDOW_WIDTH ? LABELLED_CHART : PLAIN_CHART;

  return (
    <HeroCard>
      <Row canWrap gap={0} style={styles.row}>
        <View accessible style={[styles.summary, { width: SUMMARY_WIDTH * fontScale }]}>
          <AppText variant="overline" color="accent" numberOfLines={3}>
            {sampleName || 'Your sample'}
          </AppText>
          <AppText variant="readout">{formatCuppingTotal(total)}</AppText>
          <Pill label={getCuppingGrade(total)} style={styles.grade} />
        </View>
        <View aria-hidden style={styles.chart}>
          <Svg width="100%" height="100%" viewBox={viewBox}>
            <RadarChart {...chartProps} scores={scores} />
          </Svg>
        </View>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xl },
  summary: { maxWidth: '100%', alignItems: 'flex-start', gap: 2 },
  grade: { backgroundColor: FIXED_COLORS.heroOverlay },
  chart: {
    flexGrow: 1,
    width: 110,
    height: 136,
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
});
