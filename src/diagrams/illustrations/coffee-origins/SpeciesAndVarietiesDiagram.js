import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { createCirclesPath } from '../../svg/paths';
import { Tag } from '../../svg/Tag';
import { Sprig } from './CoffeePlants';
import { getLineage, VARIETIES } from './varieties';

const TAG_OFFSET_Y = 28;
const ROBUSTA_ANCESTRY_PATH = 'M258 204C272 170 272 126 262 90';
const CANOPY_PATH = createCirclesPath([
  { x: 88, y: 62, radius: 56 },
  { x: 168, y: 60, radius: 60 },
  { x: 244, y: 72, radius: 55 },
  { x: 56, y: 140, radius: 56 },
  { x: 150, y: 150, radius: 90 },
  { x: 240, y: 150, radius: 58 },
  { x: 54, y: 218, radius: 50 },
  { x: 246, y: 218, radius: 50 },
]);

const TARGETS = VARIETIES.map(({ id, title, x, y }) => ({
  id,
  label: title,
  x,
  y: y + 8,
  width: 76,
  height: 72,
}));

function Branches({ varieties, color }) {
  return varieties.map(({ id, branchPath, branchWidth }) => (
    <Path
      key={id}
      d={branchPath}
      fill="none"
      stroke={color}
      strokeWidth={branchWidth}
      strokeLinecap="round"
    />
  ));
}

export default function SpeciesAndVarietiesDiagram() {
  const { colors } = useTheme();
  const [varietyId, setVarietyId] = useState('bourbon');
  const lineage = getLineage(varietyId);
  const isHybridSelected = varietyId === 'catimor';

  return (
    <Diagram hint="Tap the family tree" caption={lineage[0]}>
      <Canvas
        height={322}
        description="A family tree of three coffee species, with six varieties branching from arabica"
        overlay={<TapTargets targets={TARGETS} selectedId={varietyId} onSelect={setVarietyId} />}
      >
        <Path d={CANOPY_PATH} fill={colors.successMuted} />
        <Branches varieties={VARIETIES} color={MATERIALS.wood} />
        <Path d="M130 317q13-6 14-26h12q1 20 14 26z" fill={MATERIALS.wood} />
        <Branches varieties={lineage} color={colors.primary} />
        <Path d="M84 322q66-22 132 0z" fill={MATERIALS.leaf} />
        <Path
          d={ROBUSTA_ANCESTRY_PATH}
          fill="none"
          stroke={isHybridSelected ? colors.primary : MATERIALS.wood}
          strokeWidth={isHybridSelected ? 4 : 2.5}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
        {VARIETIES.map(({ id, title, x, y, sprig }) => (
          <G key={id}>
            <Sprig x={x} y={y} size={id === varietyId ? 1.2 : 1} {...sprig} />
            <Tag
              x={x}
              y={y + TAG_OFFSET_Y}
              height={23}
              label={title}
              isSelected={id === varietyId}
            />
          </G>
        ))}
      </Canvas>
    </Diagram>
  );
}
