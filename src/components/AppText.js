import { StyleSheet, Text } from 'react-native';

import { TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../context/theme';

// Readouts are already large and must fit their ring or card. No other text caps its scaling.
const MAX_MULTIPLIER_BY_VARIANT = { readout: 1.2, readoutLarge: 1 };

/** `variant` is a key of TYPOGRAPHY and `color` is a theme token. */
export function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_MULTIPLIER_BY_VARIANT[variant]}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
        props.adjustsFontSizeToFit && styles.shrinkable,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A fixed line height does not shrink with the font. If it exceeds the frame by a rounding error,
  // iOS reduces the font to its 4-point minimum.
  shrinkable: { lineHeight: undefined, includeFontPadding: false },
});
