import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { SPACING } from '../../constants/theme';
import { createExamMessage } from '../../domain/exam/examMessage';

function HeaderField({ label, text }) {
  return (
    <View style={styles.section}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="smallStrong" selectable>
        {text}
      </AppText>
    </View>
  );
}

/** The email for `request`. Each part is selectable, to paste into its own field. */
export function EmailPreview({ request }) {
  const { recipient, subject, body } = createExamMessage(request);
  return (
    <ListCard>
      <HeaderField label="To" text={recipient} />
      <HeaderField label="Subject" text={subject} />
      <AppText variant="small" selectable style={styles.section}>
        {body}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.md },
});
