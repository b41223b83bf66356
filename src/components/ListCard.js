import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../context/theme';
import { Card } from './Card';

/** A card of rows with a divider between each pair. For a short list; it is not virtualized. */
export function ListCard({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 2, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
