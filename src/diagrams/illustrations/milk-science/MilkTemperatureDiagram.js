import { useState } from 'react';

import { MATERIALS } from '../../../constants/materials';
import { formatTemperature } from '../../../domain/converter/formatTemperature';
import {
  getTemperatureBand,
  START_TEMPERATURE_C,
  TARGET_TEMPERATURE_C,
} from '../../../domain/steaming/milk';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { Bubbles } from '../../parts/Bubbles';
import { getJugLevelY, Jug } from '../../parts/Jug';
import { Vapor } from '../../parts/Vapor';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Meter } from '../../svg/Meter';
import { Tag } from '../../svg/Tag';
import { DialThermometer } from './DialThermometer';

const MILK_LEVEL = 0.48;
const VAPOR_ORIGINS = [22, 148].map((x) => ({ x, y: 116 }));
const CURVE_TEMPERATURES_C = [5, 40, 55, 65, 70, 80];

const METERS = [
  { label: 'Sweet taste', color: MATERIALS.honey, fractions: [0.25, 0.7, 1, 0.95, 0.65, 0.35] },
  { label: 'Fine foam', color: MATERIALS.leafLight, fractions: [0, 0.5, 1, 0.95, 0.55, 0.15] },
  { label: 'Cooked taste', color: MATERIALS.heat, fractions: [0, 0, 0, 0.08, 0.55, 1] },
];

// Keyed by the id from `getTemperatureBand`.
const CAPTIONS = {
  cold: {
    title: 'Cold',
    text: 'Start here. Cold milk gives you the most time to add air and roll it smooth.',
  },
  cool: {
    title: 'Warming',
    text: 'The jug is losing its chill. Finish adding air by about body temperature.',
  },
  warm: {
    title: 'Nearly there',
    text: 'The fat has melted and the sweetness is rising. Keep the milk rolling.',
  },
  target: {
    title: 'The sweet spot',
    text: 'The jug is too hot to hold for long. The milk tastes sweet and the foam is fine.',
  },
  hot: {
    title: 'Extra hot',
    text: 'Sweetness is fading and the foam is stiffening. Go this far only on request.',
  },
  scalded: {
    title: 'Scalded',
    text: 'The protein has changed for good: coarse foam and a smell of egg. Start again.',
  },
};

function HeatedJug({ temperatureC }) {
  const foamDepth = mapRange(temperatureC, [5, 40, 68, 80], [0, 0.2, 0.22, 0.36]);
  const bubbleRadius = mapRange(temperatureC, [5, 25, 55, 65, 80], [0, 2.6, 0.9, 0.9, 6.5]);
  const bubbleTopY = getJugLevelY(MILK_LEVEL + foamDepth) + bubbleRadius;
  return (
    <Jug
      transform="translate(78 252)"
      isCutaway
      milkLevel={MILK_LEVEL}
      foamDepth={foamDepth}
      milkColor={mapColor(
        temperatureC,
        [5, 30, 66, 80],
        ['#e9f3f8', MATERIALS.milk, MATERIALS.milk, '#f4e8c2']
      )}
    >
      {foamDepth > 0 ? (
        <Bubbles
          top={bubbleTopY}
          height={getJugLevelY(MILK_LEVEL) - bubbleTopY}
          radius={bubbleRadius}
        />
      ) : null}
    </Jug>
  );
}

export default function MilkTemperatureDiagram() {
  const [temperatureC, setTemperatureC] = useState(TARGET_TEMPERATURE_C);
  const band = getTemperatureBand(temperatureC);

  return (
    <Diagram
      hint="Drag to heat the milk"
      caption={CAPTIONS[band.id]}
      note="The bars are illustrative."
    >
      <Canvas height={262} description={`A thermometer in a jug of milk. ${band.label}`}>
        <Vapor
          origins={VAPOR_ORIGINS}
          height={54}
          opacity={mapRange(temperatureC, [45, 80], [0, 0.7])}
        />
        <HeatedJug temperatureC={temperatureC} />
        <DialThermometer x={84} y={56} probeLength={170} temperatureC={temperatureC} />
        <Tag x={244} y={56} width={108} label={band.label} isSelected />
        {METERS.map(({ label, color, fractions }, index) => (
          <Meter
            key={label}
            x={190}
            y={122 + index * 48}
            width={108}
            label={label}
            color={color}
            fraction={mapRange(temperatureC, CURVE_TEMPERATURES_C, fractions)}
          />
        ))}
      </Canvas>
      <ParameterSlider
        label="Milk temperature"
        value={temperatureC}
        valueText={formatTemperature(temperatureC)}
        min={START_TEMPERATURE_C}
        max={80}
        onChange={setTemperatureC}
      />
    </Diagram>
  );
}
