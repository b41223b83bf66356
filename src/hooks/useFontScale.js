import { useServices } from '../context/services';

/** Returns the multiplier of the system text size, for a width that must grow with its text. */
export function useFontScale() {
  return useServices().textSize.useFontScale();
}
