import { useState } from 'react';
import { Circle } from 'react-native-svg';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MATERIALS } from '../../../constants/materials';
import { suggestChange, TASTE_LABELS } from '../../../domain/shots/suggestChange';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { Diagram } from '../../Diagram';
import { Arrow } from '../../svg/Arrow';
import { mapRange } from '../../svg/interpolation';
import { getMapPoint, MAP_REGION, TasteMap } from './TasteMap';
import { getTaste, SECONDS_RANGE, YIELD_RANGE_G } from './tasteModel';

const PUCK_OPTIONS = [
  { value: false, label: 'Even puck' },
  { value: true, label: 'Channeling' },
];

/** The unit vector on the map of each suggestion that moves the shot. */
const MOVE_DIRECTIONS = {
  grindFiner: [1, 0],
  grindCoarser: [-1, 0],
  increaseYield: [0, -1],
  decreaseYield: [0, 1],
};

function getShotAt({ x, y }) {
  const { left, top, right, bottom } = MAP_REGION;
  return {
    seconds: Math.round(mapRange(x, [left, right], SECONDS_RANGE)),
    yieldG: Math.round(mapRange(y, [top, bottom], [...YIELD_RANGE_G].reverse())),
  };
}

function SuggestedMove({ point, direction }) {
  const getPointAt = (distance) => [
    point.x + direction[0] * distance,
    point.y + direction[1] * distance,
  ];
  return <Arrow from={getPointAt(20)} to={getPointAt(42)} color={MATERIALS.ink} strokeWidth={3} />;
}

export default function DialingInDiagram() {
  const [shot, setShot] = useState({ seconds: 19, yieldG: 36 });
  const [isChanneling, setIsChanneling] = useState(false);
  const taste = getTaste({ ...shot, isChanneling });
  const suggestion = suggestChange({ ...shot, taste });
  const direction = MOVE_DIRECTIONS[suggestion.id];
  const point = getMapPoint(shot);
  const shotText = `${shot.yieldG} g in ${shot.seconds} s`;

  return (
    <Diagram
      hint="Drag the shot"
      caption={{
        title: `${TASTE_LABELS[taste]}, ${shotText}`,
        text: `${suggestion.title}. ${suggestion.reason}`,
      }}
      note="An illustrative coffee, at an 18 g dose."
    >
      <Canvas
        height={232}
        description="A map of shot time and yield, with a balanced band between sour and bitter"
        overlay={
          <DragPoint
            label="Shot time and yield"
            valueText={shotText}
            {...point}
            region={MAP_REGION}
            onMove={(position) => setShot(getShotAt(position))}
          />
        }
      >
        <TasteMap handle={point} isChanneling={isChanneling} />
        <Circle
          cx={point.x}
          cy={point.y}
          r={14}
          fill={MATERIALS.cremaDark}
          stroke={MATERIALS.porcelain}
          strokeWidth={3}
        />
        {direction ? <SuggestedMove point={point} direction={direction} /> : null}
      </Canvas>
      <SegmentedControl
        label="Puck"
        options={PUCK_OPTIONS}
        value={isChanneling}
        onChange={setIsChanneling}
      />
    </Diagram>
  );
}
