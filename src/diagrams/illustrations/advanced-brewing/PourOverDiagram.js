import { useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { formatClock } from '../../../domain/time/formatClock';
import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { DigitalScale } from '../../parts/DigitalScale';
import { Dripper, getConeY } from '../../parts/Dripper';
import { GooseneckKettle } from '../../parts/GooseneckKettle';
import { Arrow } from '../../svg/Arrow';
import { CheckBadge } from '../../svg/CheckBadge';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { getPourOverState, POUR_OVER_STAGES } from './pourOverStages';

const DRIPPER = { x: 204, y: 270 };
const SPOUT_Y = 54;
const BUBBLES = createScatter(22, 3);
const SUSPENDED_GRAINS = createScatter(90, 9);

function Slurry({ state, progress }) {
  const surfaceY = getConeY(Math.max(state.waterLevel, state.groundsLevel));
  const bedY = getConeY(state.groundsLevel);
  const bubbles = BUBBLES.map(({ x, y, size }) => ({
    x: (x - 0.5) * 70,
    y: surfaceY + 10 - ((y + progress * 6) % 1) * 14,
    radius: (1.2 + size * 2.8) * state.gasLevel,
  }));
  const grains = SUSPENDED_GRAINS.map(({ x, y, size }) => ({
    x: (x - 0.5) * 96 + Math.sin(progress * 60 + y * 20) * 4,
    y: bedY + (surfaceY + 3 - bedY) * y * state.churnLevel,
    radius: (0.8 + size) * state.churnLevel,
  }));
  return (
    <G>
      <Path d={createCirclesPath(grains)} fill={MATERIALS.espresso} />
      <Path
        d={createCirclesPath(bubbles)}
        fill={MATERIALS.cremaLight}
        stroke={MATERIALS.cremaDark}
        strokeWidth={0.6}
      />
    </G>
  );
}

/** The stages of the brew, ticked up to `currentIndex`. The last stage is the result, not a step. */
function StageList({ currentIndex }) {
  const { colors } = useTheme();
  return POUR_OVER_STAGES.slice(0, -1).map(({ title }, index) => {
    const isCurrent = index === currentIndex;
    const isDone = index < currentIndex;
    return (
      <G key={title} transform={`translate(12 ${172 + index * 29})`}>
        {isDone ? <CheckBadge /> : <Circle r={8} fill={colors.track} />}
        {isCurrent ? <Circle r={5} fill={colors.primary} /> : null}
        <Label
          x={15}
          y={0}
          anchor="start"
          isStrong={isCurrent}
          color={isCurrent ? 'text' : 'textMuted'}
        >
          {title}
        </Label>
      </G>
    );
  });
}

export default function PourOverDiagram() {
  const [progress, setProgress] = useState(0.085);
  const stage = getStage(POUR_OVER_STAGES, progress);
  const state = getPourOverState(progress);
  const spiralOffsetX = state.isPouring ? Math.sin(progress * 70) * 12 : 0;
  const spoutX = mapRange(state.tiltDegrees, [0, 18], [152, DRIPPER.x - 14]) + spiralOffsetX;
  const spoutY = mapRange(state.tiltDegrees, [0, 18], [24, SPOUT_Y]);

  return (
    <Diagram hint="Drag through the brew" caption={stage}>
      <Canvas
        height={306}
        description="A gooseneck kettle above a cutaway V60, on a server and a scale"
      >
        <Dripper
          {...DRIPPER}
          serverLevel={state.serverLevel}
          waterLevel={state.waterLevel}
          groundsLevel={state.groundsLevel}
          isDripping={state.isDripping}
        >
          <Slurry state={state} progress={progress} />
        </Dripper>
        {state.isPouring ? (
          <Path
            d={`M${spoutX} ${spoutY}q9 6 10 ${DRIPPER.y + getConeY(Math.max(state.waterLevel, state.groundsLevel)) - spoutY}`}
            fill="none"
            stroke={MATERIALS.waterDark}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ) : null}
        {state.isSwirling ? <Arrow from={[170, 70]} via={[204, 92]} to={[240, 70]} /> : null}
        {state.isSwirling ? <Arrow from={[238, 60]} via={[204, 42]} to={[172, 60]} /> : null}
        <GooseneckKettle x={spoutX} y={spoutY} tiltDegrees={state.tiltDegrees} />
        <StageList currentIndex={POUR_OVER_STAGES.indexOf(stage)} />
        <DigitalScale
          {...DRIPPER}
          readings={[formatClock(state.elapsedSeconds), `${state.pouredG} g`]}
        />
      </Canvas>
      <SequenceScrubber
        label="Brew"
        stages={POUR_OVER_STAGES}
        progress={progress}
        onChange={setProgress}
      />
    </Diagram>
  );
}
