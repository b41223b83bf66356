import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DonutChart } from '../../components/charts/DonutChart';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { DARK_COLORS, FIXED_COLORS } from '../../constants/theme';
import { assessWater, formatPassCount, getWaterStatus } from '../../domain/water/waterAssessment';
import { WATER_PARAMETERS } from '../../domain/water/waterParameters';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const COLORS_BY_STATUS = {
  untested: FIXED_COLORS.heroOverlay,
  within: DARK_COLORS.success,
  low: DARK_COLORS.danger,
  high: DARK_COLORS.danger,
};

function describeAssessment({ testedCount, failures }) {
  if (testedCount === 0) return 'Enter what you measured. Leave the rest blank.';
  if (failures.length > 0)
    return failures.map(({ parameter, status }) => `${parameter.label} is ${status}.`).join(' ');
  return testedCount === WATER_PARAMETERS.length
    ? 'Good water for brewing.'
    : 'Good so far. Test the rest to be sure.';
}

export function WaterHero({ values }) {
  const assessment = assessWater(values);
  const description = describeAssessment(assessment);
  useAnnouncement(description);
  const segments = WATER_PARAMETERS.map((parameter) => ({
    fraction: 1 / WATER_PARAMETERS.length,
    color: COLORS_BY_STATUS[getWaterStatus(parameter, values[parameter.id])],
  }));

  return (
    <HeroCard>
      <Row canWrap>
        <View accessible style={styles.summary}>
          <AppText variant="overline" color="accent">
            Your water
          </AppText>
          <AppText variant="title">
            {assessment.testedCount > 0 ? formatPassCount(assessment) : 'No readings yet'}
          </AppText>
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        </View>
        <DonutChart segments={segments} size={88}>
          <Icon name="water" size={32} color="accent" />
        </DonutChart>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, width: 140, gap: 2 },
});
