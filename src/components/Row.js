import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** A vertically centered row. `isSpread` pushes the children apart; `canWrap` lets them wrap. */
export function Row({ gap = SPACING.sm, isSpread = false, canWrap = false, style, ...props }) {
  return (
    <View
      style={[styles.row, { gap }, isSpread && styles.spread, canWrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
