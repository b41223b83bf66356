import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { getFreshness } from '../../../domain/roasting/freshness';
import { ChartMarker } from '../../svg/ChartMarker';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createLinePath } from '../../svg/paths';

export const MAX_AGE_DAYS = 70;
export const BEST_RANGE_DAYS = [7, 35];
const CHART = { left: 8, right: 292, top: 192, bottom: 272 };

const getX = (ageDays) => mapRange(ageDays, [0, MAX_AGE_DAYS], [CHART.left, CHART.right]);
const getY = (share) => mapRange(share, [0, 1], [CHART.bottom, CHART.top + 6]);

function createSharePath(key) {
  return createLinePath(
    Array.from({ length: MAX_AGE_DAYS + 1 }, (_, ageDays) => [
      getX(ageDays),
      getY(getFreshness(ageDays)[key]),
    ])
  );
}

const Curves = memo(function Curves() {
  const { colors } = useTheme();
  const [bestLeft, bestRight] = BEST_RANGE_DAYS.map(getX);
  return (
    <G>
      <Rect
        x={bestLeft}
        y={CHART.top - 6}
        width={bestRight - bestLeft}
        height={CHART.bottom - CHART.top + 6}
        fill={colors.successMuted}
      />
      <Label x={(bestLeft + bestRight) / 2} y={222} color="success" isStrong>
        Best
      </Label>
      <Path d={`M${CHART.left} ${CHART.bottom}H${CHART.right}`} stroke={colors.track} />
      <Path d={createSharePath('gas')} fill="none" stroke={MATERIALS.waterDark} strokeWidth={2.5} />
      <Path d={createSharePath('aroma')} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      <Label x={232} y={212} color="accent" isStrong>
        Aroma
      </Label>
      <Label x={180} y={258} isStrong>
        Gas
      </Label>
      {[2, 4, 6, 8].map((weekCount) => (
        <Label
          key={weekCount}
          x={getX(weekCount * 7)}
          y={CHART.bottom + 12}
        >{`${weekCount} wk`}</Label>
      ))}
    </G>
  );
});

/** The gas and aroma left in a bag over time, marked at `ageDays`. */
export function FreshnessChart({ ageDays }) {
  const { colors } = useTheme();
  const { gas, aroma } = getFreshness(ageDays);
  const x = getX(ageDays);
  return (
    <G>
      <Curves />
      <Path
        d={`M${x} ${CHART.top - 6}V${CHART.bottom}`}
        stroke={colors.textMuted}
        strokeDasharray="3 3"
      />
      <ChartMarker x={x} y={getY(gas)} color={MATERIALS.waterDark} />
      <ChartMarker x={x} y={getY(aroma)} color="accent" />
    </G>
  );
}
