import { convertValue } from './conversion';

/** Returns `temperatureC` in both scales, such as `60 °C (140 °F)`. */
export function formatTemperature(temperatureC) {
  const temperatureF = convertValue({
    value: temperatureC,
    fromUnitId: 'celsius',
    toUnitId: 'fahrenheit',
  });
  return `${temperatureC} °C (${temperatureF.toFixed(0)} °F)`;
}
