import { getDeadlinesMs, getSteamInterval, getTargetTimesMs } from './marks';
import { getPendingMarkId } from './run';

const SLOW_INTERVAL_MS = 1000;
export const STRETCH_INTERVAL_MS = 500;

function createPulses({ originMs, afterMs, untilMs, intervalMs, strength }) {
  const pulses = [];
  for (let timeMs = originMs; timeMs <= untilMs; timeMs += intervalMs) {
    if (timeMs > afterMs) pulses.push({ timeMs, strength });
  }
  return pulses;
}

/**
 * Returns the pulses of the current phase as `{ timeMs, strength }`: a count-in, then light at
 * 120 bpm while stretching and medium at 60 bpm while rolling. Both steam rhythms count from the
 * steam-on mark, so every target falls on a pulse.
 */
export function getPulses(run) {
  const { startMs } = getSteamInterval(run.markTimesMs);
  const deadlinesMs = getDeadlinesMs(run);

  switch (getPendingMarkId(run.markTimesMs)) {
    case 'purge':
    case 'steamOn':
      return createPulses({
        originMs: 0,
        afterMs: 0,
        untilMs: getTargetTimesMs(run).steamOn,
        intervalMs: SLOW_INTERVAL_MS,
        strength: 'light',
      });
    case 'roll':
      return createPulses({
        originMs: startMs,
        afterMs: startMs,
        untilMs: deadlinesMs.roll,
        intervalMs: STRETCH_INTERVAL_MS,
        strength: 'light',
      });
    case 'steamOff':
      return createPulses({
        originMs: startMs,
        afterMs: run.markTimesMs.roll ?? deadlinesMs.roll,
        untilMs: deadlinesMs.steamOff,
        intervalMs: SLOW_INTERVAL_MS,
        strength: 'medium',
      });
    default:
      return [];
  }
}
