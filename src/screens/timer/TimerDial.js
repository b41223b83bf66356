import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { SPACING } from '../../constants/theme';
import { useTimerSelector } from '../../context/timer';
import { clamp } from '../../domain/numbers/clamp';
import { classifyShotTime, getShotSeconds } from '../../domain/shots/shotTime';
import { getReadout } from '../../domain/timer/readout';
import { isOpenEnded } from '../../domain/timer/timer';
import { ShotWindowArc } from './ShotWindowArc';
import { useRingProgress } from './useRingProgress';

const MIN_RING_SIZE = 244;
const MAX_RING_SIZE = 320;
/** The side of the largest text block that clears the ring, as a share of the ring's diameter. */
const TEXT_BLOCK_FRACTION = 0.74;

const COLOR_BY_SHOT_TIME = { low: 'accent', within: 'success', high: 'danger' };

function getRingColor(timer) {
  if (isOpenEnded(timer))
    return COLOR_BY_SHOT_TIME[classifyShotTime(getShotSeconds(timer.elapsedMs))];
  return timer.status === 'finished' ? 'success' : 'accent';
}

// Each line subscribes to its own text, so a tick renders only the lines that change.

function StageLabel() {
  const label = useTimerSelector((timer) => getReadout(timer).label);
  return (
    <AppText variant="overline" color="accent" align="center">
      {label}
    </AppText>
  );
}

function TimeText() {
  const timeText = useTimerSelector((timer) => getReadout(timer).timeText);
  return (
    <AppText
      variant="readoutLarge"
      role="timer"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {timeText}
    </AppText>
  );
}

function Instruction() {
  const { instruction, targetText, caption } = useTimerSelector((timer) => {
    const { timeText, ...otherText } = getReadout(timer);
    return otherText;
  });
  return (
    <View accessible>
      <AppText align="center" style={targetText ? styles.large : null}>
        {instruction}
        {targetText ? (
          <AppText variant="bodyStrong" style={styles.large}>{` ${targetText}`}</AppText>
        ) : null}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

export function TimerDial() {
  const { width, height } = useWindowDimensions();
  const progress = useRingProgress();
  const color = useTimerSelector(getRingColor);
  const isEspresso = useTimerSelector(isOpenEnded);
  const isIdle = useTimerSelector((timer) => timer.status === 'idle');
  // Large text that does not fit inside the ring moves above and below it.
  const [isTextInside, setIsTextInside] = useState(true);

  // The idle screen also holds the method picker and the recipe link, which leaves less height.
  const fittedSize = Math.min(width - 80, height * (isIdle ? 0.33 : 0.37));
  const size = isTextInside ? clamp(fittedSize, MIN_RING_SIZE, MAX_RING_SIZE) : MIN_RING_SIZE;
  const textBlockSize = size * TEXT_BLOCK_FRACTION;

  function handleTextLayout({ nativeEvent: { layout } }) {
    if (layout.height > textBlockSize) setIsTextInside(false);
  }

  return (
    <View style={styles.container}>
      {!isTextInside && <StageLabel />}
      <ProgressRing progress={progress} size={size} strokeWidth={12} color={color}>
        {isEspresso && <ShotWindowArc ringSize={size} />}
        <View onLayout={handleTextLayout} style={{ width: textBlockSize }}>
          {isTextInside && <StageLabel />}
          <TimeText />
          {isTextInside && <Instruction />}
        </View>
      </ProgressRing>
      {!isTextInside && <Instruction />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  large: { fontSize: 20, lineHeight: 26 },
  caption: { marginTop: 2, fontVariant: ['tabular-nums'] },
});
