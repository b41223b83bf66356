import { clamp } from '../numbers/clamp';

export const START_TEMPERATURE_C = 5;
export const TARGET_TEMPERATURE_C = 60;
export const MAX_TEMPERATURE_C = 75;
export const TARGET_BAND_C = { min: 55, max: 65 };
export const COLD_LIMIT_C = 50;
export const SCALDING_LIMIT_C = 70;
export const STRETCH_LIMIT_C = 40;

export const MS_PER_DEGREE = 400;

/** Returns the temperature of the simulated milk after `steamDurationMs` of steam. */
export function getTemperatureC(steamDurationMs) {
  const temperatureC = START_TEMPERATURE_C + steamDurationMs / MS_PER_DEGREE;
  return clamp(temperatureC, START_TEMPERATURE_C, MAX_TEMPERATURE_C);
}

/** Returns the duration of steam that heats the milk to `temperatureC`. */
export function getSteamDurationMs(temperatureC) {
  return (temperatureC - START_TEMPERATURE_C) * MS_PER_DEGREE;
}

/** Returns the band of `temperatureC`: its `label` on a thermometer and its `feel` to the hand. */
export function getTemperatureBand(temperatureC) {
  if (temperatureC < 20) return { id: 'cold', label: 'Cold', feel: 'Cold' };
  if (temperatureC < STRETCH_LIMIT_C) return { id: 'cool', label: 'Warming', feel: 'Tepid' };
  if (temperatureC < TARGET_BAND_C.min) return { id: 'warm', label: 'Nearly there', feel: 'Warm' };
  if (temperatureC <= TARGET_BAND_C.max) return { id: 'target', label: 'Sweet spot', feel: 'Hot' };
  if (temperatureC < SCALDING_LIMIT_C) return { id: 'hot', label: 'Too hot', feel: 'Too hot' };
  return { id: 'scalded', label: 'Scalded', feel: 'Scalding' };
}
