import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { useTimerSelector } from '../../context/timer';
import { formatClock } from '../../domain/time/formatClock';
import { formatStageTarget } from '../../domain/timer/readout';
import { createStages } from '../../domain/timer/stages';
import { getProgress } from '../../domain/timer/timer';

const APPEARANCE_BY_STATE = {
  done: { icon: 'checkmark-circle', iconColor: 'accent', variant: 'body', color: 'textMuted' },
  current: { icon: 'radio-button-on', iconColor: 'accent', variant: 'bodyStrong', color: 'text' },
  upcoming: {
    icon: 'ellipse-outline',
    iconColor: 'textMuted',
    variant: 'body',
    color: 'textMuted',
  },
};

function getStageState(timer, index) {
  if (timer.status === 'idle') return 'upcoming';
  const { stageIndex } = getProgress(timer);
  if (timer.status === 'finished' || index < stageIndex) return 'done';
  return index === stageIndex ? 'current' : 'upcoming';
}

function StageRow({ stage, index }) {
  const styles = useStyles();
  const state = useTimerSelector((timer) => getStageState(timer, index));
  const { icon, iconColor, ...textProps } = APPEARANCE_BY_STATE[state];
  const targetText = formatStageTarget(stage);
  const timeText = formatClock(stage.seconds);
  const label = [stage.label, targetText, timeText, state].filter(Boolean).join(', ');

  return (
    <Row
      accessible
      role="listitem"
      aria-label={label}
      gap={SPACING.md}
      style={[styles.row, state === 'current' && styles.currentRow]}
    >
      <Icon name={icon} color={iconColor} />
      <Row canWrap gap={0} style={styles.body}>
        <AppText {...textProps} style={styles.label}>
          {stage.label}
        </AppText>
        <Row gap={SPACING.lg}>
          {targetText ? (
            <AppText {...textProps} style={styles.number}>
              {targetText}
            </AppText>
          ) : null}
          <AppText {...textProps} style={styles.number}>
            {timeText}
          </AppText>
        </Row>
      </Row>
    </Row>
  );
}

export function StageList({ recipe }) {
  const styles = useStyles();
  return (
    <Card role="list" aria-label="Stages" style={styles.card}>
      {createStages(recipe).map((stage, index) => (
        <StageRow key={stage.label} stage={stage} index={index} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 6 },
  row: { paddingVertical: 9, paddingHorizontal: 10, borderRadius: RADIUS.inner },
  currentRow: { backgroundColor: colors.track },
  body: { flex: 1 },
  label: { flexGrow: 1, maxWidth: '100%', paddingRight: SPACING.sm },
  number: { fontVariant: ['tabular-nums'] },
}));
