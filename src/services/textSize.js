import { useWindowDimensions } from 'react-native';

export const textSize = {
  /** The system's text size multiplier. */
  useFontScale: () => useWindowDimensions().fontScale,
};
