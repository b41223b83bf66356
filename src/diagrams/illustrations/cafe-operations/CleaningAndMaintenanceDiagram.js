import { memo, useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { Diagram } from '../../Diagram';
import { EspressoMachine } from '../../parts/EspressoMachine';
import { Grinder } from '../../parts/Grinder';
import { Magnifier } from '../../parts/Magnifier';
import { Label } from '../../svg/Label';
import { FilterCartridge } from './CleaningCloseUps';
import { CLEANING_INTERVALS } from './cleaningIntervals';

const CLOSE_UP = { y: 216, radius: 34 };

const Equipment = memo(function Equipment() {
  return (
    <G>
      <Grinder x={40} y={166} scale={0.8} />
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
      <Magnifier x={x} {...CLOSE_UP} backgroundColor={MATERIALS.foam}>
        <CloseUp />
      </Magnifier>
      <Label x={x} y={CLOSE_UP.y + CLOSE_UP.radius + 13} isStrong color="text">
        {label}
      </Label>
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
      <SegmentedControl
        label="Interval"
        options={CLEANING_INTERVALS}
        value={intervalId}
        onChange={setIntervalId}
      />
    </Diagram>
  );
}
