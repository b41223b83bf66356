import { useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { Bean } from '../../parts/Bean';
import { CoffeeBag } from '../../parts/CoffeeBag';
import { Label } from '../../svg/Label';
import { BAG_LABEL_FIELDS } from './bagLabelFields';
import { Shrub } from './CoffeePlants';
import { Pulper } from './MillEquipment';

const CHAIN_X = 256;
const LINK_PITCH = 91;
const getLinkY = (index) => 32 + index * LINK_PITCH;

const TARGETS = BAG_LABEL_FIELDS.map((field) => ({ ...field, label: field.lines.join(', ') }));

function CargoShip() {
  return (
    <G>
      <Path d="M-19-7h12v9h-12zM6-7h12v9H6z" fill={MATERIALS.heat} />
      <Path d="M-6.5-7h12v9h-12zM0-16.5h12v9H0z" fill={MATERIALS.honey} />
      <Path d="M-13-16.5h12v9h-12z" fill={MATERIALS.leaf} />
      <Path d="M-25 2h51l-8 14h-39z" fill={MATERIALS.steelDark} />
      <Path
        d="M-22 16q4-4 9 0t9 0 9 0 9 0 8 0"
        fill="none"
        stroke={MATERIALS.waterDark}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  );
}

const CHAIN_LINKS = [
  { id: 'farm', label: 'Farm', icon: <Shrub x={0} y={21} size={0.88} /> },
  {
    id: 'mill',
    label: 'Mill',
    icon: (
      <G transform="translate(-1 22) scale(0.36)">
        <Pulper />
      </G>
    ),
  },
  { id: 'trade', label: 'Traders', icon: <CargoShip /> },
  {
    id: 'roaster',
    label: 'Roaster',
    icon: (
      <G>
        <Bean x={-9} y={2} size={32} rotation={-22} />
        <Bean x={11} y={-1} size={30} rotation={30} />
      </G>
    ),
  },
];

function SupplyChain({ selectedField }) {
  const { colors } = useTheme();
  const { x, y, width, height } = selectedField;
  const linkY = getLinkY(CHAIN_LINKS.findIndex(({ id }) => id === selectedField.linkId));
  return (
    <G>
      <Path
        d={`M${x + width / 2} ${y + height / 2}H214V${linkY}H${CHAIN_X}`}
        fill="none"
        stroke={MATERIALS.cremaDark}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        fill="none"
        stroke={MATERIALS.cremaDark}
        strokeWidth={2}
      />
      {CHAIN_LINKS.map(({ id, label, icon }, index) => {
        const isSelected = id === selectedField.linkId;
        return (
          <G key={id} transform={`translate(${CHAIN_X} ${getLinkY(index)})`}>
            <Circle
              r={30}
              fill={colors.surfaceMuted}
              stroke={isSelected ? MATERIALS.cremaDark : colors.border}
              strokeWidth={isSelected ? 2.5 : 1}
            />
            {icon}
            <Label x={0} y={41} isStrong={isSelected} color={isSelected ? 'text' : 'textMuted'}>
              {label}
            </Label>
          </G>
        );
      })}
    </G>
  );
}

function LabelField({ field: { x, y, width, height, lines }, isSelected }) {
  const isFullWidth = width > 100;
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        fill={isSelected ? MATERIALS.honey : MATERIALS.porcelain}
        stroke={MATERIALS.porcelainEdge}
      />
      <Label x={x} y={y - 8} size={isFullWidth ? 15 : 14} color={MATERIALS.ink} isStrong>
        {lines[0]}
      </Label>
      <Label x={x} y={y + 10} color={MATERIALS.coffee}>
        {lines[1]}
      </Label>
    </G>
  );
}

export default function TradeAndTraceabilityDiagram() {
  const [fieldId, setFieldId] = useState('producer');
  const selectedField = BAG_LABEL_FIELDS.find(({ id }) => id === fieldId);

  return (
    <Diagram hint="Tap the label" caption={selectedField} note="An example label.">
      <Canvas
        height={360}
        description="A coffee bag with a detailed label, beside the supply chain from farm to roaster"
        overlay={<TapTargets targets={TARGETS} selectedId={fieldId} onSelect={setFieldId} />}
      >
        <CoffeeBag transform="translate(2 2) scale(1 1.07)" />
        {BAG_LABEL_FIELDS.map((field) => (
          <LabelField key={field.id} field={field} isSelected={field === selectedField} />
        ))}
        <SupplyChain selectedField={selectedField} />
      </Canvas>
    </Diagram>
  );
}
