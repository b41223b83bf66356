import { memo } from 'react';
import { G, Rect } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { estimateLabelWidth, Label } from './Label';

const PADDING = 20;

/** A pill-shaped label centered on (`x`, `y`). `width` defaults to an estimate from `label`. */
export const Tag = memo(function Tag({
  x,
  y,
  label,
  isSelected = false,
  height = 26,
  width = estimateLabelWidth(label) + PADDING,
}) {
  const { colors } = useTheme();
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={isSelected ? colors.primary : colors.surfaceMuted}
      />
      <Label x={x} y={y} isStrong color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Label>
    </G>
  );
});
