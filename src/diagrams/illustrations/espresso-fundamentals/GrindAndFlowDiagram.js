import { memo, useState } from 'react';
import { G } from 'react-native-svg';

import { classifyShotTime, SHOT_WINDOW } from '../../../domain/shots/shotTime';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { createEspressoLayers, Cup, getCupLevelY } from '../../parts/Cup';
import { GroundsLayer } from '../../parts/GroundsLayer';
import { Portafilter } from '../../parts/Portafilter';
import { Stopwatch } from '../../parts/Stopwatch';
import { mapRange } from '../../svg/interpolation';
import { EspressoStream } from './EspressoStream';
import { ParticleLens } from './ParticleLens';

const MAX_SETTING = 40;
const CHOKED_SECONDS = 45;
const CUP = { x: 192, y: 236, width: 96, height: 72 };
const LIQUID_FRACTION = 0.44;
const CREMA_FRACTION = 0.11;

/** Keyed by the result of `classifyShotTime`, plus `choked`. */
const CAPTIONS = {
  choked: {
    title: 'Choking',
    text: 'The gaps have all but closed. Water forces a few paths and drips out harsh and hollow. Grind much coarser.',
  },
  high: {
    title: 'Too slow',
    text: 'Fine particles pack tightly and hold the water back. Expect a bitter, dry shot, and grind coarser.',
  },
  within: {
    title: 'In the window',
    text: 'The puck resists just enough for a thin, steady stream, like warm honey. Now taste it.',
  },
  low: {
    title: 'Too fast',
    text: 'Water races through wide gaps and dissolves too little. Expect a thin, sour shot, and grind finer.',
  },
};

const Equipment = memo(function Equipment() {
  return (
    <G>
      <Portafilter x={CUP.x} y={33} scale={0.95} isBottomless>
        <GroundsLayer x={-28} y={6} width={56} height={18} />
      </Portafilter>
      <Cup {...CUP} layers={createEspressoLayers(LIQUID_FRACTION, CREMA_FRACTION)} />
    </G>
  );
});

export default function GrindAndFlowDiagram() {
  const [setting, setSetting] = useState(20);
  const coarseness = setting / MAX_SETTING;
  const seconds = Math.round(mapRange(coarseness, [0, 0.25, 0.5, 1], [55, 38, 28, 12]));
  const { title, text } =
    CAPTIONS[seconds >= CHOKED_SECONDS ? 'choked' : classifyShotTime(seconds)];

  return (
    <Diagram
      hint="Drag the grind"
      caption={{ title: `${title}, 36 g in ${seconds} s`, text }}
      note="An illustrative grinder. Settings differ on every model."
    >
      <Canvas
        height={244}
        description={`Magnified grounds beside a shot that takes ${seconds} seconds`}
      >
        <EspressoStream
          x={CUP.x}
          y={58}
          halfWidth={23}
          endY={getCupLevelY(CUP, LIQUID_FRACTION + CREMA_FRACTION)}
          flow={coarseness}
        />
        <Equipment />
        <ParticleLens target={{ x: 178, y: 48 }} x={68} y={68} coarseness={coarseness} />
        <Stopwatch targetRange={SHOT_WINDOW} x={68} y={196} seconds={seconds} />
      </Canvas>
      <ParameterSlider
        label="Grind, fine to coarse"
        value={setting}
        valueText={`Setting ${setting}`}
        min={0}
        max={MAX_SETTING}
        onChange={setSetting}
      />
    </Diagram>
  );
}
