import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { getJugLevelY, Jug } from '../../../diagrams/parts/Jug';
import { SteamWand } from '../../../diagrams/parts/SteamWand';
import { mapRange } from '../../../diagrams/svg/interpolation';
import { createCirclesPath, createScatter } from '../../../diagrams/svg/paths';

const MILK_LEVEL = 0.46;
const FOAM_DEPTH_PER_MS = 0.03 / 1000;
const BUBBLE_COUNT = 14;
const SWIRL_PATH = 'M-32-24C-28-6 28-6 33-30M23-25l10-6 4 11';
const VAPOR_PATH = 'M12-140q-8-10 0-20t0-20M32-138q-7-8 0-16t0-16';
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

// Out of the milk, the wand points away from the jug, so that a purge cannot water it down.
const RAISED_WAND = { transform: 'translate(-66 -150) rotate(72)', length: 124 };
const SHALLOW_WAND = { transform: 'translate(-12 -58) rotate(-12)', length: 138 };
const DEEP_WAND = { transform: 'translate(-10 -46) rotate(-12)', length: 138 };

const POSES_BY_MARK_ID = {
  purge: { wand: RAISED_WAND, vortex: 0 },
  steamOn: { wand: SHALLOW_WAND, vortex: 0 },
  roll: { wand: { ...SHALLOW_WAND, isSteaming: true }, vortex: 0.25 },
  steamOff: { wand: { ...DEEP_WAND, isSteaming: true }, vortex: 0.8 },
  wipe: { wand: RAISED_WAND, vortex: 0 },
};

// A new seed for each degree makes the bubbles churn as the milk heats.
function createBubblesPath(temperatureC) {
  const top = getJugLevelY(MILK_LEVEL) + 8;
  return createCirclesPath(
    createScatter(BUBBLE_COUNT, temperatureC).map(({ x, y, size }) => ({
      x: -36 + x * 62,
      y: top + y * 34,
      radius: 1 + size * 2.2,
    }))
  );
}

/** A cutaway jug and its wand in the phase before `pendingMarkId`. It fills its parent. */
export function JugDrawing({ pendingMarkId, stretchMs, temperatureC }) {
  const { wand, vortex } = POSES_BY_MARK_ID[pendingMarkId];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-86 -200 184 210">
        <Path
          {...LINE_PROPS}
          d={VAPOR_PATH}
          stroke={MATERIALS.milk}
          strokeWidth={3}
          opacity={mapRange(temperatureC, [35, 75], [0, 0.6])}
        />
        <Jug
          isCutaway
          milkLevel={MILK_LEVEL}
          foamDepth={stretchMs * FOAM_DEPTH_PER_MS}
          vortex={vortex}
        >
          {pendingMarkId === 'roll' && (
            <Path {...LINE_PROPS} d={createBubblesPath(temperatureC)} stroke={MATERIALS.crema} />
          )}
          {pendingMarkId === 'steamOff' && (
            <Path {...LINE_PROPS} d={SWIRL_PATH} stroke={MATERIALS.cremaDark} strokeWidth={2.5} />
          )}
        </Jug>
        <SteamWand {...wand} />
      </Svg>
    </View>
  );
}
