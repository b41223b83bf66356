import Big from 'big.js';

import { roundDecimal } from '../numbers/decimal';
import { getSteamInterval, getTargetTimesMs, MARK_IDS, MARKS } from './marks';
import {
  COLD_LIMIT_C,
  getTemperatureC,
  SCALDING_LIMIT_C,
  START_TEMPERATURE_C,
  TARGET_TEMPERATURE_C,
} from './milk';

export const CAPPED_SCORE = 40;

function getFinalTemperatureC(markTimesMs) {
  if (markTimesMs.steamOn === null) return START_TEMPERATURE_C;
  const { startMs, stopMs } = getSteamInterval(markTimesMs);
  return roundDecimal(getTemperatureC(stopMs - startMs), 1);
}

// Offsets are rounded to the displayed decimal first, so the credit agrees with the text.
function getOffset(run, markId) {
  if (markId === 'steamOff') {
    return roundDecimal(getFinalTemperatureC(run.markTimesMs) - TARGET_TEMPERATURE_C, 1);
  }
  return roundDecimal((run.markTimesMs[markId] - getTargetTimesMs(run)[markId]) / 1000, 1);
}

/**
 * Grades a mark that has been made or missed. `offset` is in the mark's unit and is negative when
 * early. `timing` is `onTime`, `early`, `late` or `missed`.
 */
export function gradeMark(run, markId) {
  if (run.markTimesMs[markId] === null)
    return { markId, timing: 'missed', offset: null, points: 0 };

  const { weight, fullCredit, noCredit } = MARKS[markId];
  const offset = getOffset(run, markId);
  const distance = Math.abs(offset);
  if (distance <= fullCredit) return { markId, timing: 'onTime', offset, points: weight };

  const points = Big(noCredit).minus(distance).times(weight).div(Big(noCredit).minus(fullCredit));
  const timing = offset < 0 ? 'early' : 'late';
  return { markId, timing, offset, points: Math.max(0, points.toNumber()) };
}

/** Scores a finished run. `isSpoiled` is true when the final temperature caps the score. */
export function scoreRun(run) {
  const grades = MARK_IDS.map((markId) => gradeMark(run, markId));
  const totalPoints = grades.reduce((sum, grade) => sum.plus(grade.points), Big(0));
  const uncappedScore = roundDecimal(totalPoints.toNumber(), 0);
  const temperatureC = getFinalTemperatureC(run.markTimesMs);
  const isSpoiled = temperatureC < COLD_LIMIT_C || temperatureC >= SCALDING_LIMIT_C;
  const score = isSpoiled ? Math.min(uncappedScore, CAPPED_SCORE) : uncappedScore;
  return { score, grades, temperatureC, isSpoiled };
}
