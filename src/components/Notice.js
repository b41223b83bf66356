import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const STYLE_BY_TONE = {
  info: { background: 'surfaceMuted', iconColor: 'accent', icon: 'information-circle-outline' },
  success: { background: 'successMuted', iconColor: 'success', icon: 'checkmark-circle' },
  danger: { background: 'dangerMuted', iconColor: 'danger', icon: 'alert-circle' },
};

/** An inline message with an optional action. Screen readers read it out if `isAnnounced`. */
export function Notice({
  message,
  tone = 'info',
  icon,
  isAnnounced = tone === 'danger',
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();
  const toneStyle = STYLE_BY_TONE[tone];

  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(message);
  }, [isAnnounced, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[toneStyle.background] }]}>
      <Icon name={icon ?? toneStyle.icon} color={toneStyle.iconColor} />
      <View style={styles.body}>
        <AppText variant="small">{message}</AppText>
        {actionLabel ? (
          <Button
            label={actionLabel}
            variant="link"
            onPress={() => onAction()}
            style={styles.action}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.inner,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginBottom: -SPACING.sm },
});
