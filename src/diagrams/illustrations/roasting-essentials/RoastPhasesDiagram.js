import { memo, useState } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { getProbeTemperatureC } from '../../../domain/roasting/roastCurve';
import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Magnifier } from '../../parts/Magnifier';
import { ChartMarker } from '../../svg/ChartMarker';
import { Label } from '../../svg/Label';
import { Reading } from '../../svg/Reading';
import { RoastAxes } from './RoastAxes';
import { createProbePath, createRoastChart, formatMinutes } from './roastChart';
import { RoastingBean } from './RoastingBean';
import {
  AIR_TEMPERATURE_C,
  DROP_MIN,
  FIRST_CRACK_MIN,
  ROAST_STAGES,
  TOTAL_MIN,
  YELLOW_MIN,
} from './roastStages';

const CHART = createRoastChart({ top: 174, bottom: 280, right: 293, maxMin: DROP_MIN });
const FULL_CURVE_PATH = createProbePath(CHART, DROP_MIN, AIR_TEMPERATURE_C);
const PHASES = [
  { label: 'Drying', startMin: 0, endMin: YELLOW_MIN, color: MATERIALS.greenBean },
  { label: 'Browning', startMin: YELLOW_MIN, endMin: FIRST_CRACK_MIN, color: MATERIALS.honey },
  { label: 'Development', startMin: FIRST_CRACK_MIN, endMin: DROP_MIN, color: MATERIALS.cremaDark },
];

const PhaseBands = memo(function PhaseBands() {
  const { getX, top, bottom } = CHART;
  return PHASES.map(({ label, startMin, endMin, color }) => (
    <G key={label}>
      <Rect
        x={getX(startMin)}
        y={top}
        width={getX(endMin) - getX(startMin)}
        height={bottom - top}
        fill={color}
        fillOpacity={0.24}
      />
      <Label x={getX((startMin + endMin) / 2)} y={bottom - 9} color="text">
        {label}
      </Label>
    </G>
  ));
});

export default function RoastPhasesDiagram() {
  const { colors } = useTheme();
  const [progress, setProgress] = useState(0.15);
  const stage = getStage(ROAST_STAGES, progress);
  const elapsedMin = Math.min(progress * TOTAL_MIN, DROP_MIN);
  const temperatureC = getProbeTemperatureC(elapsedMin, AIR_TEMPERATURE_C);
  const isCooling = stage.id === 'cooling';

  return (
    <Diagram
      hint="Drag through the roast"
      caption={stage}
      note="An illustrative dark roast. Readings vary."
    >
      <Canvas
        height={302}
        description="A coffee bean that swells and darkens, above its temperature curve"
      >
        <Magnifier x={84} y={86} radius={80}>
          <RoastingBean elapsedMin={elapsedMin} stageId={stage.id} />
        </Magnifier>
        <Reading
          x={178}
          y={34}
          label={isCooling ? 'Dropped at' : 'Time'}
          value={formatMinutes(elapsedMin)}
          size={21}
        />
        <Reading x={178} y={84} label="Probe" value={`${Math.round(temperatureC)} °C`} size={21} />
        <Reading x={178} y={134} label="Smells of" value={stage.smell} size={14} />
        <PhaseBands />
        <RoastAxes chart={CHART} />
        <Path
          d={FULL_CURVE_PATH}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.2}
          strokeWidth={2}
        />
        <Path
          d={createProbePath(CHART, elapsedMin, AIR_TEMPERATURE_C)}
          fill="none"
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <ChartMarker x={CHART.getX(elapsedMin)} y={CHART.getY(temperatureC)} />
      </Canvas>
      <SequenceScrubber
        label="Roast time"
        stages={ROAST_STAGES}
        progress={progress}
        onChange={setProgress}
      />
    </Diagram>
  );
}
