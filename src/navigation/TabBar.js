import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { RunningTimerBar } from '../screens/timer/RunningTimerBar';
import { TAB_ROUTES } from './routes';

// VoiceOver announces tabs only inside the iOS role 'tabbar', which Android rejects.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    // Scroll views listen for this event to return to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}>
      <RunningTimerBar />
      <View
        accessibilityRole={TAB_BAR_ROLE}
        collapsable={false}
        style={[styles.bar, isLargeText && styles.wrappingBar, { paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const { tabIcon } = TAB_ROUTES[index];
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={isLargeText ? styles.wideTab : styles.tab}
            >
              <Icon name={isSelected ? tabIcon : `${tabIcon}-outline`} size={24} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: SPACING.sm, paddingBottom: 6 },
  // Five large labels do not fit on one line, so the tabs wrap with each icon beside its label.
  wrappingBar: { flexWrap: 'wrap' },
  wideTab: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { fontSize: 11 },
}));
