import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 640;

/** Returns true when the window, at the current text size, is too short for a drill's full layout. */
export function useIsCompact() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
