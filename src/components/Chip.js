import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tappable pill. It is a radio button if `isSelected` is given, and a button otherwise. */
export function Chip({ label, icon, isSelected, style, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={15} color={color} /> : null}
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
