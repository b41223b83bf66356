import { useState } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { Diagram } from '../../Diagram';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { RegionLabel } from '../../svg/RegionLabel';
import { ALKALINITY, describeWater, HARDNESS } from './waterCaptions';
import { AcidityGlass, WornBoiler } from './WaterEffects';

const REGION = { left: 44, top: 122, right: 288, bottom: 262 };
const X_STOPS = [REGION.left, REGION.right];
const Y_STOPS = [REGION.top, REGION.bottom];
const HARDNESS_STOPS = [HARDNESS.chartRange.min, HARDNESS.chartRange.max];
const ALKALINITY_STOPS = [ALKALINITY.chartRange.min, ALKALINITY.chartRange.max];

const WATER_TYPES = [
  { label: 'Softened', x: REGION.left + 36, y: REGION.top + 14 },
  { label: 'Hard tap', x: REGION.right - 36, y: REGION.top + 14 },
  { label: 'Distilled', x: REGION.left + 34, y: REGION.bottom - 13 },
];

const getHardnessX = (ppm) => mapRange(ppm, HARDNESS_STOPS, X_STOPS);
const getAlkalinityY = (ppm) => mapRange(ppm, ALKALINITY_STOPS, [REGION.bottom, REGION.top]);

function getWaterPoint({ hardnessPpm, alkalinityPpm }) {
  return { x: getHardnessX(hardnessPpm), y: getAlkalinityY(alkalinityPpm) };
}

function getWaterAt({ x, y }) {
  return {
    hardnessPpm: Math.round(mapRange(x, X_STOPS, HARDNESS_STOPS)),
    alkalinityPpm: Math.round(
      mapRange(y, Y_STOPS, [ALKALINITY.chartRange.max, ALKALINITY.chartRange.min])
    ),
  };
}

/** Returns an illustrative 0 to 1. Scale needs both hardness and alkalinity. */
function estimateScaleLevel({ hardnessPpm, alkalinityPpm }) {
  const excess =
    mapRange(hardnessPpm, [HARDNESS.passRange.max, HARDNESS.chartRange.max], [0, 0.5]) +
    mapRange(alkalinityPpm, [ALKALINITY.passRange.max, ALKALINITY.chartRange.max], [0, 0.5]);
  const hasBothMinerals =
    hardnessPpm >= HARDNESS.passRange.min && alkalinityPpm >= ALKALINITY.passRange.min;
  return hasBothMinerals ? Math.sqrt(excess) : 0;
}

function WaterChart({ water }) {
  const { colors } = useTheme();
  const [left, right] = [HARDNESS.passRange.min, HARDNESS.passRange.max].map(getHardnessX);
  const [bottom, top] = [ALKALINITY.passRange.min, ALKALINITY.passRange.max].map(getAlkalinityY);
  const middleY = (REGION.top + REGION.bottom) / 2;
  return (
    <G>
      <Rect
        x={REGION.left}
        y={REGION.top}
        width={REGION.right - REGION.left}
        height={REGION.bottom - REGION.top}
        rx={10}
        fill={colors.background}
      />
      <Path
        d={`M${left} ${REGION.top}H${right}V${REGION.bottom}H${left}zM${REGION.left} ${top}H${REGION.right}V${bottom}H${REGION.left}z`}
        fill={colors.surfaceMuted}
      />
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={colors.success}
        fillOpacity={0.22}
        stroke={colors.success}
      />
      {WATER_TYPES.map((waterType) => (
        <RegionLabel key={waterType.label} {...waterType} handle={getWaterPoint(water)} />
      ))}
      <Label x={REGION.left - 5} y={top} anchor="end">
        {ALKALINITY.passRange.max}
      </Label>
      <Label x={REGION.left - 5} y={bottom} anchor="end">
        {ALKALINITY.passRange.min}
      </Label>
      <Label x={left} y={REGION.bottom + 11}>
        {HARDNESS.passRange.min}
      </Label>
      <Label x={right} y={REGION.bottom + 11}>
        {HARDNESS.passRange.max}
      </Label>
      <Label
        x={(REGION.left + REGION.right) / 2}
        y={REGION.bottom + 29}
        isStrong
        color="text"
      >{`Hardness ${water.hardnessPpm} ppm`}</Label>
      <G transform={`translate(9 ${middleY}) rotate(-90)`}>
        <Label x={0} y={0} isStrong color="text">{`Alkalinity ${water.alkalinityPpm} ppm`}</Label>
      </G>
    </G>
  );
}

export default function WaterChemistryDiagram() {
  const [water, setWater] = useState({ hardnessPpm: 240, alkalinityPpm: 100 });
  const description = describeWater(water);

  return (
    <Diagram
      hint="Drag into the green"
      caption={description}
      note="Illustrative. The lemon stands for acidity."
    >
      <Canvas
        height={302}
        description="A glass of coffee and a cutaway boiler above a chart of hardness and alkalinity"
        overlay={
          <DragPoint
            label="Water"
            valueText={`Hardness ${water.hardnessPpm} ppm, alkalinity ${water.alkalinityPpm} ppm`}
            {...getWaterPoint(water)}
            region={REGION}
            onMove={(point) => setWater(getWaterAt(point))}
          />
        }
      >
        <AcidityGlass x={72} y={89} alkalinityPpm={water.alkalinityPpm} />
        <Label x={72} y={104} isStrong color="text">
          {description.tasteLabel}
        </Label>
        <WornBoiler
          x={218}
          y={52}
          scaleLevel={estimateScaleLevel(water)}
          rustLevel={Math.sqrt(
            mapRange(water.alkalinityPpm, [0, ALKALINITY.passRange.min], [1, 0])
          )}
        />
        <Label x={218} y={104} isStrong color="text">
          {description.boilerLabel}
        </Label>
        <WaterChart water={water} />
      </Canvas>
    </Diagram>
  );
}
