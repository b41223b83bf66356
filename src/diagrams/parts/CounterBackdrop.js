import { Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { useTheme } from '../../context/theme';
import { CANVAS_WIDTH } from '../Canvas';
import { Clip } from '../svg/Clip';
import { createRoundedRectPath } from '../svg/paths';
import { Shaded } from '../svg/Shaded';

const TILE = { width: 48, height: 24 };
const COLUMN_COUNT = 7;
const COUNTERTOP_THICKNESS = 13;

function createTilesPath(counterY) {
  return Array.from({ length: Math.ceil(counterY / TILE.height) }, (_, row) => {
    const top = row * TILE.height;
    const joints = Array.from(
      { length: COLUMN_COUNT },
      (_, column) => `M${(column + (row % 2) / 2) * TILE.width} ${top}v${TILE.height}`
    );
    return `M0 ${top + TILE.height}H${CANVAS_WIDTH}${joints.join('')}`;
  }).join('');
}

/** A tiled wall and a wooden counter whose surface is at `counterY`. `children` are clipped to it. */
export function CounterBackdrop({ height, counterY, children }) {
  const { colors } = useTheme();
  return (
    <Clip d={createRoundedRectPath({ width: CANVAS_WIDTH, height })}>
      <Rect width={CANVAS_WIDTH} height={counterY} fill={colors.surfaceMuted} />
      <Path d={createTilesPath(counterY)} stroke={colors.border} strokeWidth={1.2} />
      <Shaded
        as={Rect}
        y={counterY}
        width={CANVAS_WIDTH}
        height={height - counterY}
        colors={[MATERIALS.woodDark, MATERIALS.wood]}
      />
      <Rect
        y={counterY - 2}
        width={CANVAS_WIDTH}
        height={COUNTERTOP_THICKNESS}
        fill={MATERIALS.woodLight}
      />
      {children}
    </Clip>
  );
}
