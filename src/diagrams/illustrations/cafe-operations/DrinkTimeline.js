import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Label } from '../../svg/Label';
import { Shaded } from '../../svg/Shaded';
import { POUR_SECONDS, SHOT_SECONDS, STEAM_START_RANGE } from './drinkSchedule';

const SHOT_ROW_Y = 152;
const MILK_ROW_Y = 190;
const BAR_HEIGHT = 30;

export const getTimeX = (seconds) => 92 + seconds * 3.1;

export const STEAM_START_REGION = {
  from: { x: getTimeX(STEAM_START_RANGE.min), y: MILK_ROW_Y },
  to: { x: getTimeX(STEAM_START_RANGE.max), y: MILK_ROW_Y },
};

/** The shot, steaming and pour of `schedule` as bars. A dotted line is time spent waiting. */
export function DrinkTimeline({ schedule }) {
  const { colors } = useTheme();
  const { steamStartSeconds, steamEndSeconds, pourStartSeconds } = schedule;
  const pourX = getTimeX(pourStartSeconds);
  const pourWidth = getTimeX(pourStartSeconds + POUR_SECONDS) - pourX;
  const middleY = (SHOT_ROW_Y + MILK_ROW_Y) / 2;
  const getBar = (start, end, y) => ({
    x: getTimeX(start),
    y: y - BAR_HEIGHT / 2,
    width: getTimeX(end) - getTimeX(start),
    height: BAR_HEIGHT,
    rx: 8,
  });
  return (
    <G>
      <Rect y={131} width={300} height={80} rx={12} fill={colors.background} />
      <Path
        d={`M${STEAM_START_REGION.from.x} ${MILK_ROW_Y}H${getTimeX(steamStartSeconds)}`}
        stroke={colors.track}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d={`M${getTimeX(SHOT_SECONDS)} ${SHOT_ROW_Y}H${pourX}M${getTimeX(steamEndSeconds)} ${MILK_ROW_Y}H${pourX}`}
        stroke={colors.danger}
        strokeWidth={3}
        strokeDasharray={[3, 4]}
      />
      <Shaded
        as={Rect}
        {...getBar(0, SHOT_SECONDS, SHOT_ROW_Y)}
        colors={[MATERIALS.coffeeLight, MATERIALS.coffee]}
      />
      <Label x={getTimeX(SHOT_SECONDS / 2)} y={SHOT_ROW_Y} isStrong color={MATERIALS.milk}>
        Shot
      </Label>
      <Shaded
        as={Rect}
        {...getBar(steamStartSeconds, steamEndSeconds, MILK_ROW_Y)}
        colors={[MATERIALS.milk, MATERIALS.milkShade]}
        stroke={MATERIALS.porcelainEdge}
      />
      <Label
        x={getTimeX((steamStartSeconds + steamEndSeconds) / 2) + 5}
        y={MILK_ROW_Y}
        isStrong
        color={MATERIALS.ink}
      >
        Steam
      </Label>
      <Shaded
        as={Rect}
        x={pourX + 1}
        y={SHOT_ROW_Y - BAR_HEIGHT / 2}
        width={pourWidth}
        height={MILK_ROW_Y - SHOT_ROW_Y + BAR_HEIGHT}
        rx={8}
        colors={[MATERIALS.crema, MATERIALS.cremaLight]}
      />
      <G transform={`translate(${pourX + 1 + pourWidth / 2} ${middleY}) rotate(-90)`}>
        <Label x={0} y={0} isStrong color={MATERIALS.ink}>
          Pour
        </Label>
      </G>
    </G>
  );
}
