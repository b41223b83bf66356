import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 640;

/** Returns true when the window is too short for a drill's full layout. */
export function useIsCompact() {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
