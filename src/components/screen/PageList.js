import { FlatList, StyleSheet, View } from 'react-native';

import { PAGE_CONTENT_STYLE } from './Screen';

// Two screens above and below the viewport. Each mounted row can hold decoded photos.
const WINDOW_SIZE = 5;

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A FlatList with a page's padding and spacing, for a Screen that has `isScrollable={false}`. */
export function PageList(props) {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const { gap } = PAGE_CONTENT_STYLE;

const styles = StyleSheet.create({
  // A gap belongs to no row. When FlatList's window ends in one, it mounts every remaining row.
  content: { ...PAGE_CONTENT_STYLE, gap: 0 },
  separator: { height: gap },
  header: { gap, marginBottom: gap },
});
