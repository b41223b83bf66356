import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function SectionHeader({ title, detail }) {
  return (
    <Row isSpread canWrap style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  text: { flexShrink: 1 },
});
