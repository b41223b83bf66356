import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Row } from '../Row';

/** The large title that opens a tab's content. */
export function TabHeader({ overline, title, action }) {
  return (
    <Row style={styles.header}>
      <View style={styles.text}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  text: { flex: 1 },
});
