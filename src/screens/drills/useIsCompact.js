import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';

const COMPACT_HEIGHT = 640;

/** Returns true when the window, at the current text size, is too short for a drill's full layout. */
export function useIsCompact() {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return height / fontScale < COMPACT_HEIGHT;
}
