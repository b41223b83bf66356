import { useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Button } from '../../../components/Button';
import { MATERIALS } from '../../../constants/materials';
import { Canvas, CANVAS_WIDTH } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { CupTop } from '../../parts/CupTop';
import { Meter } from '../../svg/Meter';
import { Shaded } from '../../svg/Shaded';
import { Tag } from '../../svg/Tag';
import { CuppingSpoon } from './CuppingSpoon';
import { TRIANGLE_ROUNDS } from './triangleRounds';

const BREW_COLORS = ['#46220f', '#46220f', '#4b2511', '#562c14', MATERIALS.coffee];
const WOOD_GRAIN_PATH =
  'M0 56H300M0 113H300M0 170H300M14 24q40-8 76 2M206 84q44 8 82-2M18 88q26 6 52 0M218 20q30 6 62 0M120 204q30-7 62 0';
const METER_LABELS = ['Acidity', 'Sweetness', 'Clean finish'];
const CUP_SIZE = 96;
const CUPS = [
  { letter: 'A', x: 150, y: 60, spoonDegrees: -8 },
  { letter: 'B', x: 84, y: 162, spoonDegrees: -112 },
  { letter: 'C', x: 216, y: 162, spoonDegrees: -68 },
];
const TARGETS = CUPS.map(({ letter, x, y }, index) => ({
  id: index,
  label: `Taste cup ${letter}`,
  x,
  y,
  width: CUP_SIZE,
  height: CUP_SIZE,
}));

function getCaption({ cups, tastedIndex, pickedIndex }) {
  const tastingCaption = { title: `Cup ${CUPS[tastedIndex].letter}`, text: cups[tastedIndex].note };
  if (tastedIndex !== pickedIndex) return tastingCaption;
  const oddIndex = cups.findIndex((cup) => cup.defect);
  const { defect, cause } = cups[oddIndex];
  const verdict = pickedIndex === oddIndex ? 'Correct' : 'Not this time';
  return {
    title: `${verdict}: cup ${CUPS[oddIndex].letter} is ${defect.toLowerCase()}`,
    text: cause,
  };
}

function TastingCup({ position: { letter, x, y, spoonDegrees }, defect, isTasted, isRevealed }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      {isRevealed && defect ? <Circle r={51} fill={MATERIALS.cherry} /> : null}
      <CupTop transform="scale(0.4) rotate(25)" hasSaucer={false} colors={BREW_COLORS} />
      {isTasted ? (
        <G>
          <Circle
            cx={2}
            cy={-4}
            r={26}
            fill="none"
            stroke={MATERIALS.coffeeLight}
            strokeWidth={1.5}
          />
          <CuppingSpoon
            transform={`translate(2 -4) rotate(${spoonDegrees}) scale(0.85)`}
            contentColor={MATERIALS.coffeeLight}
          />
        </G>
      ) : null}
      <Tag x={0} y={42} label={isRevealed ? (defect ?? 'Same') : letter} isSelected={isTasted} />
    </G>
  );
}

export default function DefectsAndTriangulationDiagram() {
  const [roundIndex, setRoundIndex] = useState(0);
  const [tastedIndex, setTastedIndex] = useState(0);
  const [pickedIndex, setPickedIndex] = useState(null);
  const cups = TRIANGLE_ROUNDS[roundIndex];
  const isRevealed = pickedIndex !== null;

  function startNextRound() {
    setRoundIndex((roundIndex + 1) % TRIANGLE_ROUNDS.length);
    setTastedIndex(0);
    setPickedIndex(null);
  }

  return (
    <Diagram
      hint="Tap each cup to taste it"
      caption={getCaption({ cups, tastedIndex, pickedIndex })}
    >
      <Canvas
        height={266}
        description="Three cups of black coffee that look alike, set out in a triangle"
        overlay={
          <TapTargets targets={TARGETS} selectedId={tastedIndex} onSelect={setTastedIndex} />
        }
      >
        <Shaded
          as={Rect}
          width={CANVAS_WIDTH}
          height={226}
          rx={14}
          colors={[MATERIALS.woodLight, MATERIALS.wood]}
          direction="diagonal"
        />
        <Path d={WOOD_GRAIN_PATH} fill="none" stroke={MATERIALS.woodDark} strokeOpacity={0.25} />
        {CUPS.map((position, index) => (
          <TastingCup
            key={position.letter}
            position={position}
            defect={cups[index].defect}
            isTasted={index === tastedIndex}
            isRevealed={isRevealed}
          />
        ))}
        {METER_LABELS.map((label, index) => (
          <Meter
            key={label}
            x={2 + index * 103}
            y={242}
            width={90}
            label={label}
            fraction={cups[tastedIndex].levels[index]}
          />
        ))}
      </Canvas>
      <Button
        variant="secondary"
        label={isRevealed ? 'Next three cups' : `Cup ${CUPS[tastedIndex].letter} is the odd one`}
        onPress={isRevealed ? startNextRound : () => setPickedIndex(tastedIndex)}
      />
    </Diagram>
  );
}
