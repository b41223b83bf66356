import { DARK_THEME, ThemeContext } from '../context/theme';

/** Gives `children` the dark tokens, whatever the system theme is. */
export function AlwaysDark({ children }) {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}
