import { Pressable } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

/** The border and error message of an input. A tap anywhere inside calls `onPress`. */
export function FieldFrame({
  isFocused,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  onPress,
  style,
  children,
}) {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    >
      {children}
      {errorMessage ? (
        <AppText variant="caption" color="danger" role="alert">
          {errorMessage}
        </AppText>
      ) : null}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
