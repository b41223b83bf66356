import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '../../constants/theme';
import { useTheme } from '../../context/theme';

const SCRIM_COLORS = [FIXED_COLORS.scrimDense, FIXED_COLORS.scrim, FIXED_COLORS.scrimClear];

/** Sets the status bar style while the screen is focused, with a scrim where content runs under it. */
export function FocusedStatusBar({ isOverCover }) {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <>
      {isFocused && <StatusBar style={isDark || isOverCover ? 'light' : 'dark'} />}
      {isOverCover && (
        <LinearGradient
          colors={SCRIM_COLORS}
          style={[styles.scrim, { height: insets.top * 1.2 }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
