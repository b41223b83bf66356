import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';

/** A whole screen that shows one EmptyState. Outside a tab it has a bar titled `barTitle`. */
export function MessageScreen({ barTitle = 'Demitasse', ...props }) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Screen title={isTab ? null : barTitle}>
      <EmptyState {...props} />
    </Screen>
  );
}
