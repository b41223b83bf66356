import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '../context/theme';
import { createGuardedScreen } from './createGuardedScreen';
import { linking } from './linking';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which would fight horizontal drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const stackScreens = STACK_ROUTES.map((route) => (
  <Stack.Screen key={route.name} name={route.name} component={createGuardedScreen(route)} />
));

export function AppNavigator() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark]
  );

  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
