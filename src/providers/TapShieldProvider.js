import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../constants/input';
import { TOUCH_TARGET_SIZE } from '../constants/theme';
import { TapShieldContext } from '../context/tapShield';

function TapShield({ ref }) {
  const [point, setPoint] = useState(null);
  useImperativeHandle(ref, () => ({ setPoint }), []);

  useEffect(() => {
    if (point === null) return undefined;
    const timeoutId = setTimeout(() => setPoint(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [point]);

  if (point === null) return null;
  return (
    <View
      aria-hidden
      // A view with nothing to draw is otherwise flattened away, and receives no touch.
      collapsable={false}
      style={[styles.shield, { left: point.x, top: point.y }]}
    />
  );
}

/**
 * Covers the point of each tap with an invisible view for DOUBLE_TAP_INTERVAL_MS. A tap often puts
 * another control under the finger, and the second half of a double tap must not press it.
 */
export function TapShieldProvider({ children }) {
  const shieldRef = useRef(null);

  const shieldTap = useCallback((pressEvent) => {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = pressEvent?.nativeEvent ?? {};
    if (pageX !== undefined) shieldRef.current.setPoint({ x: pageX, y: pageY });
  }, []);

  return (
    <TapShieldContext value={shieldTap}>
      {children}
      <TapShield ref={shieldRef} />
    </TapShieldContext>
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
  },
});
