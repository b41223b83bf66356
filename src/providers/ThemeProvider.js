import { useColorScheme, View } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../context/theme';

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  // The native root view is white, and shows between the splash screen and the first screen.
  const rootStyle = { flex: 1, backgroundColor: theme.colors.background };
  return (
    <ThemeContext value={theme}>
      <View style={rootStyle}>{children}</View>
    </ThemeContext>
  );
}
