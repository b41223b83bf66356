import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar } from './HeaderBar';
import { StorageNotices } from './StorageNotices';

/** The padding and gap of page content, for a list that replaces the Screen's own scroll view. */
export const PAGE_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingTop: SPACING.xs,
  paddingHorizontal: PAGE_MARGIN,
  paddingBottom: SPACING.xl,
};

/**
 * The frame of every screen. It owns the safe area, scrolling and the keyboard.
 * - `title` adds a bar with a back button (`backIcon`, `onBack`) and an optional `action`.
 * - `cover` is a Cover that runs under the status bar, instead of the bar.
 * - `footer` stays pinned at the bottom, above the keyboard.
 * - `isScrollable={false}` leaves `children` to scroll themselves, as a PageList does.
 */
export function Screen({
  title,
  action,
  backIcon,
  onBack,
  cover,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const defaultScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  useScrollToTop(scrollViewRef);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.page, { paddingTop: cover ? 0 : insets.top, paddingBottom: bottomInset }]}>
      {title ? (
        <HeaderBar title={title} action={action} backIcon={backIcon} onBack={onBack} />
      ) : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + SPACING.xxxl + SPACING.lg}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.scrollContent}
        >
          {cover}
          <View style={PAGE_CONTENT_STYLE}>
            <StorageNotices />
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>
          <StorageNotices style={styles.fixedNotice} />
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      <FocusedStatusBar isOverCover={Boolean(cover)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  fixedNotice: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: colors.background,
  },
}));
