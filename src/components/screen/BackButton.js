import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../IconButton';

/** `icon` is 'chevron-back' or 'close'. */
export function BackButton({ icon = 'chevron-back', onPress, style }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      label={icon === 'close' ? 'Close' : 'Go back'}
      onPress={onPress ?? (() => navigation.goBack())}
      style={style}
    />
  );
}
