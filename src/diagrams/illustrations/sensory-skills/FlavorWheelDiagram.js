import { useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { CupTop } from '../../parts/CupTop';
import { Label } from '../../svg/Label';
import { FLAVOR_TREE } from './flavorFamilies';
import { HUB_RADIUS, layOutWheel } from './flavorWheelLayout';

const CENTER = 150;
const BACK_TARGET = { id: 'back', label: 'Back', x: CENTER, y: CENTER, width: 64, height: 64 };
/** The third ring is a thin preview, with no labels or tap targets. */
const LABELED_RING_COUNT = 2;

function InnerLabel({ sector: { node, center }, iconSize }) {
  return (
    <G>
      <node.Icon x={center.x} y={center.y - 10} size={iconSize} />
      <Label x={center.x} y={center.y + iconSize / 2} color={MATERIALS.ink} isStrong>
        {node.name}
      </Label>
    </G>
  );
}

/** Follows the ring, and flips in its lower half to stay upright. */
function OuterLabel({ sector: { node, center, middleDegrees }, isSelected }) {
  const isFlipped = middleDegrees > 90 && middleDegrees < 270;
  return (
    <G
      transform={`translate(${center.x} ${center.y}) rotate(${middleDegrees - (isFlipped ? 180 : 0)})`}
    >
      <Label x={0} y={0} size={isSelected ? 15 : 13} color={MATERIALS.ink} isStrong={isSelected}>
        {node.name}
      </Label>
    </G>
  );
}

function Hub({ family }) {
  const { colors } = useTheme();
  if (!family) return <CupTop transform="scale(0.22)" hasSaucer={false} />;
  return (
    <G>
      <Circle r={HUB_RADIUS - 3} fill={colors.surfaceMuted} />
      <Path
        d="M8-11H-8l6-6m-6 6 6 6"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Label x={0} y={9} color="text" isStrong>
        Back
      </Label>
    </G>
  );
}

function Wheel({ sectors, nodePath }) {
  const { colors } = useTheme();
  const family = nodePath[1];
  const selectedSector = sectors.find(({ node }) => node === nodePath.at(-1));
  const getRing = (ringIndex) => sectors.filter((sector) => sector.ringIndex === ringIndex);
  return (
    <G transform={`translate(${CENTER} ${CENTER})`}>
      {sectors.map(({ node, d }) => (
        <Path key={node.name} d={d} fill={node.color} stroke={colors.surface} strokeWidth={2} />
      ))}
      {selectedSector ? (
        <Path
          d={selectedSector.d}
          fill={MATERIALS.highlight}
          stroke={colors.text}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ) : null}
      {getRing(0).map((sector) => (
        <InnerLabel key={sector.node.name} sector={sector} iconSize={family ? 54 : 33} />
      ))}
      {getRing(1).map((sector) => (
        <OuterLabel key={sector.node.name} sector={sector} isSelected={sector === selectedSector} />
      ))}
      <Hub family={family} />
    </G>
  );
}

function createTarget({ node, center, ringIndex }, isZoomed) {
  const width = ringIndex === 0 || isZoomed ? 64 : 52;
  const height = ringIndex === 0 && isZoomed ? 130 : width;
  return {
    id: node.name,
    label: node.name,
    x: CENTER + center.x,
    y: CENTER + center.y,
    width,
    height,
  };
}

export default function FlavorWheelDiagram() {
  const [nodePath, setNodePath] = useState([FLAVOR_TREE]);
  const selectedNode = nodePath.at(-1);
  const family = nodePath[1];
  const sectors = layOutWheel(FLAVOR_TREE, family);
  const sectorTargets = sectors
    .filter(({ ringIndex }) => ringIndex < LABELED_RING_COUNT)
    .map((sector) => createTarget(sector, Boolean(family)));
  const targets = family ? [BACK_TARGET, ...sectorTargets] : sectorTargets;
  const namedNodes = family ? nodePath.slice(1) : nodePath;
  const title = namedNodes.map(({ name }) => name).join(' › ');

  function handleSelect(id) {
    if (id === BACK_TARGET.id) setNodePath([FLAVOR_TREE]);
    else setNodePath(sectors.find(({ node }) => node.name === id).nodePath);
  }

  return (
    <Diagram hint="Tap into the wheel" caption={{ title, text: selectedNode.text }}>
      <Canvas
        height={2 * CENTER}
        description="A flavor wheel, with broad flavors at its center and exact ones at its rim"
        overlay={
          <TapTargets targets={targets} selectedId={selectedNode.name} onSelect={handleSelect} />
        }
      >
        <Wheel sectors={sectors} nodePath={nodePath} />
      </Canvas>
    </Diagram>
  );
}
