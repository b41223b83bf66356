import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { createGuardedScreen } from './createGuardedScreen';
import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const tabScreens = TAB_ROUTES.map((route) => (
  <Tab.Screen key={route.name} name={route.name} component={createGuardedScreen(route)} />
));

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {tabScreens}
    </Tab.Navigator>
  );
}
