import { useNavigation } from '@react-navigation/native';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  const navigation = useNavigation();
  return (
    <MessageScreen
      icon="search"
      title="Not found"
      message="That's not on the menu. The link may be old, or the item may have been deleted."
      actionLabel="Go to Learn"
      onAction={() => navigation.popTo('Tabs', { screen: 'Learn' })}
    />
  );
}
