import { useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { RadarChart } from '../../../components/charts/RadarChart';
import { getRadarPoint, getRadarScore } from '../../../components/charts/radarGeometry';
import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import {
  calculateCuppingTotal,
  createScores,
  CUPPING_ATTRIBUTES,
  formatCuppingTotal,
  getCuppingGrade,
  SCORE_RANGE,
} from '../../../domain/cupping/cuppingScore';
import { clamp } from '../../../domain/numbers/clamp';
import { formatFixed } from '../../../domain/numbers/decimal';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { Diagram } from '../../Diagram';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Tag } from '../../svg/Tag';

const LAYOUT = { centerX: 150, centerY: 138, radius: 92 };
const RULER = { left: 8, right: 292, y: 312 };
const TOTAL_RANGE = [SCORE_RANGE.min, SCORE_RANGE.max].map((score) =>
  calculateCuppingTotal(createScores(score))
);
const GRADE_BANDS = [
  { start: TOTAL_RANGE[0], color: MATERIALS.steel },
  { start: 80, color: MATERIALS.cremaLight },
  { start: 85, color: MATERIALS.crema },
  { start: 90, color: MATERIALS.cremaDark },
];
const INITIAL_SCORES = {
  fragrance: 8.5,
  flavor: 8.25,
  aftertaste: 7.75,
  acidity: 8.5,
  body: 7.5,
  balance: 8,
  overall: 8,
};
const LABEL_POSITIONS = [
  [150, 7],
  [256, 52],
  [268, 194],
  [206, 240],
  [94, 240],
  [32, 194],
  [44, 52],
];

const AXES = CUPPING_ATTRIBUTES.map((attribute, index) => ({
  ...attribute,
  index,
  region: {
    from: getRadarPoint(LAYOUT, index, SCORE_RANGE.min),
    to: getRadarPoint(LAYOUT, index, SCORE_RANGE.max),
  },
}));

const formatScore = (score) => formatFixed(score, 2);
const getRulerX = (total) => mapRange(total, TOTAL_RANGE, [RULER.left, RULER.right]);

function AxisReading({ axis, score, isActive }) {
  const [x, y] = LABEL_POSITIONS[axis.index];
  return (
    <G>
      <Label x={x} y={y} color={isActive ? 'text' : 'textMuted'} isStrong={isActive}>
        {axis.label}
      </Label>
      <Label x={x} y={y + 16} color={isActive ? 'accent' : 'text'} isStrong>
        {formatScore(score)}
      </Label>
    </G>
  );
}

function TotalRuler({ total }) {
  const { colors } = useTheme();
  const x = getRulerX(total);
  return (
    <G>
      {GRADE_BANDS.map(({ start, color }, index) => {
        const end = GRADE_BANDS[index + 1]?.start ?? TOTAL_RANGE[1];
        return (
          <G key={start}>
            <Rect
              x={getRulerX(start) + 1}
              y={RULER.y}
              width={getRulerX(end) - getRulerX(start) - 2}
              height={10}
              rx={5}
              fill={color}
            />
            <Label x={getRulerX(start)} y={RULER.y + 22}>{`${start}`}</Label>
          </G>
        );
      })}
      <Label x={298} y={RULER.y + 22} anchor="end">{`${TOTAL_RANGE[1]}`}</Label>
      <Path d={`M${x} ${RULER.y + 2}l-6-10h12z`} fill={colors.primary} />
      <Tag
        x={clamp(x, 48, 252)}
        y={RULER.y - 20}
        width={96}
        label={`Total ${formatCuppingTotal(total)}`}
        isSelected
      />
    </G>
  );
}

export default function CuppingScoresDiagram() {
  const { colors } = useTheme();
  const [scores, setScores] = useState(INITIAL_SCORES);
  const [activeAxis, setActiveAxis] = useState(AXES[0]);
  const total = calculateCuppingTotal(scores);
  const caption = {
    title: `${formatCuppingTotal(total)} points, ${getCuppingGrade(total).toLowerCase()}`,
    text: `${activeAxis.label}: ${activeAxis.definition.toLowerCase()}. The total is all seven scores plus 30.`,
  };

  function handleMove(axis, point) {
    const score = getRadarScore(LAYOUT, axis.index, point);
    setActiveAxis(axis);
    setScores((current) =>
      current[axis.id] === score ? current : { ...current, [axis.id]: score }
    );
  }

  const handles = AXES.map((axis) => (
    <DragPoint
      key={axis.id}
      label={axis.label}
      valueText={formatScore(scores[axis.id])}
      {...getRadarPoint(LAYOUT, axis.index, scores[axis.id])}
      region={axis.region}
      onMove={(point) => handleMove(axis, point)}
    />
  ));

  return (
    <Diagram hint="Drag the points" caption={caption}>
      <Canvas
        height={344}
        description="A radar chart of seven cupping scores, above a scale that shows their total"
        overlay={handles}
      >
        <Circle
          cx={LAYOUT.centerX}
          cy={LAYOUT.centerY}
          r={LAYOUT.radius + 5}
          fill={colors.surfaceMuted}
        />
        <RadarChart layout={LAYOUT} scores={scores} />
        {AXES.map((axis) => (
          <AxisReading
            key={axis.id}
            axis={axis}
            score={scores[axis.id]}
            isActive={axis === activeAxis}
          />
        ))}
        <TotalRuler total={total} />
      </Canvas>
    </Diagram>
  );
}
