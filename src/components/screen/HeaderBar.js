import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { BackButton } from './BackButton';

export function HeaderBar({ title, action, backIcon, onBack }) {
  return (
    <Row style={styles.bar}>
      <BackButton icon={backIcon} onPress={onBack} />
      <AppText variant="bodyStrong" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET_SIZE },
});
