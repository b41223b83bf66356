import { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { createCirclesPath } from '../../diagrams/svg/paths';
import { clamp } from '../../domain/numbers/clamp';
import { getControlChartPoint, getOffChartAngle, getRatioLine } from './controlChartGeometry';
import { ControlChartGrid } from './ControlChartGrid';

/** The space that the axis labels take outside the plot area. */
export const CONTROL_CHART_MARGINS = { left: 34, bottom: 38 };

const MARKER_RADIUS = 13;

function RatioLine({ layout, ratio }) {
  const { colors } = useTheme();
  const line = getRatioLine(layout, ratio);
  if (!line) return null;
  return (
    <Line
      x1={line.start.x}
      y1={line.start.y}
      x2={line.end.x}
      y2={line.end.y}
      stroke={colors.accent}
      strokeWidth={1.25}
      strokeDasharray="4 4"
    />
  );
}

function SavedBrewDots({ layout, brews }) {
  const { colors } = useTheme();
  const points = brews
    .filter((brew) => getOffChartAngle(layout.brewStyle, brew) === null)
    .map((brew) => getControlChartPoint(layout, brew));
  if (points.length === 0) return null;

  const dotsPath = createCirclesPath(points.map((point) => ({ ...point, radius: 4 })));
  return <Path testID="saved-brew-dots" d={dotsPath} fill={colors.accent} opacity={0.45} />;
}

function BrewMarker({ layout, brew }) {
  const { colors } = useTheme();
  const point = getControlChartPoint(layout, brew);
  const angle = getOffChartAngle(layout.brewStyle, brew);

  if (angle === null) {
    return (
      <G testID="brew-dot">
        <Circle cx={point.x} cy={point.y} r={MARKER_RADIUS} fill={colors.primary} opacity={0.18} />
        <Circle
          cx={point.x}
          cy={point.y}
          r={7}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      </G>
    );
  }

  const x = clamp(point.x, layout.x + MARKER_RADIUS, layout.x + layout.width - MARKER_RADIUS);
  const y = clamp(point.y, layout.y + MARKER_RADIUS, layout.y + layout.height - MARKER_RADIUS);
  return (
    <G testID="off-chart-arrow" transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Circle r={MARKER_RADIUS - 1} fill={colors.primary} />
      <Path
        d="M0 6V-6M-5 -1L0 -6L5 -1"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/**
 * An SVG group that draws the brewing control chart in `layout`. `brew` is the marked result,
 * `ratio` (beverage ÷ dose) the dashed line and `savedBrews` the faint dots. Each is optional.
 */
export function ControlChart({ layout, brew, ratio, savedBrews = [] }) {
  return (
    <G>
      <ControlChartGrid layout={layout} />
      {ratio ? <RatioLine layout={layout} ratio={ratio} /> : null}
      <SavedBrewDots layout={layout} brews={savedBrews} />
      {brew ? <BrewMarker layout={layout} brew={brew} /> : null}
    </G>
  );
}
