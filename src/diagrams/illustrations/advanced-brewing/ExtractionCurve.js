import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/theme';
import { IDEAL_EY_RANGE } from '../../../domain/extraction/extractionZone';
import { ChartMarker } from '../../svg/ChartMarker';
import { Label } from '../../svg/Label';
import { createLinePath } from '../../svg/paths';
import { Reading } from '../../svg/Reading';
import { BREAK_SECONDS, END_SECONDS, estimateEyPct, STEP_SECONDS } from './steepModel';

const PLOT = { left: 178, right: 294, top: 76, bottom: 192, maxEyPct: 24 };

const getTimeX = (seconds) => PLOT.left + ((PLOT.right - PLOT.left) * seconds) / END_SECONDS;
const getYieldY = (eyPct) => PLOT.bottom - ((PLOT.bottom - PLOT.top) * eyPct) / PLOT.maxEyPct;

const CURVE_POINTS = Array.from({ length: END_SECONDS / STEP_SECONDS + 1 }, (_, index) => [
  getTimeX(index * STEP_SECONDS),
  getYieldY(estimateEyPct(index * STEP_SECONDS)),
]);

/** Extraction against time, drawn solid up to `seconds`, a multiple of STEP_SECONDS. */
export function ExtractionCurve({ seconds }) {
  const { colors } = useTheme();
  const elapsedPoints = CURVE_POINTS.slice(0, seconds / STEP_SECONDS + 1);
  const [markerX, markerY] = elapsedPoints.at(-1);
  const idealTop = getYieldY(IDEAL_EY_RANGE.max);
  return (
    <G>
      <Reading
        x={PLOT.left}
        y={34}
        value={`${Math.round(estimateEyPct(seconds))}%`}
        label="Extraction"
      />
      <Rect
        x={PLOT.left}
        y={idealTop}
        width={PLOT.right - PLOT.left}
        height={getYieldY(IDEAL_EY_RANGE.min) - idealTop}
        fill={colors.success}
        opacity={0.2}
      />
      <Label x={PLOT.right} y={idealTop - 11} anchor="end" color="success">
        {`${IDEAL_EY_RANGE.min}–${IDEAL_EY_RANGE.max}%`}
      </Label>
      <Path
        d={`M${PLOT.left} ${PLOT.top}V${PLOT.bottom}H${PLOT.right}`}
        fill="none"
        stroke={colors.textMuted}
      />
      <Path
        d={createLinePath(CURVE_POINTS)}
        fill="none"
        stroke={colors.textMuted}
        strokeDasharray={[2, 3]}
      />
      <Path
        d={createLinePath(elapsedPoints)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <ChartMarker x={markerX} y={markerY} />
      <Label x={PLOT.left} y={206}>
        0
      </Label>
      <Label x={getTimeX(BREAK_SECONDS)} y={206}>
        {BREAK_SECONDS / 60}
      </Label>
      <Label x={PLOT.right} y={206} anchor="end">
        {`${END_SECONDS / 60} min`}
      </Label>
    </G>
  );
}
