import { getProbeTemperatureC } from '../../../domain/roasting/roastCurve';
import { formatClock } from '../../../domain/time/formatClock';
import { mapRange } from '../../svg/interpolation';
import { createLinePath } from '../../svg/paths';

const SAMPLE_COUNT = 64;
const TEMPERATURE_RANGE_C = [40, 240];

/** Returns the coordinate functions of a roast chart from `top` to `bottom` that spans `maxMin`. */
export function createRoastChart({ top, bottom, right, maxMin }) {
  const left = 34;
  return {
    top,
    bottom,
    left,
    right,
    maxMin,
    getX: (elapsedMin) => mapRange(elapsedMin, [0, maxMin], [left, right]),
    getY: (temperatureC) => mapRange(temperatureC, TEMPERATURE_RANGE_C, [bottom, top]),
  };
}

/** Returns the path on `chart` through `getY(elapsedMin)`, from `startMin` to `endMin`. */
export function createTimePath(chart, [startMin, endMin], getY) {
  return createLinePath(
    Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
      const elapsedMin = startMin + ((endMin - startMin) * index) / SAMPLE_COUNT;
      return [chart.getX(elapsedMin), getY(elapsedMin)];
    })
  );
}

export function createProbePath(chart, endMin, airTemperatureC) {
  return createTimePath(chart, [0, endMin], (elapsedMin) =>
    chart.getY(getProbeTemperatureC(elapsedMin, airTemperatureC))
  );
}

export function formatMinutes(elapsedMin) {
  return formatClock(Math.round(elapsedMin * 60));
}
