import { mapRange } from '../../svg/interpolation';

export const PEAK_RANGE_UM = { min: 150, max: 1200 };
export const FINES_LIMIT_UM = 100;
export const FINES_PEAK_UM = 40;

function calculateLogNormal(sizeUm, peakUm, spread) {
  return Math.exp(-(Math.log(sizeUm / peakUm) ** 2) / (2 * spread ** 2));
}

/** Returns the share of the grounds, from 0 to 1, that is fines. The model is illustrative. */
export function calculateFinesShare(peakUm) {
  return mapRange(peakUm, [PEAK_RANGE_UM.min, 400, PEAK_RANGE_UM.max], [0.36, 0.22, 0.08]);
}

/** Returns the relative volume, from 0 to 1, of particles of `sizeUm`. */
export function calculateVolume(sizeUm, peakUm) {
  const finesShare = calculateFinesShare(peakUm);
  return (
    finesShare * calculateLogNormal(sizeUm, FINES_PEAK_UM, 0.45) +
    (1 - finesShare) * calculateLogNormal(sizeUm, peakUm, 0.36)
  );
}
