import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TapShieldContext } from '../context/tapShield';

/**
 * The base of every tappable control: a Pressable with a role and pressed feedback. A double tap
 * counts as one tap unless `isRepeatable`.
 */
export function Touchable({ role = 'button', isRepeatable = false, onPress, style, ...props }) {
  const shieldTap = useContext(TapShieldContext);

  function handlePress(event) {
    if (!isRepeatable) shieldTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
