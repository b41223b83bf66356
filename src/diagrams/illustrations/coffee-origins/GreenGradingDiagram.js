import { memo, useState } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { CheckBadge } from '../../svg/CheckBadge';
import { createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { Tag } from '../../svg/Tag';
import { GREEN_DEFECTS } from './greenDefects';
import { GreenSpecimen } from './GreenSpecimen';

const COLUMN_COUNT = 5;
const CELL_COUNT = 20;
const CELL_SIZE = 54;
const SOUND_COLORS = ['#a3b27e', '#9aad84', '#adb888', '#98a878'];

const INITIAL_CAPTION = {
  title: 'Six defects are hiding here',
  text: 'Sound beans are whole and evenly green. Tap anything with the wrong color, shape or surface.',
};
const SOUND_CAPTION = {
  title: 'A sound bean',
  text: 'Whole, smooth and evenly green, with a clean crease. It stays in the lot.',
};

const CELLS = createScatter(CELL_COUNT, 11).map((offset, index) => {
  const defect = GREEN_DEFECTS.find(({ cellIndex }) => cellIndex === index);
  return {
    id: index,
    label: defect?.label ?? `Green bean ${index + 1}`,
    x: 37 + (index % COLUMN_COUNT) * CELL_SIZE + offset.x * 10,
    y: 36 + Math.floor(index / COLUMN_COUNT) * CELL_SIZE + offset.y * 10,
    width: CELL_SIZE,
    height: CELL_SIZE,
    rotation: offset.size * 360,
    defect,
  };
});

const TrayItem = memo(function TrayItem({ cell, isSelected, isFound }) {
  const size = isSelected ? 0.48 : 0.39;
  return (
    <G transform={`translate(${cell.x} ${cell.y})`}>
      {isSelected || isFound ? (
        <Circle
          r={isSelected ? 29 : 24}
          fill={MATERIALS.highlight}
          fillOpacity={0.5}
          stroke={isFound ? MATERIALS.honey : MATERIALS.milk}
          strokeWidth={2}
        />
      ) : null}
      <G transform={`rotate(${cell.rotation}) scale(${size})`}>
        <GreenSpecimen
          defectId={cell.defect?.id}
          soundColor={SOUND_COLORS[cell.id % SOUND_COLORS.length]}
        />
      </G>
      {isFound ? <CheckBadge x={18} y={-18} /> : null}
    </G>
  );
});

function Tally({ x, label, defects, foundDefects }) {
  const foundCount = defects.filter((defect) => foundDefects.includes(defect)).length;
  return (
    <Tag
      x={x}
      y={264}
      width={144}
      label={`${label} ${foundCount} of ${defects.length}`}
      isSelected={foundCount === defects.length}
    />
  );
}

export default function GreenGradingDiagram() {
  const [tappedIds, setTappedIds] = useState([]);
  const selectedId = tappedIds.at(-1);
  const selectedCell = CELLS[selectedId];
  const foundDefects = tappedIds.map((id) => CELLS[id].defect).filter(Boolean);
  const handleSelect = (cellId) =>
    setTappedIds([...tappedIds.filter((id) => id !== cellId), cellId]);

  return (
    <Diagram
      hint={
        foundDefects.length === GREEN_DEFECTS.length ? 'You found all six' : 'Find the six defects'
      }
      caption={selectedCell ? (selectedCell.defect ?? SOUND_CAPTION) : INITIAL_CAPTION}
    >
      <Canvas
        height={280}
        description="A grading tray of green coffee beans, some of them defective"
        overlay={<TapTargets targets={CELLS} selectedId={selectedId} onSelect={handleSelect} />}
      >
        <Shaded
          as={Rect}
          width={300}
          height={244}
          rx={18}
          colors={[MATERIALS.woodLight, MATERIALS.wood]}
          direction="diagonal"
        />
        <Shaded
          as={Rect}
          x={7}
          y={7}
          width={286}
          height={230}
          rx={12}
          colors={['#4d6472', '#34454f']}
          direction="sphere"
          stroke={MATERIALS.woodDark}
          strokeWidth={1.5}
        />
        {CELLS.map((cell) => (
          <TrayItem
            key={cell.id}
            cell={cell}
            isSelected={cell === selectedCell}
            isFound={foundDefects.includes(cell.defect)}
          />
        ))}
        <Tally
          x={73}
          label="Primary"
          defects={GREEN_DEFECTS.filter(({ isPrimary }) => isPrimary)}
          foundDefects={foundDefects}
        />
        <Tally
          x={227}
          label="Secondary"
          defects={GREEN_DEFECTS.filter(({ isPrimary }) => !isPrimary)}
          foundDefects={foundDefects}
        />
      </Canvas>
    </Diagram>
  );
}
