import { useRef, useState } from 'react';

import { useTheme } from '../context/theme';

/** Returns `{ frameProps, inputProps }`, which connect a FieldFrame to its TextInput. */
export function useFieldFocus({ onFocus } = {}) {
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  return {
    frameProps: { isFocused, onPress: () => inputRef.current.focus() },
    inputProps: {
      ref: inputRef,
      cursorColor: colors.accent,
      placeholderTextColor: colors.textMuted,
      keyboardAppearance: isDark ? 'dark' : 'light',
      onFocus() {
        setIsFocused(true);
        onFocus?.();
      },
      onBlur: () => setIsFocused(false),
    },
  };
}
