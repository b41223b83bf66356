import { memo, useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas, CANVAS_WIDTH } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { Cup, getCupLevelY } from '../../parts/Cup';
import { IceCubes } from '../../parts/IceCubes';
import { Label } from '../../svg/Label';
import { DRINKS } from './drinks';

const COUNTER = { x: 84, y: 144 };
const LABEL_X = 206;
const LABEL_PITCH = 23;
const GRID = { top: 158, columnCount: 4, cellWidth: CANVAS_WIDTH / 4, cellHeight: 64 };
const THUMBNAIL_SCALE = 0.27;

const TARGETS = DRINKS.map(({ name }, index) => ({
  id: name,
  label: name,
  x: ((index % GRID.columnCount) + 0.5) * GRID.cellWidth,
  y: GRID.top + (Math.floor(index / GRID.columnCount) + 0.5) * GRID.cellHeight,
  width: GRID.cellWidth,
  height: GRID.cellHeight,
}));

const Drink = memo(function Drink({ drink, transform }) {
  return (
    <G transform={transform}>
      <Cup x={0} y={0} {...drink.cup} layers={drink.layers}>
        {drink.hasIce ? <IceCubes surfaceY={-122} /> : null}
      </Cup>
    </G>
  );
});

function LayerCallouts({ drink: { cup, layers } }) {
  const { colors } = useTheme();
  const middleY = COUNTER.y - cup.height * 0.55;
  return layers.map((layer, index) => {
    const baseFraction = layers.slice(0, index).reduce((sum, { fraction }) => sum + fraction, 0);
    const markerX = COUNTER.x + cup.width * 0.16;
    const markerY = getCupLevelY({ ...COUNTER, ...cup }, baseFraction + layer.fraction / 2);
    const labelY = middleY - (index - (layers.length - 1) / 2) * LABEL_PITCH;
    return (
      <G key={layer.label}>
        <Path
          d={`M${markerX} ${markerY}H${LABEL_X - 26}L${LABEL_X - 5} ${labelY}`}
          fill="none"
          stroke={colors.textMuted}
          strokeWidth={0.8}
        />
        <Circle cx={markerX} cy={markerY} r={2.6} fill={MATERIALS.ink} stroke={MATERIALS.milk} />
        <Label x={LABEL_X} y={labelY} anchor="start" color="text" isStrong>
          {layer.label}
        </Label>
      </G>
    );
  });
}

function MenuCell({ drink, target: { x, y, width, height }, isSelected }) {
  const { colors } = useTheme();
  return (
    <G>
      {isSelected ? (
        <Rect
          x={x - width / 2 + 0.5}
          y={y - height / 2}
          width={width - 1}
          height={height}
          rx={12}
          fill={colors.surfaceMuted}
          stroke={colors.accent}
        />
      ) : null}
      <Drink drink={drink} transform={`translate(${x} ${y + 9}) scale(${THUMBNAIL_SCALE})`} />
      <Label x={x} y={y + 20} color={isSelected ? 'text' : 'textMuted'} letterSpacing={-0.6}>
        {drink.name}
      </Label>
    </G>
  );
}

export default function EspressoMenuDiagram() {
  const [drinkName, setDrinkName] = useState('Cappuccino');
  const drink = DRINKS.find(({ name }) => name === drinkName);

  return (
    <Diagram
      hint="Tap a drink"
      caption={{ title: `${drink.name}, ${drink.size}`, text: drink.text }}
      note="Layers show what goes in. In the cup they mix, and sizes vary by café."
    >
      <Canvas
        height={352}
        description={`${drink.name}, from the bottom up: ${drink.layers.map(({ label }) => label).join(', ')}`}
        overlay={<TapTargets targets={TARGETS} selectedId={drinkName} onSelect={setDrinkName} />}
      >
        <Drink drink={drink} transform={`translate(${COUNTER.x} ${COUNTER.y})`} />
        <LayerCallouts drink={drink} />
        {DRINKS.map((menuDrink, index) => (
          <MenuCell
            key={menuDrink.name}
            drink={menuDrink}
            target={TARGETS[index]}
            isSelected={menuDrink === drink}
          />
        ))}
      </Canvas>
    </Diagram>
  );
}
