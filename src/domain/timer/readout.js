import { formatFixed } from '../numbers/decimal';
import {
  classifyShotTime,
  describeShotTime,
  getShotSeconds,
  SHOT_WINDOW_TEXT,
} from '../shots/shotTime';
import { formatClock } from '../time/formatClock';
import { getProgress, isOpenEnded } from './timer';

/** The shot time that fills the ring of an espresso. */
export const SHOT_RING_SECONDS = 40;

/** Returns the scale reading that ends `stage`, such as "60 g", or null if it has none. */
export function formatStageTarget(stage) {
  return stage.targetG === undefined ? null : `${stage.targetG} g`;
}

function getStageText(stage) {
  return {
    label: stage.label,
    instruction: stage.instruction,
    targetText: formatStageTarget(stage),
  };
}

function getEspressoReadout(timer, { stages, stageIndex }) {
  const seconds = getShotSeconds(timer.elapsedMs);
  const isEarly = classifyShotTime(seconds) === 'low';
  const readout = {
    timeText: formatFixed(seconds, 1),
    caption: isEarly ? `Aim for ${SHOT_WINDOW_TEXT}` : describeShotTime(seconds),
  };
  if (timer.status === 'idle') {
    return { ...readout, label: 'Ready', instruction: 'Start with the pump' };
  }
  if (timer.status === 'finished') {
    return {
      ...readout,
      label: 'Shot pulled',
      instruction: 'Now taste it',
      caption: describeShotTime(seconds),
    };
  }
  return { ...readout, ...getStageText(stages[stageIndex]) };
}

function getFilterReadout(timer, { stages, stageIndex, stageRemainingMs, durationMs }) {
  const totalText = formatClock(durationMs / 1000);
  if (timer.status === 'idle') {
    return {
      label: 'Ready',
      timeText: totalText,
      instruction: 'Start as you pour',
      caption: 'Zero the scale first',
    };
  }
  if (timer.status === 'finished') {
    return {
      label: 'Brew complete',
      timeText: totalText,
      instruction: 'Pour and enjoy',
      caption: 'Every stage done',
    };
  }
  return {
    ...getStageText(stages[stageIndex]),
    timeText: formatClock(Math.ceil(stageRemainingMs / 1000)),
    caption: `${formatClock(Math.floor(timer.elapsedMs / 1000))} of ${totalText}`,
  };
}

/**
 * Returns the text that the timer shows: `{ label, timeText, instruction, targetText, caption }`.
 * An espresso counts up in tenths; the other methods count each stage down.
 */
export function getReadout(timer) {
  const getMethodReadout = isOpenEnded(timer) ? getEspressoReadout : getFilterReadout;
  const readout = getMethodReadout(timer, getProgress(timer));
  return timer.status === 'paused' ? { ...readout, label: 'Paused' } : readout;
}

/** Returns how full the ring is, from 0 to 1. */
export function getRingFraction(timer) {
  if (isOpenEnded(timer)) return Math.min(1, timer.elapsedMs / (SHOT_RING_SECONDS * 1000));
  const { stages, stageIndex, stageRemainingMs } = getProgress(timer);
  return 1 - stageRemainingMs / (stages[stageIndex].seconds * 1000);
}
