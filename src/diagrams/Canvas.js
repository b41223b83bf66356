import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export const CANVAS_WIDTH = 300;

const CanvasScaleContext = createContext(1);

/** Returns the number of points in one canvas unit. */
export function useCanvasScale() {
  return useContext(CanvasScaleContext);
}

/**
 * An SVG that is CANVAS_WIDTH by `height` units and fills the card's width. `description` is its
 * alternative text. `overlay` holds TapTargets and DragPoints, in the same units.
 */
export function Canvas({ height, description, overlay, children }) {
  const [scale, setScale] = useState(1);

  return (
    <View
      style={{ aspectRatio: CANVAS_WIDTH / height }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setScale(layout.width / CANVAS_WIDTH)
      }
    >
      <View
        testID="diagram-drawing"
        accessible
        role="img"
        aria-label={description}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
          {children}
        </Svg>
      </View>
      <CanvasScaleContext value={scale}>{overlay}</CanvasScaleContext>
    </View>
  );
}
