import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

/** Lays buttons side by side, the last one widest, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, index === buttons.length - 1 && styles.lastCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  lastCell: { flexGrow: 2 },
});
