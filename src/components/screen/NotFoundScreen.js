import { useNavigation } from '@react-navigation/native';

import { SpillDrawing } from '../drawings/SpillDrawing';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  const navigation = useNavigation();
  return (
    <MessageScreen
      drawing={<SpillDrawing />}
      icon="search"
      title="Not found"
      message="That's not on the menu. The link may be old, or the item deleted."
      actionLabel="Go to Learn"
      onAction={() => navigation.popTo('Tabs', { screen: 'Learn' })}
    />
  );
}
