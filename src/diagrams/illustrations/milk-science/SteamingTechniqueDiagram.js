import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Bubbles } from '../../parts/Bubbles';
import { Jug } from '../../parts/Jug';
import { SteamWand } from '../../parts/SteamWand';
import { Arrow } from '../../svg/Arrow';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Tag } from '../../svg/Tag';

const JUG_TRANSFORM = 'translate(128 280) scale(1.35)';
const WAND_DEGREES = -11;
const TIP_TRAVEL = { from: { x: 100, y: 144 }, to: { x: 119, y: 242 } };
const GRIP_OFFSET = { x: -23, y: -118 };
const SOUND_SAMPLES = createScatter(19, 12);
const SPLASH_PATH = createCirclesPath(
  createScatter(14, 21).map(({ x, y, size }) => ({
    x: 72 + x * 106,
    y: 78 + y * 66,
    radius: 1.5 + size * 2.5,
  }))
);

const getGripPoint = (tip) => ({ x: tip.x + GRIP_OFFSET.x, y: tip.y + GRIP_OFFSET.y });
const REGION = { from: getGripPoint(TIP_TRAVEL.from), to: getGripPoint(TIP_TRAVEL.to) };

// `bubbles` are in jug units. `getAmplitude` maps a random number to the height of a sound bar.
const ZONES = [
  {
    start: 0,
    label: 'Too high',
    sound: 'Spitting',
    getAmplitude: (random) => (random > 0.6 ? 16 * random : 1),
    bubbles: { top: -88, height: 26, radius: 7.5 },
    isSplashing: true,
    title: 'Tip above the surface',
    text: 'Steam blasts in gulps of air, making big bubbles and a mess. Raise the jug.',
  },
  {
    start: 0.26,
    label: 'Stretching',
    sound: 'Paper tearing',
    getAmplitude: (random) => 2 + 6 * random,
    bubbles: { top: -68, height: 38, radius: 2.4 },
    title: 'Tip just under the surface',
    text: 'A soft tearing sound means that air is going in as small bubbles.',
  },
  {
    start: 0.48,
    label: 'Rolling',
    sound: 'Quiet hum',
    getAmplitude: (random) => 1 + 1.5 * random,
    bubbles: { top: -70, height: 62, radius: 1.1 },
    title: 'A little deeper',
    text: 'No more air goes in. The whirlpool breaks up the bubbles and mixes them through.',
  },
  {
    start: 0.78,
    label: 'Too deep',
    sound: 'Screeching',
    getAmplitude: (random) => 13 + 3 * random,
    bubbles: null,
    title: 'Tip buried from the start',
    text: 'With no air, the jug screams and the milk comes out hot and flat. Lower the jug.',
  },
];

function SoundWave({ zone }) {
  const { colors } = useTheme();
  const path = SOUND_SAMPLES.map(({ size }, index) => {
    const amplitude = zone.getAmplitude(size);
    return `M${index * 5} ${-amplitude}V${amplitude}`;
  }).join('');
  return (
    <G transform="translate(201 52)">
      <Path d={path} stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
      <Label x={45} y={30}>
        {zone.sound}
      </Label>
    </G>
  );
}

export default function SteamingTechniqueDiagram() {
  const [depth, setDepth] = useState(0.36);
  const zone = getStage(ZONES, depth);
  const tip = {
    x: mapRange(depth, [0, 1], [TIP_TRAVEL.from.x, TIP_TRAVEL.to.x]),
    y: mapRange(depth, [0, 1], [TIP_TRAVEL.from.y, TIP_TRAVEL.to.y]),
  };
  const vortex = mapRange(depth, [0.2, 0.36, 0.55, 0.72, 0.82], [0, 0.3, 1, 1, 0]);
  const foamDepth = mapRange(depth, [0.1, 0.36, 0.72, 0.8], [0.1, 0.13, 0.16, 0]);

  return (
    <Diagram
      hint="Drag the wand up and down"
      caption={zone}
      note="Illustrative. On bar, you move the jug."
    >
      <Canvas
        height={290}
        description={`A steam wand in a jug of milk. ${zone.title}`}
        overlay={
          <DragPoint
            label="Wand depth"
            valueText={zone.label}
            {...getGripPoint(tip)}
            region={REGION}
            onMove={({ fraction }) => setDepth(fraction)}
          />
        }
      >
        <Jug
          transform={JUG_TRANSFORM}
          isCutaway
          milkLevel={0.5}
          foamDepth={foamDepth}
          vortex={vortex}
        >
          {zone.bubbles ? <Bubbles {...zone.bubbles} /> : null}
          <G opacity={Math.min(2 * vortex, 1)}>
            <Arrow
              from={[-34, -28]}
              via={[0, -2]}
              to={[36, -28]}
              color={MATERIALS.wood}
              strokeWidth={2}
            />
            <Arrow
              from={[38, -40]}
              via={[28, -52]}
              to={[12, -50]}
              color={MATERIALS.wood}
              strokeWidth={2}
            />
          </G>
        </Jug>
        {zone.isSplashing ? (
          <Path d={SPLASH_PATH} fill={MATERIALS.milk} stroke={MATERIALS.porcelainEdge} />
        ) : null}
        <SteamWand
          transform={`translate(${tip.x} ${tip.y}) rotate(${WAND_DEGREES})`}
          length={260}
          gripDistance={120}
          isSteaming
        />
        <Tag x={246} y={14} width={96} label={zone.label} isSelected />
        <SoundWave zone={zone} />
      </Canvas>
    </Diagram>
  );
}
