import { useState } from 'react';
import { Circle, Line } from 'react-native-svg';

import { ChipGroup } from '../../../components/ChipGroup';
import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { clamp } from '../../../domain/numbers/clamp';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { Grinder } from '../../parts/Grinder';
import { Tag } from '../../svg/Tag';
import { CutawayMachine } from './CutawayMachine';

const TAG_Y = 15;

// `marker` is where the callout ends, and `area` is the tap target.
const PARTS = [
  {
    id: 'pump',
    title: 'Pump',
    marker: { x: 38, y: 80 },
    area: { x: 34, y: 94, width: 56, height: 70 },
    text: 'Draws in cold water and pushes it toward the coffee at about 9 bar. Watch the gauge climb.',
  },
  {
    id: 'boiler',
    title: 'Boiler',
    marker: { x: 88, y: 72 },
    area: { x: 102, y: 84, width: 80, height: 56 },
    text: 'An element heats brew water to about 93 °C (200 °F). Steam for milk collects above the waterline.',
  },
  {
    id: 'group',
    title: 'Group',
    marker: { x: 78, y: 143 },
    area: { x: 92, y: 134, width: 76, height: 44 },
    text: 'Hot water leaves the machine here, through a shower screen that spreads it over the coffee.',
  },
  {
    id: 'portafilter',
    title: 'Portafilter',
    marker: { x: 146, y: 160 },
    area: { x: 126, y: 180, width: 112, height: 48 },
    text: 'Holds the basket of coffee and seals against the group. Keep it locked in between shots, so it stays hot.',
  },
  {
    id: 'wand',
    title: 'Wand',
    marker: { x: 21, y: 176 },
    area: { x: 28, y: 176, width: 52, height: 76 },
    text: 'Releases steam from the boiler at 1 to 1.5 bar. The pump plays no part, so the brew gauge stays at zero.',
  },
  {
    id: 'grinder',
    title: 'Grinder',
    marker: { x: 280, y: 126 },
    area: { x: 256, y: 140, width: 84, height: 190 },
    text: 'Beans fall between two burrs and leave only when they fit through the gap. The gap is your grind setting.',
  },
];

const TARGETS = PARTS.map(({ id, title, area }) => ({
  id,
  label: `Show the ${title.toLowerCase()}`,
  ...area,
}));
const OPTIONS = PARTS.map(({ id, title }) => ({ value: id, label: title }));

function Callout({ part: { marker, title } }) {
  const { colors } = useTheme();
  const tagX = clamp(marker.x, 36, 260);
  return (
    <>
      <Line
        x1={marker.x}
        y1={TAG_Y}
        x2={marker.x}
        y2={marker.y}
        stroke={colors.primary}
        strokeWidth={1.8}
      />
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={4.5}
        fill={MATERIALS.ink}
        stroke={MATERIALS.milk}
        strokeWidth={1.5}
      />
      <Tag x={tagX} y={TAG_Y} label={title} isSelected />
    </>
  );
}

export default function MachineAndGrinderDiagram() {
  const [partId, setPartId] = useState('portafilter');
  const part = PARTS.find(({ id }) => id === partId);

  return (
    <Diagram
      hint="Tap a part to run it"
      caption={part}
      note="Simplified: many machines have two boilers."
    >
      <Canvas
        height={242}
        description="An espresso machine, cut open to show its pump and boiler, beside a burr grinder"
        overlay={<TapTargets targets={TARGETS} selectedId={partId} onSelect={setPartId} />}
      >
        <CutawayMachine x={8} y={35} partId={partId} />
        <Grinder x={254} y={235} isRunning={partId === 'grinder'} />
        <Callout part={part} />
      </Canvas>
      <ChipGroup label="Part" options={OPTIONS} value={partId} onChange={setPartId} />
    </Diagram>
  );
}
