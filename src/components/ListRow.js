import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard. `leading` replaces the icon and `trailing` replaces the chevron. `action` is
 * a second control, which sits beside the tappable area because controls must not nest.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  isDestructive = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron =
    props.onPress && !action ? <Icon name="chevron-forward" size={18} color="textMuted" /> : null;

  const content = (
    <Container style={[styles.row, action && styles.fill, style]} {...props}>
      {icon ? (
        <IconBadge name={icon} size={40} color={isDestructive ? 'danger' : 'accent'} />
      ) : (
        leading
      )}
      <View style={styles.fill}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? chevron}
    </Container>
  );

  if (!action) return content;
  return (
    <View style={styles.actionRow}>
      {content}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  actionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
});
