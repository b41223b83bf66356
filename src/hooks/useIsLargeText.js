import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.35;

/** Returns true when text is so large that side-by-side layouts should stack. */
export function useIsLargeText() {
  return useFontScale() >= LARGE_FONT_SCALE;
}
