import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { RadarChart } from '../../components/charts/RadarChart';
import { HeroCard } from '../../components/HeroCard';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { formatCuppingTotal, getCuppingGrade } from '../../domain/cupping/cuppingScore';

const SUMMARY_MIN_WIDTH = 120;
const CHART_WIDTH = 204;
const CHART_HEIGHT = 136;
const CHART_LAYOUT = { centerX: 96, centerY: 70, radius: 50 };

export function CuppingHero({ sampleName, scores, total }) {
  const { fontScale } = useWindowDimensions();
  return (
    <HeroCard>
      <Row canWrap gap={0} style={styles.row}>
        <View style={[styles.summary, { flexBasis: SUMMARY_MIN_WIDTH * fontScale }]}>
          <AppText variant="overline" color="accent" numberOfLines={3}>
            {sampleName || 'Your sample'}
          </AppText>
          <AppText variant="readout">{formatCuppingTotal(total)}</AppText>
          <Pill label={getCuppingGrade(total)} style={styles.grade} />
        </View>
        <View aria-hidden style={styles.chart}>
          <Svg width={CHART_WIDTH} height={CHART_HEIGHT}>
            <RadarChart layout={CHART_LAYOUT} scores={scores} labelSize={11} />
          </Svg>
        </View>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: SPACING.md },
  summary: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  grade: { backgroundColor: FIXED_COLORS.heroOverlay },
  chart: { marginVertical: -SPACING.sm, marginRight: -SPACING.lg },
});
