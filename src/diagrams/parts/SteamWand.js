import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Shaded } from '../svg/Shaded';
import { CHROME_COLORS } from './metalColors';

const { iron, steelDark } = MATERIALS;
const GRIP_LENGTH = 30;
const JET_PATH = 'M-3 2-14 24Q-8 27-6 21zM0 3-4 29Q0 33 4 29zM3 2 14 24Q8 27 6 21z';

/**
 * A steam wand. The origin is the end of its tip, and the pipe rises `length` units from there, so
 * `translate(x y) rotate(angle)` places the tip. `gripDistance` runs from the tip to the middle of
 * the rubber grip, and `isSteaming` adds the jets below the tip.
 */
export function SteamWand({
  transform,
  length = 150,
  gripDistance = length - 23,
  isSteaming = false,
}) {
  return (
    <G transform={transform}>
      {isSteaming ? <Path d={JET_PATH} fill={MATERIALS.water} opacity={0.75} /> : null}
      <Shaded
        as={Rect}
        x={-4}
        y={-length}
        width={8}
        height={length - 12}
        rx={2}
        colors={CHROME_COLORS}
        direction="right"
        stroke={iron}
        strokeWidth={0.6}
      />
      <Shaded
        as={Rect}
        x={-7}
        y={-gripDistance - GRIP_LENGTH / 2}
        width={14}
        height={GRIP_LENGTH}
        rx={4}
        colors={['#2b2825', '#6a655f', '#2b2825']}
        direction="right"
        stroke={steelDark}
        strokeWidth={0.6}
      />
      <Shaded
        d="M-6-18H6V-6Q6 0 0 0T-6-6z"
        colors={CHROME_COLORS}
        direction="right"
        stroke={iron}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path d="M-6-13H6" stroke={iron} strokeWidth={0.6} />
    </G>
  );
}
