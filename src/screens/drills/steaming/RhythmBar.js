import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/theme';
import { MAX_RUN_DURATION_MS } from '../../../domain/steaming/marks';
import { getPulses } from '../../../domain/steaming/pulses';
import { useAnimatedClock } from '../useAnimatedClock';
import { BEAT_CENTER_Y, POINTS_PER_MS, RhythmLane } from './RhythmLane';
import { usePulses } from './usePulses';

const PLAYHEAD_X = 64;
const RING_SIZE = 26;

/** Scrolls the pulses and targets past a fixed playhead, on the UI thread. */
export function RhythmBar({ run }) {
  const styles = useStyles();
  const { drinkId, mode, markTimesMs } = run;
  const pulses = useMemo(() => getPulses({ drinkId, markTimesMs }), [drinkId, markTimesMs]);
  const intensity = usePulses(run, pulses);
  const clockMs = useAnimatedClock(run);

  const laneStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: PLAYHEAD_X - clockMs.get() * POINTS_PER_MS }],
  }));
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.5 * intensity.get() }] }));

  return (
    <View aria-hidden style={styles.bar}>
      <Animated.View style={[styles.lane, laneStyle]}>
        <RhythmLane drinkId={drinkId} mode={mode} markTimesMs={markTimesMs} pulses={pulses} />
      </Animated.View>
      <View style={styles.playhead} />
      <Animated.View style={[styles.ring, ringStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  lane: { width: MAX_RUN_DURATION_MS * POINTS_PER_MS },
  playhead: {
    position: 'absolute',
    bottom: 4,
    left: PLAYHEAD_X - 1,
    width: 2,
    height: 2 * (BEAT_CENTER_Y - 4),
    backgroundColor: colors.text,
  },
  ring: {
    position: 'absolute',
    bottom: BEAT_CENTER_Y - RING_SIZE / 2,
    left: PLAYHEAD_X - RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
