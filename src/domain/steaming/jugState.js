import { getDeadlinesMs, getSteamInterval } from './marks';
import { getTemperatureC } from './milk';

/** Returns the milk's temperature in whole degrees, and how long air has gone into it. */
export function getJugState(run) {
  const { markTimesMs, elapsedMs } = run;
  const startMs = markTimesMs.steamOn ?? elapsedMs;
  const steamEndMs = 'steamOff' in markTimesMs ? getSteamInterval(markTimesMs).stopMs : elapsedMs;
  const stretchEndMs = markTimesMs.roll ?? Math.min(elapsedMs, getDeadlinesMs(run).roll);
  return {
    temperatureC: Math.floor(getTemperatureC(steamEndMs - startMs)),
    stretchMs: Math.max(0, stretchEndMs - startMs),
  };
}
