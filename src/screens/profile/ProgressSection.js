import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CertificateRow } from '../../components/CertificateRow';
import { CheckBadge } from '../../components/CheckBadge';
import { HeroCard } from '../../components/HeroCard';
import { ListCard } from '../../components/ListCard';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { LESSONS, MODULES } from '../../curriculum/outline';
import { describeModuleProgress } from '../../domain/learning/progress';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { useIsPro } from '../../hooks/useEntitlement';

function Statistic({ count, total, label }) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="readout">
        {count}
        <AppText color="textMuted">{` of ${total}`}</AppText>
      </AppText>
      <AppText variant="overline" color="accent">
        {label}
      </AppText>
    </View>
  );
}

function ModuleProgress({ summary, isLocked }) {
  const navigation = useNavigation();
  const { module, doneCount } = summary;
  return (
    <Touchable
      aria-label={describeModuleProgress({ ...summary, isLocked })}
      onPress={() => navigation.navigate('Module', { moduleId: module.id })}
      style={styles.module}
    >
      <Row style={styles.moduleTitleRow}>
        <AppText variant="small" style={styles.moduleTitle}>
          {module.title}
        </AppText>
        <CheckBadge {...summary} isLocked={isLocked} />
      </Row>
      <ProgressBar fraction={doneCount / module.lessonIds.length} />
    </Touchable>
  );
}

export function ProgressSection() {
  const { moduleSummaries, doneCount, passedCount } = useCourseProgress();
  const isPro = useIsPro();

  return (
    <>
      <HeroCard style={styles.card}>
        <Row canWrap gap={SPACING.lg} style={styles.statistics}>
          <Statistic count={doneCount} total={LESSONS.length} label="Lessons" />
          <Statistic count={passedCount} total={MODULES.length} label="Checks passed" />
        </Row>
        {moduleSummaries.map((summary) => (
          <ModuleProgress
            key={summary.module.id}
            summary={summary}
            isLocked={summary.module.isPro && !isPro}
          />
        ))}
      </HeroCard>
      <ListCard>
        <CertificateRow passedCount={passedCount} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  statistics: { marginBottom: SPACING.md },
  statistic: { flexGrow: 1 },
  module: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: 5,
  },
  moduleTitleRow: { minHeight: 24 },
  moduleTitle: { flex: 1 },
});
