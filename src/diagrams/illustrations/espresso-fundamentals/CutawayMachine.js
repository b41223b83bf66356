import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Boiler } from '../../parts/Boiler';
import { createEspressoLayers, Cup } from '../../parts/Cup';
import { EspressoMachine } from '../../parts/EspressoMachine';
import { COPPER_COLORS } from '../../parts/metalColors';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

/** The parts that brew water passes through, in order. */
const BREW_PATH_IDS = ['pump', 'boiler', 'group', 'portafilter'];
const BREW_PRESSURE_BAR = 9;

const BUBBLES_PATH = createCirclesPath(
  createScatter(16, 4).map(({ x, y, size }) => ({
    x: x * 52 - 26,
    y: y * 20 - 15,
    radius: 1 + size * 1.4,
  }))
);
const STEAM_PATH = createCirclesPath([
  { x: 12, y: 158, radius: 4 },
  { x: 9, y: 165, radius: 7 },
  { x: 16, y: 170, radius: 8 },
  { x: 3, y: 172, radius: 7 },
  { x: 25, y: 171, radius: 5 },
]);

function Pipe({ d, flowColor }) {
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={d} stroke={flowColor ?? MATERIALS.steelDark} strokeWidth={4.5} />
      {flowColor ? (
        <Path d={d} stroke={MATERIALS.milk} strokeWidth={1.5} strokeDasharray="3 4" />
      ) : null}
    </G>
  );
}

function Pump({ isRunning }) {
  return (
    <G transform="translate(30 60)">
      <Shaded
        as={Circle}
        r={14}
        colors={[MATERIALS.honey, MATERIALS.cremaDark]}
        direction="sphere"
      />
      <Circle r={9.5} fill={isRunning ? MATERIALS.water : MATERIALS.steel} />
      <Path
        d="M0 0q5-3 3-9M0 0q3 5 9 3M0 0q-5 3-3 9M0 0q-3-5-9-3"
        fill="none"
        stroke={MATERIALS.iron}
        strokeWidth={2}
        transform={`rotate(${isRunning ? 40 : 0})`}
      />
    </G>
  );
}

/** The machine with its front panel open. Water flows as far as the part named by `partId`. */
export function CutawayMachine({ x, y, partId }) {
  const flowIndex = BREW_PATH_IDS.indexOf(partId);
  const hasReached = (id) => flowIndex >= BREW_PATH_IDS.indexOf(id);
  const isPumping = hasReached('pump');
  const isPouring = hasReached('portafilter');
  const isSteaming = partId === 'wand';
  const isHeating = hasReached('boiler') || isSteaming;

  return (
    <EspressoMachine x={x} y={y} pressureBar={isPumping ? BREW_PRESSURE_BAR : 0}>
      <Rect x={11} y={30} width={126} height={60} rx={5} fill={MATERIALS.ink} />
      <Pipe d="M11 60H60" flowColor={isPumping ? MATERIALS.waterDark : null} />
      <Pipe d="M70 76v8H32v14" flowColor={isSteaming ? MATERIALS.water : null} />
      <Pipe d="M90 76v25" flowColor={hasReached('group') ? MATERIALS.heat : null} />
      <Pump isRunning={isPumping} />
      <Boiler transform="translate(96 57)" shellColors={COPPER_COLORS} isHeating={isHeating}>
        {isHeating ? (
          <Path
            d={BUBBLES_PATH}
            fill={MATERIALS.milk}
            stroke={MATERIALS.waterDark}
            strokeWidth={0.5}
          />
        ) : null}
      </Boiler>
      {hasReached('group') ? (
        <G>
          <Path d="M73 114v-6l14-5h6l14 5v6z" fill={MATERIALS.ink} />
          <Path
            d="M78 109v4M84 107v6M90 104v9M96 107v6M102 109v4"
            stroke={MATERIALS.water}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      ) : null}
      {isPouring ? (
        <G>
          <Rect x={72} y={119} width={36} height={12} rx={2} fill={MATERIALS.grounds} />
          <Path d="M82 146v18M98 146v18" stroke={MATERIALS.cremaDark} strokeWidth={2} />
        </G>
      ) : null}
      <G transform="translate(90 175) scale(0.55)">
        <Cup
          x={0}
          y={0}
          width={66}
          height={42}
          layers={createEspressoLayers(isPouring ? 0.52 : 0)}
        />
      </G>
      {isSteaming ? <Path d={STEAM_PATH} fill="#d5e5ec" opacity={0.9} /> : null}
    </EspressoMachine>
  );
}
