import { useState } from 'react';
import { Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { formatClock } from '../../../domain/time/formatClock';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { FrenchPress, getBeakerY } from '../../parts/FrenchPress';
import { mapColor, mapRange } from '../../svg/interpolation';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { ExtractionCurve } from './ExtractionCurve';
import {
  BREAK_SECONDS,
  END_SECONDS,
  EQUILIBRIUM_EY_PCT,
  estimateEyPct,
  PRESS_SECONDS,
  SETTLE_SECONDS,
  STEEP_STAGES,
  STEP_SECONDS,
} from './steepModel';

const LIQUID_LEVEL = 0.92;
const GRAINS = createScatter(110, 14);

function SteepingPress({ seconds }) {
  const eyPct = estimateEyPct(seconds);
  const groundsLevel = mapRange(
    seconds,
    [0, BREAK_SECONDS - STEP_SECONDS, SETTLE_SECONDS, PRESS_SECONDS],
    [0.03, 0.08, 0.16, 0.22]
  );
  const suspendedShare = mapRange(
    seconds,
    [0, 60, BREAK_SECONDS - STEP_SECONDS, BREAK_SECONDS, PRESS_SECONDS],
    [0.6, 0.25, 0.2, 1, 0]
  );
  const ceilingLevel = mapRange(seconds, [SETTLE_SECONDS, PRESS_SECONDS], [LIQUID_LEVEL, 0.3]);
  const grains = GRAINS.slice(0, Math.round(suspendedShare * GRAINS.length)).map(
    ({ x, y, size }) => ({
      x: (x - 0.5) * 84,
      y: getBeakerY(ceilingLevel * (1 - ((y + seconds / 400) % 1))),
      radius: 0.8 + size * 1.2,
    })
  );
  const eyStops = [0, 12, EQUILIBRIUM_EY_PCT];
  return (
    <FrenchPress
      x={66}
      y={210}
      scale={1.06}
      liquidLevel={LIQUID_LEVEL}
      groundsLevel={groundsLevel}
      crustLevel={mapRange(
        seconds,
        [0, 40, BREAK_SECONDS - STEP_SECONDS, BREAK_SECONDS, SETTLE_SECONDS],
        [0.15, 0.22, 0.15, 0.05, 0]
      )}
      plungerDepth={mapRange(seconds, [PRESS_SECONDS - STEP_SECONDS, END_SECONDS], [0, 0.95])}
      liquidColors={[
        mapColor(eyPct, eyStops, [MATERIALS.cremaLight, MATERIALS.crema, MATERIALS.coffeeLight]),
        mapColor(eyPct, eyStops, [MATERIALS.foam, '#c08445', MATERIALS.coffee]),
      ]}
    >
      <Path d={createCirclesPath(grains)} fill={MATERIALS.espresso} />
    </FrenchPress>
  );
}

export default function ImmersionBrewingDiagram() {
  const [seconds, setSeconds] = useState(60);

  return (
    <Diagram
      hint="Drag the steep time"
      caption={getStage(STEEP_STAGES, seconds)}
      note="An illustrative curve. A finer grind levels off sooner."
    >
      <Canvas height={220} description="A French press beside a curve of extraction against time">
        <SteepingPress seconds={seconds} />
        <ExtractionCurve seconds={seconds} />
      </Canvas>
      <ParameterSlider
        label="Steep time"
        value={seconds}
        valueText={formatClock(seconds)}
        min={0}
        max={END_SECONDS}
        step={STEP_SECONDS}
        onChange={setSeconds}
      />
    </Diagram>
  );
}
