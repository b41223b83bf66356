import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { CANVAS_WIDTH } from '../../Canvas';
import { Cup } from '../../parts/Cup';
import { EspressoMachine } from '../../parts/EspressoMachine';
import { Jug } from '../../parts/Jug';
import { Clip } from '../../svg/Clip';
import { Label } from '../../svg/Label';
import { createRoundedRectPath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { Arm, Character } from './Character';
import { GUEST_SHIRT_COLORS, HAIR_COLORS, SKIN_COLORS } from './people';

const FRAME_PATH = createRoundedRectPath({ width: CANVAS_WIDTH, height: 220 });
const COUNTER_Y = 176;
const WALL_COLORS = ['#dcc3a3', '#c4a17c'];
const BARISTA = { skinColor: SKIN_COLORS[3], shirtColor: MATERIALS.porcelainShade };
const GUEST = { skinColor: SKIN_COLORS[2], shirtColor: GUEST_SHIRT_COLORS[0] };
const LATTE_LAYERS = [
  { colors: [MATERIALS.crema, MATERIALS.cremaLight], fraction: 0.72 },
  { colors: [MATERIALS.milk, MATERIALS.foam], fraction: 0.22 },
];

/** The `[elbow, hand]` of the guest's left and right arms: waving, hand on chin, or crossed. */
const GUEST_POSES = {
  happy: [
    [
      [-48, 72],
      [-54, 38],
    ],
    [
      [37, 84],
      [34, 112],
    ],
  ],
  unsure: [
    [
      [-32, 80],
      [-11, 33],
    ],
    [
      [36, 84],
      [-14, 92],
    ],
  ],
  upset: [
    [
      [-35, 84],
      [20, 78],
    ],
    [
      [35, 86],
      [-20, 88],
    ],
  ],
};

function Backdrop() {
  return (
    <G>
      <Shaded as={Rect} width={300} height={220} colors={WALL_COLORS} />
      <Rect
        x={12}
        y={12}
        width={70}
        height={56}
        rx={3}
        fill="#33403a"
        stroke={MATERIALS.wood}
        strokeWidth={3}
      />
      <Path
        d="M32 24h30M22 36h32m8 0h10M22 46h24m16 0h10M22 56h28m12 0h10"
        stroke={MATERIALS.foam}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.8}
      />
      <Path d="M116 0v16" stroke={MATERIALS.iron} strokeWidth={1.5} />
      <Path d="M110 30a6 6 0 0 0 12 0z" fill={MATERIALS.honey} />
      <Shaded d="M101 30a15 15 0 0 1 30 0z" colors={[MATERIALS.crema, MATERIALS.cremaDark]} />
    </G>
  );
}

function SpeechBubble({ lines }) {
  return (
    <G>
      <Path
        d="M160 10H280q12 0 12 12V44q0 12-12 12H236l-2 13-14-13H160q-12 0-12-12V22q0-12 12-12z"
        fill={MATERIALS.porcelain}
      />
      {lines.map((line, index) => (
        <Label key={line} x={220} y={24 + index * 18} isStrong color={MATERIALS.ink}>
          {line}
        </Label>
      ))}
    </G>
  );
}

/** A barista and a guest at the counter. The guest's face and arms follow `guestMood`. */
export function CounterScene({ speech, guestMood, baristaMood, hasCup }) {
  return (
    <Clip d={FRAME_PATH}>
      <Backdrop />
      <Character
        x={122}
        y={92}
        mood={baristaMood}
        gazeX={3}
        hairstyle="bun"
        hairColor={HAIR_COLORS[1]}
        {...BARISTA}
      >
        <Path d="M-19 54H19l5 76h-48z" fill={MATERIALS.leaf} />
        <Path d="M-17 56l4-22M17 56l-4-22" stroke={MATERIALS.woodDark} strokeWidth={3} />
        <Arm shoulder={[28, 48]} elbow={[38, 74]} hand={[30, 80]} {...BARISTA} />
        <Arm shoulder={[-28, 48]} elbow={[-36, 74]} hand={[-8, 72]} {...BARISTA} />
        <Jug transform="translate(8 83) scale(-0.2 0.2)" hasShadow={false} />
      </Character>
      <EspressoMachine x={-12} y={COUNTER_Y - 88} scale={0.44} />
      <Shaded
        as={Rect}
        y={COUNTER_Y}
        width={300}
        height={44}
        colors={[MATERIALS.woodDark, MATERIALS.wood]}
      />
      <Path d="M0 200H300" stroke={MATERIALS.shadow} strokeWidth={44} strokeDasharray={[2, 13]} />
      <Rect y={COUNTER_Y} width={300} height={9} fill={MATERIALS.woodLight} />
      {hasCup ? (
        <Cup x={184} y={COUNTER_Y} width={26} height={32} isTumbler layers={LATTE_LAYERS} />
      ) : null}
      <Character
        x={250}
        y={104}
        mood={guestMood}
        gazeX={-3}
        hairstyle="bob"
        hairColor={HAIR_COLORS[3]}
        {...GUEST}
      >
        {GUEST_POSES[guestMood].map(([elbow, hand], index) => (
          <Arm
            key={index}
            shoulder={[index === 0 ? -28 : 28, 50]}
            elbow={elbow}
            hand={hand}
            {...GUEST}
          />
        ))}
      </Character>
      <SpeechBubble lines={speech} />
    </Clip>
  );
}
