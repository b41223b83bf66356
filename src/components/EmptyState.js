import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

const DISC_SIZE_PER_WINDOW_HEIGHT = 0.26;

/** A `drawing` that fills its parent, with an optional `icon` badge, one sentence and one action. */
export function EmptyState({ drawing, icon, title, message, actionLabel, onAction }) {
  const styles = useStyles();
  const discSize = useWindowDimensions().height * DISC_SIZE_PER_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.disc, { width: discSize, height: discSize }]}>
        {drawing}
        {icon ? (
          <IconBadge name={icon} color="onPrimary" background="primary" style={styles.badge} />
        ) : null}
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

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  disc: {
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  badge: { position: 'absolute', top: 0, right: -SPACING.md },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxxl },
}));
