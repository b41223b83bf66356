import { StyleSheet, View } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../constants/theme';
import { useTheme } from '../context/theme';
import { Icon } from './Icon';

/** An icon on a round tint. `color` and `background` are theme tokens. */
export function IconBadge({
  name,
  size = TOUCH_TARGET_SIZE,
  color = 'accent',
  background = 'badge',
  style,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
