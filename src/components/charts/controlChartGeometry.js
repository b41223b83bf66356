import { classifyInRange } from '../../domain/numbers/classifyInRange';
import { clamp } from '../../domain/numbers/clamp';
import { getRangeFraction } from '../../domain/numbers/getRangeFraction';

// A control chart layout is the plot area `{ x, y, width, height }` plus `brewStyle`.
// A brew is `{ eyPct, tdsPct }`.

export const CHART_EY_RANGE = { min: 14, max: 26 };

const CHART_TDS_RANGES = {
  filter: { min: 0.9, max: 1.7 },
  espresso: { min: 4, max: 16 },
};

const SIGN_BY_LEVEL = { low: -1, within: 0, high: 1 };

function interpolateRange(fraction, { min, max }) {
  return min + clamp(fraction, 0, 1) * (max - min);
}

/** Returns the position of `brew`, clamped to the plot area. */
export function getControlChartPoint({ x, y, width, height, brewStyle }, { eyPct, tdsPct }) {
  return {
    x: x + width * getRangeFraction(eyPct, CHART_EY_RANGE),
    y: y + height * (1 - getRangeFraction(tdsPct, CHART_TDS_RANGES[brewStyle])),
  };
}

/** Returns the unrounded brew at `point`, clamped to the plot area. */
export function getControlChartBrew({ x, y, width, height, brewStyle }, point) {
  return {
    eyPct: interpolateRange((point.x - x) / width, CHART_EY_RANGE),
    tdsPct: interpolateRange(1 - (point.y - y) / height, CHART_TDS_RANGES[brewStyle]),
  };
}

/** Returns the direction to an off-chart `brew` in degrees clockwise from up, or null. */
export function getOffChartAngle(brewStyle, { eyPct, tdsPct }) {
  const rightSign = SIGN_BY_LEVEL[classifyInRange(eyPct, CHART_EY_RANGE)];
  const upSign = SIGN_BY_LEVEL[classifyInRange(tdsPct, CHART_TDS_RANGES[brewStyle])];
  if (rightSign === 0 && upSign === 0) return null;
  return (Math.atan2(rightSign, upSign) * 180) / Math.PI;
}

/** Returns the end points of the line where beverage ÷ dose is `ratio`, or null if off the chart. */
export function getRatioLine(layout, ratio) {
  const tdsRange = CHART_TDS_RANGES[layout.brewStyle];
  const startEyPct = Math.max(CHART_EY_RANGE.min, tdsRange.min * ratio);
  const endEyPct = Math.min(CHART_EY_RANGE.max, tdsRange.max * ratio);
  if (startEyPct >= endEyPct) return null;
  return {
    start: getControlChartPoint(layout, { eyPct: startEyPct, tdsPct: startEyPct / ratio }),
    end: getControlChartPoint(layout, { eyPct: endEyPct, tdsPct: endEyPct / ratio }),
  };
}
