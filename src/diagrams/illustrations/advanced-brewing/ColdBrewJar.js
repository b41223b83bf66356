import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { GroundsLayer } from '../../parts/GroundsLayer';
import { CHROME_COLORS } from '../../parts/metalColors';
import { Clip } from '../../svg/Clip';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';

const JAR_PATH =
  'M-42-182H42V-172C42-162 60-162 60-142V-16Q60 0 44 0H-44Q-60 0-60-16V-142C-60-162-42-162-42-172z';
const SURFACE_Y = -148;
const HOUR_STOPS = [0, 3, 12, 30];
const SINKING_GRAINS = createScatter(70, 17);

/** Returns the colors of the brew after `hours`, from its surface to its base. */
export function getColdBrewColors(hours) {
  return [
    mapColor(hours, HOUR_STOPS, ['#e2b566', '#a8641f', '#7d4623', '#5c3219']),
    mapColor(hours, HOUR_STOPS, ['#dfe9e4', '#dba647', '#4d2712', MATERIALS.espresso]),
  ];
}

/** A labeled jar of steeping coffee, standing on (`x`, `y`). */
export function ColdBrewJar({ x, y, hours }) {
  const crustHeight = mapRange(hours, [0, 12], [34, 0]);
  const bedHeight = 40 - crustHeight;
  const sinkingShare = mapRange(hours, [0, 3, 16], [0.3, 1, 0]);
  const grains = SINKING_GRAINS.slice(0, Math.round(sinkingShare * SINKING_GRAINS.length)).map(
    (grain) => ({
      x: (grain.x - 0.5) * 114,
      y: SURFACE_Y * (1 - ((grain.y + hours / 14) % 1)),
      radius: 1 + grain.size * 1.3,
    })
  );

  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse cy={1} rx={68} ry={5} fill={MATERIALS.shadow} />
      <Path d={JAR_PATH} fill={MATERIALS.glass} />
      <Clip d={JAR_PATH}>
        <Shaded
          as={Rect}
          x={-60}
          y={SURFACE_Y}
          width={120}
          height={-SURFACE_Y}
          colors={getColdBrewColors(hours)}
        />
        <Path d={createCirclesPath(grains)} fill={MATERIALS.espresso} />
        <GroundsLayer x={-60} y={SURFACE_Y} width={120} height={crustHeight} />
        <GroundsLayer x={-60} y={-bedHeight} width={120} height={bedHeight} />
      </Clip>
      <Path d={JAR_PATH} fill="none" stroke={MATERIALS.glassEdge} strokeWidth={2.2} />
      <Path d="M-49-138V-26" stroke={MATERIALS.highlight} strokeWidth={5} strokeLinecap="round" />
      <Shaded
        as={Rect}
        x={-46}
        y={-194}
        width={92}
        height={19}
        rx={4}
        colors={CHROME_COLORS}
        direction="right"
      />
      <Path d="M-46-187l92-2M-46-180l92-2" stroke={MATERIALS.steelDark} />
      <G transform="translate(6 -82) rotate(-4)">
        <Path d="M-38-11H38l-3 5 3 6-3 5 3 6H-38l3-5-3-6 3-5z" fill={MATERIALS.parchment} />
        <Label x={0} y={0} isStrong color={MATERIALS.ink}>
          Mon 4 pm
        </Label>
      </G>
    </G>
  );
}
