import {
  getSteamDurationMs,
  MAX_TEMPERATURE_C,
  MS_PER_DEGREE,
  STRETCH_LIMIT_C,
  TARGET_TEMPERATURE_C,
} from './milk';

export const STEAMING_DRINKS = {
  flatWhite: { name: 'Flat white', stretchMs: 3000 },
  latte: { name: 'Latte', stretchMs: 5000 },
  cappuccino: { name: 'Cappuccino', stretchMs: 8000 },
};

export const STEAMING_MODES = { guided: { name: 'Guided' }, feel: { name: 'By feel' } };

/** The marks in order. `fullCredit` and `noCredit` are distances from the target, in `unit`. */
export const MARKS = {
  purge: { label: 'Purge', weight: 10, unit: 's', fullCredit: 0.5, noCredit: 2 },
  steamOn: { label: 'Steam on', weight: 10, unit: 's', fullCredit: 0.3, noCredit: 1.5 },
  roll: { label: 'Start rolling', weight: 30, unit: 's', fullCredit: 0.5, noCredit: 2.5 },
  steamOff: { label: 'Steam off', weight: 35, unit: '°C', fullCredit: 2, noCredit: 8 },
  wipe: { label: 'Wipe and purge', weight: 15, unit: 's', fullCredit: 3, noCredit: 8 },
};

export const MARK_IDS = Object.keys(MARKS);

const STEAM_CUE_MS = 7000;
const PURGE_LEAD_MS = 3000;
const STEAM_ON_TIMEOUT_MS = 8000;
const WIPE_TIMEOUT_MS = MARKS.wipe.noCredit * 1000;

export const MAX_RUN_DURATION_MS =
  STEAM_CUE_MS + STEAM_ON_TIMEOUT_MS + getSteamDurationMs(MAX_TEMPERATURE_C) + WIPE_TIMEOUT_MS;

/**
 * Returns when the steam starts and stops. `markTimesMs` maps a mark id to its elapsed time, or to
 * null once it is missed. An absent mark is assumed to be on target.
 */
export function getSteamInterval(markTimesMs) {
  const startMs = markTimesMs.steamOn ?? STEAM_CUE_MS;
  const stopTemperatureC = markTimesMs.steamOff === null ? MAX_TEMPERATURE_C : TARGET_TEMPERATURE_C;
  return {
    startMs,
    stopMs: markTimesMs.steamOff ?? startMs + getSteamDurationMs(stopTemperatureC),
  };
}

/** Returns the ideal elapsed time of each mark, given the marks so far. */
export function getTargetTimesMs({ drinkId, markTimesMs }) {
  const { startMs, stopMs } = getSteamInterval(markTimesMs);
  return {
    purge: STEAM_CUE_MS - PURGE_LEAD_MS,
    steamOn: STEAM_CUE_MS,
    roll: startMs + STEAMING_DRINKS[drinkId].stretchMs,
    steamOff: startMs + getSteamDurationMs(TARGET_TEMPERATURE_C),
    wipe: stopMs,
  };
}

/** Returns the elapsed time at which each mark counts as missed and the drill moves on. */
export function getDeadlinesMs(run) {
  const { startMs, stopMs } = getSteamInterval(run.markTimesMs);
  return {
    purge: getTargetTimesMs(run).purge + MARKS.purge.noCredit * 1000,
    steamOn: STEAM_CUE_MS + STEAM_ON_TIMEOUT_MS,
    roll: startMs + getSteamDurationMs(STRETCH_LIMIT_C),
    steamOff: startMs + getSteamDurationMs(MAX_TEMPERATURE_C),
    wipe: stopMs + WIPE_TIMEOUT_MS,
  };
}

/** Returns the `{ startMs, endMs }` in which each mark earns full credit. */
export function getFullCreditWindowsMs(run) {
  const entries = Object.entries(getTargetTimesMs(run)).map(([markId, targetMs]) => {
    const { unit, fullCredit } = MARKS[markId];
    const toleranceMs = fullCredit * (unit === 's' ? 1000 : MS_PER_DEGREE);
    const startMs = markId === 'wipe' ? targetMs : targetMs - toleranceMs;
    return [markId, { startMs, endMs: targetMs + toleranceMs }];
  });
  return Object.fromEntries(entries);
}
