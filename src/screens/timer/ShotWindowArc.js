import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { getPolarPoint } from '../../diagrams/svg/polar';
import { SHOT_WINDOW } from '../../domain/shots/shotTime';
import { SHOT_RING_SECONDS } from '../../domain/timer/readout';

const STROKE_WIDTH = 4;
const RING_GAP = 8;

/** Marks the target shot times just outside a ring of diameter `ringSize`. */
export function ShotWindowArc({ ringSize }) {
  const { colors } = useTheme();
  const radius = ringSize / 2 + RING_GAP;
  const center = radius + STROKE_WIDTH;

  function formatPoint(seconds) {
    const { x, y } = getPolarPoint(radius, (360 * seconds) / SHOT_RING_SECONDS);
    return `${center + x} ${center + y}`;
  }

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={2 * center} height={2 * center}>
        <Path
          d={`M ${formatPoint(SHOT_WINDOW.min)} A ${radius} ${radius} 0 0 1 ${formatPoint(SHOT_WINDOW.max)}`}
          stroke={colors.success}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
});
