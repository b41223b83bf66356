import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { AppText } from './AppText';

/** A round badge for a step's number or an option's letter. It grows with the text size. */
export function LetterBadge({ text, isFilled = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isFilled && styles.filled]}>
      <AppText variant="smallStrong" color={isFilled ? 'onPrimary' : 'text'}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  filled: { backgroundColor: colors.primary },
}));
