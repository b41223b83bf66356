import { useState } from 'react';
import { G, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/theme';
import { Canvas, CANVAS_WIDTH } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Drink } from './Drink';
import { DRINKS } from './drinks';
import { SERVED_DRINK_HEIGHT, ServedDrink } from './ServedDrink';

const GRID = {
  top: SERVED_DRINK_HEIGHT + 6,
  columnCount: 4,
  cellWidth: CANVAS_WIDTH / 4,
  cellHeight: 70,
};

const TARGETS = DRINKS.map(({ name }, index) => ({
  id: name,
  label: name,
  x: ((index % GRID.columnCount) + 0.5) * GRID.cellWidth,
  y: GRID.top + (Math.floor(index / GRID.columnCount) + 0.5) * GRID.cellHeight,
  width: GRID.cellWidth,
  height: GRID.cellHeight,
}));

/** Enlarges small cups more than large ones, so that each is legible and their order is kept. */
function getThumbnailScale({ height }) {
  return mapRange(height, [60, 104, 136], [29, 37, 45]) / height;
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
      <Drink
        drink={drink}
        x={drink.cup.isTumbler ? x : x - 4}
        y={y + 14}
        scale={getThumbnailScale(drink.cup)}
      />
      <Label x={x} y={y + 25} color={isSelected ? 'text' : 'textMuted'} letterSpacing={-0.6}>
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
        height={384}
        description={`${drink.name}, from the bottom up: ${drink.layers.map(({ label }) => label).join(', ')}`}
        overlay={<TapTargets targets={TARGETS} selectedId={drinkName} onSelect={setDrinkName} />}
      >
        <ServedDrink drink={drink} />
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
