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

/** By the pending mark: how far the tip is below the milk's surface, and the vortex it drives. */
const POSES = {
  purge: { tipDepth: -76, vortex: 0, isSteaming: false },
  steamOn: { tipDepth: 6, vortex: 0, isSteaming: false },
  roll: { tipDepth: 4, vortex: 0.25, isSteaming: true },
  steamOff: { tipDepth: 16, vortex: 0.8, isSteaming: true },
  wipe: { tipDepth: -76, vortex: 0, isSteaming: false },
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
  const { tipDepth, vortex, isSteaming } = POSES[pendingMarkId];
  const tipY = getJugLevelY(MILK_LEVEL) + tipDepth;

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
        <SteamWand
          transform={`translate(-12 ${tipY}) rotate(-12)`}
          length={196 + tipY}
          isSteaming={isSteaming}
        />
      </Svg>
    </View>
  );
}
