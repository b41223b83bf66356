import { G, Rect } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { Label } from '../../diagrams/svg/Label';
import { BREW_STYLES, IDEAL_EY_RANGE } from '../../domain/extraction/extractionZone';
import { CHART_EY_RANGE, getControlChartPoint } from './controlChartGeometry';

/** The zones and axes of the control chart. */
export function ControlChartGrid({ layout }) {
  const { colors } = useTheme();
  const { x, y, width, height, brewStyle } = layout;
  const { idealTdsRange } = BREW_STYLES[brewStyle];
  const { x: idealLeft, y: idealTop } = getControlChartPoint(layout, {
    eyPct: IDEAL_EY_RANGE.min,
    tdsPct: idealTdsRange.max,
  });
  const { x: idealRight, y: idealBottom } = getControlChartPoint(layout, {
    eyPct: IDEAL_EY_RANGE.max,
    tdsPct: idealTdsRange.min,
  });
  const idealColumn = { x: idealLeft, width: idealRight - idealLeft };
  const idealRow = { y: idealTop, height: idealBottom - idealTop };
  const right = x + width;
  const bottom = y + height;
  const centerX = x + width / 2;
  const centerY = y + height / 2;

  return (
    <G>
      <Rect x={x} y={y} width={width} height={height} rx={10} fill={colors.background} />
      <Rect {...idealColumn} y={y} height={height} fill={colors.surfaceMuted} />
      <Rect {...idealRow} x={x} width={width} fill={colors.surfaceMuted} />
      <Rect {...idealColumn} {...idealRow} fill={colors.successMuted} />
      <Rect
        {...idealColumn}
        {...idealRow}
        fill={colors.success}
        fillOpacity={0.14}
        stroke={colors.success}
      />

      <Label x={centerX} y={y + 14}>
        Strong
      </Label>
      <Label x={centerX} y={bottom - 14}>
        Weak
      </Label>
      <Label x={(x + idealLeft) / 2} y={centerY}>
        Sour, thin
      </Label>
      <Label x={(idealRight + right) / 2} y={centerY}>
        Bitter, dry
      </Label>

      <Label x={x - 6} y={y + 7} anchor="end">
        TDS
      </Label>
      <Label x={x - 6} y={idealTop} anchor="end">
        {idealTdsRange.max}
      </Label>
      <Label x={x - 6} y={idealBottom} anchor="end">
        {idealTdsRange.min}
      </Label>

      <Label x={x} y={bottom + 12} anchor="start">
        {CHART_EY_RANGE.min}
      </Label>
      <Label x={idealLeft} y={bottom + 12}>
        {IDEAL_EY_RANGE.min}
      </Label>
      <Label x={idealRight} y={bottom + 12}>
        {IDEAL_EY_RANGE.max}
      </Label>
      <Label x={right} y={bottom + 12} anchor="end">
        {CHART_EY_RANGE.max}
      </Label>
      <Label x={centerX} y={bottom + 28}>
        Extraction %
      </Label>
    </G>
  );
}
