import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useTheme } from '../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const OUTLINE_WIDTH = 1.5;

const TOKENS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'track', foreground: 'text' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  link: { background: null, foreground: 'accent' },
};

function getTokens(variant, disabled) {
  if (!disabled) return TOKENS_BY_VARIANT[variant];
  // An outline without a fill, so that a disabled button cannot pass for a secondary one.
  return { border: variant === 'link' ? null : 'track', foreground: 'textMuted' };
}

/** `isLarge` is the 72-point main action of the timer and the drills. */
export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isLarge = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, border, foreground } = getTokens(variant, disabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant === 'link' && styles.link,
        isLarge && styles.large,
        { backgroundColor: colors[background] },
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading ? <Icon name={icon} color={foreground} /> : null}
      <AppText
        variant={variant === 'link' ? 'smallStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={[styles.label, isLarge && styles.largeLabel]}
      >
        {label}
      </AppText>
      {trailingIcon ? <Icon name={trailingIcon} color={foreground} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  link: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  outlined: {
    borderWidth: OUTLINE_WIDTH,
    paddingVertical: SPACING.sm - OUTLINE_WIDTH,
    paddingHorizontal: SPACING.lg - OUTLINE_WIDTH,
  },
  large: { minHeight: 72 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 19, lineHeight: 25 },
});
