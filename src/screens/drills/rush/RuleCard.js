import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../constants/theme';
import { RULES } from '../../../domain/rush/rules';

/** A violated rule and the café's reason for it. */
export function RuleCard({ ruleId, note }) {
  const { title, reason } = RULES[ruleId];
  return (
    <Card accessible style={styles.card}>
      <Icon name="close-circle" size={22} color="danger" />
      <View style={styles.body}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" color="textMuted">
          {reason}
        </AppText>
        {note ? (
          <AppText variant="captionStrong" color="danger">
            {note}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, gap: SPACING.xs },
});
