import { TOUCH_TARGET_SIZE } from '../constants/theme';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

const TOKENS_BY_VARIANT = {
  primary: { background: 'primary', color: 'onPrimary' },
  secondary: { background: 'surfaceMuted', color: 'text' },
  plain: { background: null, color: 'textMuted' },
};

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = TOUCH_TARGET_SIZE,
  disabled = false,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[{ opacity: disabled ? 0.4 : 1 }, style]}
      {...props}
    >
      <IconBadge name={icon} size={size} {...TOKENS_BY_VARIANT[variant]} />
    </Touchable>
  );
}
