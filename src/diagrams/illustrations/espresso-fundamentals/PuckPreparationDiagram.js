import { useState } from 'react';

import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { MAX_TILT_DEGREES, PUCK_SCENE_HEIGHT, PuckScene } from './PuckScene';

const CAPTIONS = [
  {
    minTiltDegrees: 0,
    title: 'Level',
    text: 'The puck is the same depth everywhere, so water soaks all of it and gathers into one central stream.',
  },
  {
    minTiltDegrees: 2,
    title: 'Slightly crooked',
    text: 'Water favors the thin side and the stream drifts toward it. The deep side is left under-extracted.',
  },
  {
    minTiltDegrees: 6,
    title: 'Channeling',
    text: 'Water breaks through the thin side and sprays out pale. The shot tastes sour and bitter at once.',
  },
];

function formatTilt(tiltDegrees) {
  if (tiltDegrees === 0) return 'Level';
  return `${Math.abs(tiltDegrees)}° ${tiltDegrees < 0 ? 'left' : 'right'}`;
}

export default function PuckPreparationDiagram() {
  const [tiltDegrees, setTiltDegrees] = useState(0);
  const caption = CAPTIONS.findLast(
    ({ minTiltDegrees }) => Math.abs(tiltDegrees) >= minTiltDegrees
  );

  return (
    <Diagram hint="Tilt the tamp" caption={caption} note="Angles and flow are illustrative.">
      <Canvas
        height={PUCK_SCENE_HEIGHT}
        description="A tamper above a basket, cut open to show water passing through the puck"
      >
        <PuckScene tiltDegrees={tiltDegrees} isChanneling={caption === CAPTIONS.at(-1)} />
      </Canvas>
      <ParameterSlider
        label="Tamper"
        value={tiltDegrees}
        valueText={formatTilt(tiltDegrees)}
        min={-MAX_TILT_DEGREES}
        max={MAX_TILT_DEGREES}
        step={0.5}
        onChange={setTiltDegrees}
      />
    </Diagram>
  );
}
