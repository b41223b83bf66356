import { SEAL_PATHS } from '../../constants/seal';

/** Returns the seal as SVG markup in `color`. `margin` adds empty units on each side. */
export function createSealSvg(color, margin = 0) {
  const paths = SEAL_PATHS.map(({ d, strokeWidth, strokeDasharray = 'none' }) =>
    strokeWidth
      ? `<path d="${d}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}" stroke-linecap="round"/>`
      : `<path d="${d}" fill="${color}"/>`
  );
  const size = 100 + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">${paths.join('')}</svg>`;
}
