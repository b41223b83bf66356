import { classifyInRange } from '../numbers/classifyInRange';
import { WATER_PARAMETERS } from './waterParameters';

/** Returns 'low', 'within' or 'high', or 'untested' when `value` is null. */
export function getWaterStatus(parameter, value) {
  return value === null ? 'untested' : classifyInRange(value, parameter.passRange);
}

/** Counts the tested and passing parameters of `waterTest`, and lists the failing ones. */
export function assessWater(waterTest) {
  const results = WATER_PARAMETERS.map((parameter) => ({
    parameter,
    status: getWaterStatus(parameter, waterTest[parameter.id]),
  })).filter(({ status }) => status !== 'untested');
  const failures = results.filter(({ status }) => status !== 'within');

  return { testedCount: results.length, passCount: results.length - failures.length, failures };
}

export function formatPassCount({ passCount, testedCount }) {
  return `${passCount} of ${testedCount} in range`;
}
