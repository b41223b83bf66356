import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { Label } from '../../diagrams/svg/Label';

const SEGMENT_GAP = 2.5;

/**
 * A decorative ring around `label` or `children`. `segments` (`[{ fraction, color }]`) run clockwise from the
 * top, and their fractions total at most 1.
 */
export function DonutChart({ segments, size, label, children }) {
  const { colors } = useTheme();
  const strokeWidth = size * 0.14;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  function renderSegment({ fraction, color }, index) {
    const startFraction = segments
      .slice(0, index)
      .reduce((sum, segment) => sum + segment.fraction, 0);
    const length = fraction * circumference - (fraction < 1 ? SEGMENT_GAP : 0);
    if (length <= 0) return null;
    return (
      <Circle
        key={index}
        {...ring}
        stroke={color}
        strokeDasharray={[length, circumference]}
        transform={`rotate(${startFraction * 360 - 90} ${center} ${center})`}
      />
    );
  }

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={colors.text} strokeOpacity={0.1} />
        {segments.map(renderSegment)}
        {label ? (
          <Label x={center} y={center} color="text" size={14} isStrong>
            {label}
          </Label>
        ) : null}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
