import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyCupDrawing } from './EmptyCupDrawing';
import { IconBadge } from './IconBadge';

/** A drawing, one sentence and one action. `icon` is the badge on the drawn cup. */
export function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <View aria-hidden>
        <EmptyCupDrawing />
        <IconBadge
          name={icon}
          size={48}
          color="onPrimary"
          background="primary"
          style={styles.badge}
        />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {actionLabel ? (
        <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  badge: { position: 'absolute', top: 14, right: 6 },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxxl },
});
