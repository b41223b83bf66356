import { useState } from 'react';
import { G } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Bubbles } from '../../parts/Bubbles';
import { createEspressoLayers, Cup } from '../../parts/Cup';
import { getJugLevelY, Jug } from '../../parts/Jug';
import { Stopwatch } from '../../parts/Stopwatch';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import {
  createSchedule,
  POUR_SECONDS,
  SEQUENCES,
  SHOT_SECONDS,
  STEAM_START_RANGE,
} from './drinkSchedule';
import { DrinkTimeline, getTimeX, STEAM_START_REGION } from './DrinkTimeline';

const SHELF_Y = 84;
const ACCEPTABLE_WAIT_SECONDS = 5;
const FASTEST_SECONDS = SHOT_SECONDS + POUR_SECONDS;
const DIAL_SECONDS = 75;

function Status({ x, name, text, isLate }) {
  return (
    <G>
      <Label x={x} y={100} isStrong color="text">
        {name}
      </Label>
      <Label x={x} y={117} color={isLate ? 'danger' : 'success'}>
        {text}
      </Label>
    </G>
  );
}

function WaitStatus({ x, name, waitSeconds }) {
  const isLate = waitSeconds > ACCEPTABLE_WAIT_SECONDS;
  return (
    <Status x={x} name={name} isLate={isLate} text={isLate ? `waits ${waitSeconds} s` : 'fresh'} />
  );
}

function WaitingShot({ waitSeconds }) {
  const layers = createEspressoLayers(0.5, mapRange(waitSeconds, [0, 25], [0.26, 0.05]));
  return <Cup x={48} y={SHELF_Y} width={66} height={54} layers={layers} />;
}

function WaitingMilk({ waitSeconds }) {
  const separation = mapRange(waitSeconds, [ACCEPTABLE_WAIT_SECONDS, 30], [0, 1]);
  const foamDepth = 0.04 + separation * 0.32;
  const milkLevel = 0.76 - foamDepth;
  const foamTopY = getJugLevelY(milkLevel + foamDepth);
  return (
    <Jug
      transform={`translate(146 ${SHELF_Y}) scale(0.58)`}
      isCutaway
      milkLevel={milkLevel}
      foamDepth={foamDepth}
    >
      <Bubbles
        top={foamTopY + 3}
        height={getJugLevelY(milkLevel) - foamTopY - 4}
        radius={separation * 6}
      />
    </Jug>
  );
}

export default function OrderSequencingDiagram() {
  const [steamStartSeconds, setSteamStartSeconds] = useState(-20);
  const schedule = createSchedule(steamStartSeconds);
  const sequence = getStage(SEQUENCES, steamStartSeconds);
  const lostSeconds = schedule.totalSeconds - FASTEST_SECONDS;

  function handleMove({ fraction }) {
    setSteamStartSeconds(
      Math.round(mapRange(fraction, [0, 1], [STEAM_START_RANGE.min, STEAM_START_RANGE.max]))
    );
  }

  return (
    <Diagram
      hint="Drag the start of steaming"
      caption={sequence}
      note="Illustrative times, with the puck already prepared."
    >
      <Canvas
        height={216}
        description="An espresso, a jug of milk and a stopwatch above the timeline of one latte"
        overlay={
          <DragPoint
            label="Start of steaming"
            valueText={`${sequence.title}, ${schedule.totalSeconds} seconds in all`}
            x={getTimeX(steamStartSeconds)}
            y={STEAM_START_REGION.from.y}
            region={STEAM_START_REGION}
            onMove={handleMove}
          />
        }
      >
        <WaitingShot waitSeconds={schedule.shotWaitSeconds} />
        <WaitStatus x={48} name="Espresso" waitSeconds={schedule.shotWaitSeconds} />
        <WaitingMilk waitSeconds={schedule.milkWaitSeconds} />
        <WaitStatus x={146} name="Milk" waitSeconds={schedule.milkWaitSeconds} />
        <Stopwatch
          x={254}
          y={49}
          scale={0.88}
          seconds={schedule.totalSeconds}
          targetRange={{ min: 0, max: FASTEST_SECONDS }}
          dialSeconds={DIAL_SECONDS}
          elapsedColor={MATERIALS.heat}
        />
        <Status
          x={254}
          name="Latte"
          isLate={lostSeconds > 0}
          text={lostSeconds > 0 ? `${lostSeconds} s lost` : 'no time lost'}
        />
        <DrinkTimeline schedule={schedule} />
      </Canvas>
    </Diagram>
  );
}
