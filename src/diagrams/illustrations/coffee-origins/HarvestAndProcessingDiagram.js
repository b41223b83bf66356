import { useState } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { mapColor } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Shrub } from './CoffeePlants';
import { DryingBed, FermentationTank, JuteSack, Pulper } from './MillEquipment';
import { ProcessedSeed } from './ProcessedSeed';
import { getSeedState, PROCESSES } from './processes';

const ROUTE_Y = 200;
// The washed process has every step, so its steps are the route that the others take or skip.
const ROUTE_STEPS = PROCESSES[0].stages;
const getStepX = (index) => 26 + index * 62;

function Station({ stepId, cropColors, dryness }) {
  if (stepId === 'pick') return <Shrub x={0} y={-4} size={2.8} />;
  if (stepId === 'pulp') return <Pulper />;
  if (stepId === 'ferment') return <FermentationTank />;
  if (stepId === 'hull') return <JuteSack />;
  return <DryingBed cropColor={mapColor(dryness, [0, 1], cropColors)} fraction={dryness} />;
}

function Route({ stages, currentStepId }) {
  const { colors } = useTheme();
  const indexes = stages.map((stage) => ROUTE_STEPS.findIndex(({ id }) => id === stage.id));
  const segments = indexes.slice(1).map((index, segmentIndex) => {
    const previousIndex = indexes[segmentIndex];
    const arcHeight = index - previousIndex > 1 ? 36 : 0;
    return `Q${getStepX((index + previousIndex) / 2)} ${ROUTE_Y - arcHeight} ${getStepX(index)} ${ROUTE_Y}`;
  });

  return (
    <G>
      <Path
        d={`M${getStepX(0)} ${ROUTE_Y}${segments.join('')}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      {ROUTE_STEPS.map(({ id, title }, index) => {
        const isCurrent = id === currentStepId;
        const isSkipped = !indexes.includes(index);
        return (
          <G key={id}>
            <Circle
              cx={getStepX(index)}
              cy={ROUTE_Y}
              r={isCurrent ? 8 : 5}
              fill={isCurrent ? colors.primary : colors.surface}
              stroke={isSkipped ? colors.track : colors.accent}
              strokeWidth={2}
            />
            <Label
              x={getStepX(index)}
              y={ROUTE_Y + 20}
              isStrong={isCurrent}
              color={isCurrent ? 'text' : 'textMuted'}
              textDecoration={isSkipped ? 'line-through' : 'none'}
            >
              {title}
            </Label>
          </G>
        );
      })}
    </G>
  );
}

export default function HarvestAndProcessingDiagram() {
  const { colors } = useTheme();
  const [processId, setProcessId] = useState('washed');
  const [progress, setProgress] = useState(0);
  const { stages, cropColors } = PROCESSES.find(({ value }) => value === processId);
  const stage = getStage(stages, progress);
  const seedState = getSeedState(stages, progress);

  return (
    <Diagram hint="Choose a process and drag" caption={stage}>
      <SegmentedControl
        label="Process"
        options={PROCESSES}
        value={processId}
        onChange={setProcessId}
      />
      <Canvas
        height={230}
        description="A cut coffee cherry that loses its layers, beside the equipment for each step"
      >
        <G transform="translate(78 84) scale(0.9)">
          <Circle r={86} fill={colors.surfaceMuted} />
          <ProcessedSeed {...seedState} />
        </G>
        <G transform="translate(230 158)">
          <Ellipse cy={1} rx={66} ry={6} fill={MATERIALS.shadow} />
          <Station stepId={stage.id} cropColors={cropColors} dryness={seedState.dryness} />
        </G>
        <Route stages={stages} currentStepId={stage.id} />
      </Canvas>
      <SequenceScrubber
        label="Processing step"
        stages={stages}
        progress={progress}
        onChange={setProgress}
      />
    </Diagram>
  );
}
