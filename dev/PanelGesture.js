import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** Calls `onOpen` on a two-finger long press. Expo Go's dev menu accepts no custom item. */
export function PanelGesture({ onOpen, children }) {
  const gesture = Gesture.LongPress().numberOfPointers(2).runOnJS(true).onStart(onOpen);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.fill}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
