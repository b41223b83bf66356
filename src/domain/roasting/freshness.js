const DEGASSING_TIME_CONSTANT_DAYS = 9;
const STALING_MIDPOINT_DAYS = 48;

/** Returns the illustrative shares, from 0 to 1, of gas and aroma left in sealed whole beans. */
export function getFreshness(ageDays) {
  return {
    gas: Math.exp(-ageDays / DEGASSING_TIME_CONSTANT_DAYS),
    aroma: 1 / (1 + (ageDays / STALING_MIDPOINT_DAYS) ** 3),
  };
}
