import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants/theme';

export const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(colors)` for the current theme. */
export function createThemedStyles(getStyles) {
  const stylesByTheme = new Map();

  function getStyleSheet(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
