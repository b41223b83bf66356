import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { PAGE_MARGIN, RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/theme';
import { getRemainingSeconds } from '../../../domain/rush/queue';
import { ROUND_DURATION_MS } from '../../../domain/rush/tickets';
import { formatClock } from '../../../domain/time/formatClock';
import { useAnimatedClock } from '../useAnimatedClock';

const FINAL_SECONDS = 10;

function Countdown({ round }) {
  const styles = useStyles();
  const clockMs = useAnimatedClock(round);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.max(0, 1 - clockMs.get() / ROUND_DURATION_MS) }],
  }));
  const remainingSeconds = getRemainingSeconds(round);
  const isEnding = remainingSeconds <= FINAL_SECONDS;

  return (
    <>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, isEnding && styles.endingFill, animatedStyle]} />
      </View>
      <AppText role="timer" variant="number" color={isEnding ? 'danger' : 'text'}>
        {formatClock(remainingSeconds)}
      </AppText>
    </>
  );
}

export function RoundHeader({ round, onPause }) {
  const styles = useStyles();
  return (
    <Row gap={SPACING.md} style={styles.header}>
      <IconButton icon="pause" label="Pause" onPress={onPause} />
      {round.isPractice ? (
        <AppText variant="small" color="textMuted" style={styles.hint}>
          Practice: drag, then serve.
        </AppText>
      ) : (
        <Countdown round={round} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  hint: { flex: 1 },
  track: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
  endingFill: { backgroundColor: colors.danger },
}));
