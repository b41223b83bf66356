import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../../context/theme';
import { Label } from '../../svg/Label';

const TEMPERATURE_TICKS_C = [100, 200];
const MINUTE_TICKS = [0, 4, 8, 12];

export const RoastAxes = memo(function RoastAxes({ chart }) {
  const { colors } = useTheme();
  const { left, right, top, bottom, getX, getY } = chart;
  const gridPath = TEMPERATURE_TICKS_C.map((tickC) => `M${left} ${getY(tickC)}H${right}`).join('');
  return (
    <G>
      <Path d={gridPath} stroke={colors.textMuted} strokeOpacity={0.2} />
      <Path
        d={`M${left} ${top}V${bottom}H${right}`}
        fill="none"
        stroke={colors.textMuted}
        strokeOpacity={0.5}
      />
      <Label x={left - 7} y={top + 4} anchor="end">
        °C
      </Label>
      {TEMPERATURE_TICKS_C.map((tickC) => (
        <Label key={tickC} x={left - 7} y={getY(tickC)} anchor="end">
          {tickC}
        </Label>
      ))}
      {MINUTE_TICKS.map((minute) => (
        <Label key={minute} x={getX(minute)} y={bottom + 12}>
          {minute === 0 ? '0' : `${minute} min`}
        </Label>
      ))}
    </G>
  );
});
