import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useTick } from '../../hooks/useTick';
import { SliderTrack } from './SliderTrack';

const STEP_COUNT = 200;
const FRAME_INTERVAL_MS = 33;
const PLAYBACK_MS_PER_STAGE = 2200;

/** Returns the last of `stages` (`[{ start, title, text }]`, ascending) that `progress` has reached. */
export function getStage(stages, progress) {
  return stages.findLast((stage) => stage.start <= progress);
}

/** Scrubs or plays `progress` from 0 to 1 through `stages`. */
export function SequenceScrubber({ label, stages, progress, onChange }) {
  const isMotionReduced = useReducedMotion();
  // The time at which `progress` was 0, while playing.
  const [originMs, setOriginMs] = useState(null);
  const isPlaying = originMs !== null;
  const durationMs = stages.length * PLAYBACK_MS_PER_STAGE;

  useTick(isPlaying, FRAME_INTERVAL_MS, (nowMs) => {
    const nextProgress = Math.min((nowMs - originMs) / durationMs, 1);
    // Under Reduce Motion, playback jumps from stage to stage.
    const isJump = isMotionReduced && nextProgress < 1;
    onChange(isJump ? getStage(stages, nextProgress).start : nextProgress);
    if (nextProgress === 1) setOriginMs(null);
  });

  function togglePlayback() {
    const startProgress = progress === 1 ? 0 : progress;
    setOriginMs(isPlaying ? null : Date.now() - startProgress * durationMs);
  }

  function handleScrub(stepIndex) {
    setOriginMs(null);
    onChange(stepIndex / STEP_COUNT);
  }

  return (
    <Row>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlayback}
      />
      <SliderTrack
        label={label}
        valueText={getStage(stages, progress).title}
        stepIndex={Math.round(progress * STEP_COUNT)}
        stepCount={STEP_COUNT}
        onChange={handleScrub}
        style={styles.track}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
});
