import { memo } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas, CANVAS_WIDTH } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Clip } from '../../svg/Clip';
import { Label } from '../../svg/Label';
import { createRoundedRectPath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { Tag } from '../../svg/Tag';
import { ORIGINS } from './origins';
import originsMap from './originsMap.json';

const MAP_Y = 32;
const UPPER_TAG_Y = 14;
const LOWER_TAG_Y = 210;
const TARGET_BOUNDARY_Y = MAP_Y + 73;
const CALENDAR_Y = 262;
const MONTH_INITIALS = [...'JFMAMJJASOND'];
const MAP_FRAME_PATH = createRoundedRectPath({ width: CANVAS_WIDTH, height: originsMap.height });
const BELT_PATH = `M0 ${originsMap.beltTop}H300V${originsMap.beltBottom}H0z`;

const TARGETS = ORIGINS.map(({ id, title, isTagAbove, targetRange: [left, right] }) => {
  const [top, bottom] = isTagAbove ? [0, TARGET_BOUNDARY_Y] : [TARGET_BOUNDARY_Y, LOWER_TAG_Y + 16];
  return {
    id,
    label: title,
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
});

const Continents = memo(function Continents() {
  return (
    <Clip d={MAP_FRAME_PATH}>
      <Path d={MAP_FRAME_PATH} fill={MATERIALS.waterDark} fillOpacity={0.26} />
      <Path d={originsMap.landPath} fill={MATERIALS.woodLight} fillOpacity={0.7} />
      <Path d={BELT_PATH} fill={MATERIALS.honey} fillOpacity={0.16} />
      <Clip d={BELT_PATH}>
        <Path d={originsMap.landPath} fill={MATERIALS.leafLight} />
      </Clip>
      <Path
        d={`M0 ${originsMap.beltTop}H300M0 ${originsMap.beltBottom}H300`}
        stroke={MATERIALS.wood}
        strokeDasharray="3 3"
        strokeWidth={0.8}
      />
    </Clip>
  );
});

function OriginMarker({ origin, isSelected }) {
  const { colors } = useTheme();
  const { x, y, path } = originsMap.origins[origin.id];
  const tagY = origin.isTagAbove ? UPPER_TAG_Y : LOWER_TAG_Y;
  return (
    <G>
      <Path
        d={path}
        transform={`translate(0 ${MAP_Y})`}
        fill={isSelected ? MATERIALS.cherryLight : MATERIALS.leafDark}
      />
      {isSelected ? (
        <Circle
          cx={x}
          cy={MAP_Y + y}
          r={15}
          fill="none"
          stroke={MATERIALS.cherryLight}
          strokeWidth={2}
        />
      ) : null}
      <Line
        x1={x}
        y1={MAP_Y + y}
        x2={origin.tagX}
        y2={tagY}
        stroke={isSelected ? colors.primary : colors.textMuted}
        strokeWidth={isSelected ? 1.6 : 0.7}
      />
      <Circle cx={x} cy={MAP_Y + y} r={2} fill={MATERIALS.milk} />
      <Tag
        x={origin.tagX}
        y={tagY}
        width={origin.title.length * 7 + 22}
        label={origin.title}
        isSelected={isSelected}
      />
    </G>
  );
}

/** A branch with one fruit for each month, ripe in `harvestMonths`. */
function HarvestCalendar({ harvestMonths }) {
  return (
    <G transform={`translate(0 ${CALENDAR_Y})`}>
      <Label x={4} y={-19} anchor="start">
        Usual harvest
      </Label>
      <Path d="M4-5H296" stroke={MATERIALS.wood} strokeWidth={3} strokeLinecap="round" />
      {MONTH_INITIALS.map((initial, index) => {
        const isRipe = harvestMonths.includes(index + 1);
        const radius = isRipe ? 8.5 : 3.5;
        const x = 15 + index * 24.5;
        return (
          <G key={index}>
            <Shaded
              as={Circle}
              cx={x}
              cy={radius - 4}
              r={radius}
              direction="sphere"
              colors={
                isRipe
                  ? [MATERIALS.cherryLight, MATERIALS.cherry]
                  : [MATERIALS.leafLight, MATERIALS.leaf]
              }
            />
            <Label x={x} y={24} isStrong={isRipe} color={isRipe ? 'text' : 'textMuted'}>
              {initial}
            </Label>
          </G>
        );
      })}
    </G>
  );
}

export function WorldMap({ selectedOrigin, onSelect }) {
  return (
    <Canvas
      height={296}
      description="A world map with seven origins in the coffee belt, above a harvest calendar"
      overlay={<TapTargets targets={TARGETS} selectedId={selectedOrigin.id} onSelect={onSelect} />}
    >
      <G transform={`translate(0 ${MAP_Y})`}>
        <Continents />
      </G>
      {ORIGINS.map((origin) => (
        <OriginMarker key={origin.id} origin={origin} isSelected={origin === selectedOrigin} />
      ))}
      <Label x={218} y={MAP_Y + 84} color="text">
        Coffee
      </Label>
      <Label x={218} y={MAP_Y + 99} color="text">
        belt
      </Label>
      <HarvestCalendar harvestMonths={selectedOrigin.harvestMonths} />
    </Canvas>
  );
}
