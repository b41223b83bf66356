import { useEffect } from 'react';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, MOTION_DURATION_MS, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { AppText } from '../AppText';

export function DialogFrame({ title, message, onDismiss, onBackdropPress = onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.overlay}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.safeArea, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="dialog-backdrop"
            onPress={onBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={styles.card}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {message ? (
                <AppText color="textMuted" style={styles.message}>
                  {message}
                </AppText>
              ) : null}
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.scrim },
  keyboardArea: { flex: 1 },
  safeArea: { flex: 1, justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    margin: SPACING.md,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { padding: SPACING.xl, gap: SPACING.md },
  message: { marginBottom: SPACING.xs },
}));
