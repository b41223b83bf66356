const ROOM_TEMPERATURE_C = 20;
const CHARGE_TEMPERATURE_C = 200;
const FIRST_CRACK_TEMPERATURE_C = 200;
const DROP_TEMPERATURE_C = 216;
const BEAN_HEATING_RATE_PER_MIN = 0.2;
const PROBE_LAG_MIN = 0.85;

/**
 * Returns the amplitudes of an illustrative two-exponential model: the beans approach
 * `airTemperatureC`, and the probe, which starts at the charge temperature, lags behind the beans.
 */
function getAmplitudes(airTemperatureC) {
  const beanAmplitudeC =
    (airTemperatureC - ROOM_TEMPERATURE_C) / (1 - BEAN_HEATING_RATE_PER_MIN * PROBE_LAG_MIN);
  return {
    beanAmplitudeC,
    probeAmplitudeC: CHARGE_TEMPERATURE_C - airTemperatureC + beanAmplitudeC,
  };
}

/** Returns the bean probe's reading `elapsedMin` after the charge. */
export function getProbeTemperatureC(elapsedMin, airTemperatureC) {
  const { beanAmplitudeC, probeAmplitudeC } = getAmplitudes(airTemperatureC);
  return (
    airTemperatureC -
    beanAmplitudeC * Math.exp(-BEAN_HEATING_RATE_PER_MIN * elapsedMin) +
    probeAmplitudeC * Math.exp(-elapsedMin / PROBE_LAG_MIN)
  );
}

/** Returns the change in the probe's reading, in °C, over the minute centered on `elapsedMin`. */
export function getRateOfRise(elapsedMin, airTemperatureC) {
  return (
    getProbeTemperatureC(elapsedMin + 0.5, airTemperatureC) -
    getProbeTemperatureC(elapsedMin - 0.5, airTemperatureC)
  );
}

/** Returns the roast's event times. `airTemperatureC` must exceed the drop temperature of 216. */
export function getRoastEvents(airTemperatureC) {
  const { beanAmplitudeC, probeAmplitudeC } = getAmplitudes(airTemperatureC);
  // The probe term is negligible by first crack, so only the bean term is inverted.
  const getArrivalMin = (temperatureC) =>
    Math.log(beanAmplitudeC / (airTemperatureC - temperatureC)) / BEAN_HEATING_RATE_PER_MIN;
  const turningPointMin =
    Math.log(probeAmplitudeC / (beanAmplitudeC * BEAN_HEATING_RATE_PER_MIN * PROBE_LAG_MIN)) /
    (1 / PROBE_LAG_MIN - BEAN_HEATING_RATE_PER_MIN);
  const firstCrackMin = getArrivalMin(FIRST_CRACK_TEMPERATURE_C);
  const dropMin = getArrivalMin(DROP_TEMPERATURE_C);
  return {
    turningPointMin,
    firstCrackMin,
    dropMin,
    developmentPercent: (100 * (dropMin - firstCrackMin)) / dropMin,
  };
}
