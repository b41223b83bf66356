import { memo, useState } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { ChipGroup } from '../../../components/ChipGroup';
import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { Diagram } from '../../Diagram';
import { EspressoMachine } from '../../parts/EspressoMachine';
import { GroundsLayer } from '../../parts/GroundsLayer';
import { Clip } from '../../svg/Clip';
import { Label } from '../../svg/Label';
import { createCirclesPath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { FilterCartridge } from './CleaningCloseUps';
import { CLEANING_INTERVALS } from './cleaningIntervals';

const CLOSE_UP = { y: 216, radius: 34 };
const CLOSE_UP_PATH = createCirclesPath([{ x: 0, y: 0, radius: CLOSE_UP.radius }]);
const HOPPER_PATH = 'M-26-144H26L23-116 9-100H-9L-23-116z';

function Grinder({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={34} ry={3.5} fill={MATERIALS.shadow} />
      <Clip d={HOPPER_PATH}>
        <GroundsLayer x={-26} y={-130} width={52} height={30} />
      </Clip>
      <Path d={HOPPER_PATH} fill={MATERIALS.glass} stroke={MATERIALS.glassEdge} strokeWidth={1.5} />
      <Rect x={-28} y={-149} width={56} height={6} rx={3} fill={MATERIALS.iron} />
      <Shaded
        d="M-17-96H17q6 0 6 6L27-4q0 4-4 4H-23q-4 0-4-4L-23-90q0-6 6-6z"
        colors={['#3a3633', '#77726c', '#3a3633']}
        direction="right"
      />
      <Rect x={-19} y={-101} width={38} height={8} rx={2} fill={MATERIALS.steel} />
      <Rect x={-11} y={-78} width={22} height={12} rx={2} fill={MATERIALS.water} />
      <Path
        d="M-8-60H8L5-44H-5zM-15-36h5v5H10v-5h5v9H-15zM-22-9H22v4H-22z"
        fill={MATERIALS.steel}
      />
    </G>
  );
}

const Equipment = memo(function Equipment() {
  return (
    <G>
      <Grinder x={40} y={166} />
      <Path
        d="M238 152Q250 152 249 130T254 108"
        fill="none"
        stroke={MATERIALS.waterDark}
        strokeWidth={3.5}
      />
      <G transform="translate(274 134) scale(1.15)">
        <FilterCartridge />
      </G>
      <EspressoMachine x={88} y={6} scale={0.8} />
    </G>
  );
});

function Job({ job }) {
  const { colors } = useTheme();
  const { label, CloseUp, marker, x } = job;
  const leaderPath = `M${marker}L${x} ${CLOSE_UP.y}`;
  return (
    <G>
      <Path d={leaderPath} stroke={colors.surface} strokeWidth={3.5} opacity={0.7} />
      <Path d={leaderPath} stroke={colors.primary} strokeWidth={1.5} />
      <Circle
        cx={marker[0]}
        cy={marker[1]}
        r={5.5}
        fill={MATERIALS.honey}
        stroke={MATERIALS.ink}
        strokeWidth={1.8}
      />
      <G transform={`translate(${x} ${CLOSE_UP.y})`}>
        <Circle r={CLOSE_UP.radius} fill={MATERIALS.foam} />
        <Clip d={CLOSE_UP_PATH}>
          <CloseUp />
        </Clip>
        <Circle r={CLOSE_UP.radius} fill="none" stroke={colors.primary} strokeWidth={1.5} />
        <Label x={0} y={CLOSE_UP.radius + 13} isStrong color="text">
          {label}
        </Label>
      </G>
    </G>
  );
}

export default function CleaningAndMaintenanceDiagram() {
  const [intervalId, setIntervalId] = useState('close');
  const { title, text, jobs } = CLEANING_INTERVALS.find(({ value }) => value === intervalId);

  return (
    <Diagram hint="Choose an interval" caption={{ title, text }}>
      <Canvas
        height={274}
        description={`A grinder, machine and water filter. Jobs: ${jobs.map((job) => job.label).join('; ')}`}
      >
        <Equipment />
        {jobs.map((job) => (
          <Job key={job.label} job={job} />
        ))}
      </Canvas>
      <ChipGroup
        label="Interval"
        options={CLEANING_INTERVALS}
        value={intervalId}
        onChange={setIntervalId}
      />
    </Diagram>
  );
}
