import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckBadge } from '../../components/CheckBadge';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RADIUS, SPACING } from '../../constants/theme';
import { describeModuleProgress } from '../../domain/learning/progress';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export const ModuleCard = memo(function ModuleCard({
  module,
  doneCount,
  bestScore,
  isPassed,
  isLocked,
}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lessonCount = module.lessonIds.length;
  const progressText = `${doneCount} of ${lessonCount} lessons`;

  return (
    <Card
      aria-label={describeModuleProgress({ module, doneCount, bestScore, isPassed, isLocked })}
      onPress={() => navigation.navigate('Module', { moduleId: module.id })}
      style={styles.card}
    >
      {!isLargeText && <Photo photoId={module.coverPhotoId} style={styles.photo} />}
      <View style={styles.body}>
        <AppText variant="heading" style={styles.title}>
          {module.title}
        </AppText>
        <Row isSpread gap={SPACING.xs} style={styles.detailRow}>
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.detail}
          >{`Module ${module.order} · ${progressText}`}</AppText>
          {isLocked && isPassed && <Icon name="lock-closed" size={14} color="accent" />}
          <CheckBadge bestScore={bestScore} isPassed={isPassed} isLocked={isLocked} />
        </Row>
        <ProgressBar fraction={doneCount / lessonCount} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: SPACING.lg },
  photo: { width: 72, height: 72, borderRadius: RADIUS.inner },
  body: { flex: 1, gap: SPACING.xs },
  title: { fontSize: 18, lineHeight: 24 },
  detailRow: { minHeight: 24 },
  detail: { flex: 1 },
});
