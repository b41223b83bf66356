import { Pressable, StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { MATERIALS } from '../../constants/materials';
import { useCanvasScale } from '../Canvas';

/**
 * Invisible buttons over a Canvas. Each of `targets` is `{ id, label, x, y, width, height }`, where
 * `x` and `y` are its center. Without a size it is one touch target wide. Later targets are on top.
 */
export function TapTargets({ targets, selectedId, onSelect }) {
  const { haptics } = useServices();
  const scale = useCanvasScale();

  return targets.map((target) => {
    const width = target.width ? target.width * scale : TOUCH_TARGET_SIZE;
    const height = target.height ? target.height * scale : TOUCH_TARGET_SIZE;
    const frame = {
      left: target.x * scale - width / 2,
      top: target.y * scale - height / 2,
      width,
      height,
    };
    return (
      <Pressable
        key={target.id}
        role="button"
        aria-label={target.label}
        accessibilityState={{ selected: target.id === selectedId }}
        onPress={() => {
          haptics.playSelection();
          onSelect(target.id);
        }}
        style={({ pressed }) => [styles.target, frame, pressed && styles.pressed]}
      />
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: RADIUS.card },
  pressed: { backgroundColor: MATERIALS.shadow },
});
