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

/** Above this font scale only the number fits inside the ring. */
const MAX_INSIDE_FONT_SCALE = 1.2;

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
    <AppText variant="readoutLarge" role="timer" numberOfLines={1} adjustsFontSizeToFit>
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
  const { width, height, fontScale } = useWindowDimensions();
  const progress = useRingProgress();
  const color = useTimerSelector(getRingColor);
  const hasShotWindow = useTimerSelector(isOpenEnded);
  const isTextInside = fontScale <= MAX_INSIDE_FONT_SCALE;
  const size = isTextInside ? clamp(Math.min(width - 72, height * 0.32), 244, 320) : 212;

  return (
    <View style={styles.container}>
      {!isTextInside && <StageLabel />}
      <ProgressRing progress={progress} size={size} strokeWidth={12} color={color}>
        {hasShotWindow && <ShotWindowArc ringSize={size} />}
        {isTextInside && <StageLabel />}
        <TimeText />
        {isTextInside && <Instruction />}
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
