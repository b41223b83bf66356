import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { getCuppingRowProps } from '../../components/getCuppingRowProps';
import { ListRow } from '../../components/ListRow';

/** A card for one cupping session. Other props go to its ListRow. */
export function CuppingSessionRow({ session, ...props }) {
  return (
    <Card style={styles.card}>
      <ListRow {...getCuppingRowProps(session)} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
