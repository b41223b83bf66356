import { View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../context/theme';

/** `fraction` is from 0 to 1. The bar is decorative: text beside it must state the same value. */
export function ProgressBar({ fraction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
