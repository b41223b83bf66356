import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, PAGE_MARGIN, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { AppText } from '../AppText';

const VISIBLE_DURATION_MS = 2600;

export function Toast({ toast, onChange }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(() => onChange(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, onChange]);

  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      <Animated.View entering={FadeInUp.duration(MOTION_DURATION_MS)} style={styles.toast}>
        <AppText variant="smallStrong" color="onPrimary" align="center">
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minWidth: 180,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.primary,
  },
}));
