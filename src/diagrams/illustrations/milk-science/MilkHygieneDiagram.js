import { useState } from 'react';

import { Chip } from '../../../components/Chip';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { CheckBadge } from '../../svg/CheckBadge';
import { Tag } from '../../svg/Tag';
import { MilkStation } from './MilkStation';

const HAZARDS = [
  {
    id: 'wand',
    label: 'Steam wand',
    x: 56,
    y: 108,
    width: 56,
    height: 72,
    badge: [76, 96],
    title: 'A crusted wand',
    text: 'Old milk goes into every drink. Wipe and purge the wand after each jug.',
  },
  {
    id: 'leftover',
    label: 'Jug of leftover milk',
    x: 114,
    y: 116,
    width: 60,
    height: 68,
    badge: [110, 82],
    title: 'Leftover steamed milk',
    text: 'Never steam it again or top it up. Discard it and rinse the jug.',
  },
  {
    id: 'sharedJug',
    label: 'Jug beside the oat milk',
    x: 195,
    y: 112,
    width: 98,
    height: 76,
    badge: [170, 88],
    title: 'Dairy on the oat jug',
    text: 'A trace can harm an allergic guest. Keep a washed, marked jug for each milk.',
  },
  {
    id: 'carton',
    label: 'Carton on the counter',
    x: 272,
    y: 112,
    width: 54,
    height: 76,
    badge: [272, 118],
    title: 'Milk left out',
    text: 'Put it back right after pouring. If nobody knows how long it stood, throw it away.',
  },
  {
    id: 'cloth',
    label: 'Cloth',
    x: 64,
    y: 186,
    width: 104,
    height: 68,
    badge: [68, 228],
    title: 'One cloth for everything',
    text: 'The counter cloth never touches the wand. Give the wand its own, in its own color.',
  },
  {
    id: 'refrigerator',
    label: 'Refrigerator',
    x: 219,
    y: 220,
    width: 150,
    height: 112,
    badge: [220, 179],
    title: 'A warm refrigerator',
    text: 'Milk needs 5 °C (41 °F) or below. Report the fault and replace any milk that warmed up.',
  },
];

const INTRODUCTION = {
  title: 'Six things are wrong here',
  text: 'Look over the station as an inspector would. Tap each hazard to put it right.',
};

export default function MilkHygieneDiagram() {
  // In order of selection, so the last id is the current one.
  const [fixedIds, setFixedIds] = useState([]);
  const selectedId = fixedIds[fixedIds.length - 1];
  const isComplete = fixedIds.length === HAZARDS.length;
  const status = isComplete ? 'Ready for service' : `${fixedIds.length} of ${HAZARDS.length} fixed`;

  function fixHazard(hazardId) {
    setFixedIds([...fixedIds.filter((id) => id !== hazardId), hazardId]);
  }

  return (
    <Diagram
      hint="Tap the hazards"
      caption={HAZARDS.find(({ id }) => id === selectedId) ?? INTRODUCTION}
    >
      <Canvas
        height={280}
        description={`A milk station with a steam wand, jugs, cartons, a cloth and a refrigerator. ${status}`}
        overlay={<TapTargets targets={HAZARDS} selectedId={selectedId} onSelect={fixHazard} />}
      >
        <MilkStation fixedIds={fixedIds} />
        {HAZARDS.filter(({ id }) => fixedIds.includes(id)).map(({ id, badge }) => (
          <CheckBadge key={id} x={badge[0]} y={badge[1]} scale={id === selectedId ? 1.3 : 1} />
        ))}
        <Tag x={224} y={24} width={132} label={status} isSelected />
      </Canvas>
      {isComplete ? (
        <Chip label="Start again" icon="refresh" onPress={() => setFixedIds([])} />
      ) : null}
    </Diagram>
  );
}
