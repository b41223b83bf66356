import { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/theme';
import { Label } from '../../diagrams/svg/Label';
import { createScores, CUPPING_ATTRIBUTES, SCORE_RANGE } from '../../domain/cupping/cuppingScore';
import { getAxisDirection, getRadarPoint } from './radarGeometry';

const RING_SCORES = [6, 8, 10];

function createPolygonPath(layout, scores) {
  const points = CUPPING_ATTRIBUTES.map(({ id }, index) =>
    getRadarPoint(layout, index, scores[id])
  );
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

function createGridPath(layout) {
  const rings = RING_SCORES.map((score) => createPolygonPath(layout, createScores(score)));
  const spokes = CUPPING_ATTRIBUTES.map((attribute, index) => {
    const start = getRadarPoint(layout, index, SCORE_RANGE.min);
    const end = getRadarPoint(layout, index, SCORE_RANGE.max);
    return `M${start.x} ${start.y}L${end.x} ${end.y}`;
  });
  return [...rings, ...spokes].join('');
}

function getLabelAnchor(direction) {
  if (Math.abs(direction.x) < 0.5) return 'middle';
  return direction.x > 0 ? 'start' : 'end';
}

function AxisLabel({ layout, axisIndex, size }) {
  const direction = getAxisDirection(axisIndex);
  const axisEnd = getRadarPoint(layout, axisIndex, SCORE_RANGE.max);
  return (
    <Label
      x={axisEnd.x + direction.x * size * 0.5}
      y={axisEnd.y + direction.y * size}
      anchor={getLabelAnchor(direction)}
      size={size}
    >
      {CUPPING_ATTRIBUTES[axisIndex].label}
    </Label>
  );
}

/** An SVG group that plots cupping `scores`. With `labelSize`, it names the axes outside `layout`. */
export function RadarChart({ layout, scores, labelSize }) {
  const { colors } = useTheme();
  return (
    <G>
      <Path d={createGridPath(layout)} fill="none" stroke={colors.textMuted} strokeOpacity={0.3} />
      <Path
        d={createPolygonPath(layout, scores)}
        fill={colors.accent}
        fillOpacity={0.4}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {labelSize
        ? CUPPING_ATTRIBUTES.map(({ id }, index) => (
            <AxisLabel key={id} layout={layout} axisIndex={index} size={labelSize} />
          ))
        : null}
    </G>
  );
}
