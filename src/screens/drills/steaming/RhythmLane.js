import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/theme';
import { getFullCreditWindowsMs, MARKS } from '../../../domain/steaming/marks';
import { getPendingMarkId } from '../../../domain/steaming/run';

export const POINTS_PER_MS = 0.07;
/** The distance from the bottom of the lane to the center of its beats. */
export const BEAT_CENTER_Y = 26;

const WINDOW_HEIGHT = 34;
const LABEL_WIDTH = 220;
const BEAT_SIZES = { light: 6, medium: 12 };
const MARK_IDS_BY_MODE = {
  guided: ['purge', 'steamOn', 'roll', 'steamOff'],
  feel: ['purge', 'steamOn'],
};

function Target({ markId, startMs, endMs }) {
  const styles = useStyles();
  const left = startMs * POINTS_PER_MS;
  const width = (endMs - startMs) * POINTS_PER_MS;
  return (
    <>
      <AppText
        variant="captionStrong"
        color="accent"
        align="center"
        style={[styles.label, { left: left + (width - LABEL_WIDTH) / 2 }]}
      >
        {MARKS[markId].label}
      </AppText>
      <View style={[styles.window, { left, width }]} />
    </>
  );
}

function Beat({ timeMs, strength }) {
  const styles = useStyles();
  const size = BEAT_SIZES[strength];
  const position = { left: timeMs * POINTS_PER_MS - size / 2, bottom: BEAT_CENTER_Y - size / 2 };
  return <View style={[styles.beat, position, { width: size, height: size }]} />;
}

/** The drill laid out along time. It is memoized because it changes only when a mark does. */
export const RhythmLane = memo(function RhythmLane({ drinkId, mode, markTimesMs, pulses }) {
  const styles = useStyles();
  const windowsMs = getFullCreditWindowsMs({ drinkId, markTimesMs });
  const markIds = getPendingMarkId(markTimesMs) === 'wipe' ? ['wipe'] : MARK_IDS_BY_MODE[mode];

  return (
    <>
      {/* An empty line of text gives the lane the height of its labels at every text size. */}
      <AppText variant="captionStrong" style={styles.spacer}>
        {' '}
      </AppText>
      {markIds.map((markId) => (
        <Target key={markId} markId={markId} {...windowsMs[markId]} />
      ))}
      {pulses.map((pulse) => (
        <Beat key={pulse.timeMs} {...pulse} />
      ))}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  spacer: { marginTop: SPACING.sm, marginBottom: BEAT_CENTER_Y + WINDOW_HEIGHT / 2 + SPACING.xs },
  label: { position: 'absolute', top: SPACING.sm, width: LABEL_WIDTH },
  window: {
    position: 'absolute',
    bottom: BEAT_CENTER_Y - WINDOW_HEIGHT / 2,
    height: WINDOW_HEIGHT,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.track,
  },
  beat: { position: 'absolute', borderRadius: RADIUS.full, backgroundColor: colors.textMuted },
}));
