import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { Canvas, CANVAS_WIDTH } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { Clip } from '../../svg/Clip';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Meter } from '../../svg/Meter';
import { createRoundedRectPath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { getMeanTemperatureC, MAX_ALTITUDE_M } from './altitudeZones';
import { Shrub, Sprig } from './CoffeePlants';

const ALTITUDE_STEP_M = 50;
const TRAIL = { from: { x: 44, y: 272 }, to: { x: 262, y: 84 } };
const FRAME_PATH = createRoundedRectPath({ width: CANVAS_WIDTH, height: 296 });
const MOUNTAIN_PATH =
  'M6 296C20 270 40 254 70 230S122 180 150 160 200 112 226 90l24-30 14-14 14 12 22 12v226z';
const TERRACES_PATH =
  'M96 268q100 14 204-6M128 238q86 12 172-6M164 206q70 10 136-6M198 174q52 8 102-5M232 142q36 6 68-3';
const SHRUBS = [
  { x: 36, y: 260, size: 0.8 },
  { x: 66, y: 236, size: 0.85 },
  { x: 98, y: 208, size: 0.7 },
  { x: 126, y: 182, size: 0.68 },
  { x: 154, y: 159, size: 0.62 },
  { x: 180, y: 136, size: 0.55 },
  { x: 204, y: 113, size: 0.42 },
  { x: 250, y: 172, size: 0.5 },
  { x: 278, y: 170, size: 0.5 },
  { x: 218, y: 206, size: 0.6 },
  { x: 250, y: 205, size: 0.6 },
  { x: 280, y: 202, size: 0.6 },
];

const Landscape = memo(function Landscape() {
  return (
    <Clip d={FRAME_PATH}>
      <Path d={FRAME_PATH} fill={MATERIALS.waterDark} fillOpacity={0.18} />
      <Path
        d="M0 232l40-44 26 14 54-58 26 12 50-74 40 30v184H0z"
        fill={MATERIALS.waterDark}
        fillOpacity={0.25}
      />
      <Rect y={278} width={60} height={18} fill={MATERIALS.waterDark} />
      <Shaded d={MOUNTAIN_PATH} colors={['#a39c92', '#93a583', '#8fba7c', '#a5c27c', '#c5c47c']} />
      <Path d="M264 46l14 12 22 12v226h-70c40-70 16-130 38-190z" fill={MATERIALS.shadow} />
      <Path
        d={TERRACES_PATH}
        fill="none"
        stroke={MATERIALS.leaf}
        strokeOpacity={0.45}
        strokeWidth={1.5}
      />
      <Path
        d="M252 34a9 9 0 0 1 9-11 12 12 0 0 1 23 1 6 6 0 0 1 4 12h-33z"
        fill={MATERIALS.porcelain}
        fillOpacity={0.9}
      />
      <Path
        d={`M${TRAIL.from.x} ${TRAIL.from.y}L${TRAIL.to.x} ${TRAIL.to.y}`}
        stroke={MATERIALS.milk}
        strokeWidth={3}
        strokeDasharray="5 6"
        strokeLinecap="round"
      />
      {SHRUBS.map((shrub, index) => (
        <Shrub key={index} {...shrub} />
      ))}
    </Clip>
  );
});

export function Hillside({ altitudeM, onChange }) {
  const mapAltitude = (outputs) => mapRange(altitudeM, [0, MAX_ALTITUDE_M], outputs);
  const altitudeText = `${String(altitudeM).replace(/(\d)(\d{3})/, '$1,$2')} m`;
  const handleMove = ({ fraction }) =>
    onChange(Math.round((fraction * MAX_ALTITUDE_M) / ALTITUDE_STEP_M) * ALTITUDE_STEP_M);

  return (
    <Canvas
      height={296}
      description="A mountain that rises from the sea, with coffee trees on its slope"
      overlay={
        <DragPoint
          label="Altitude"
          valueText={altitudeText}
          x={mapAltitude([TRAIL.from.x, TRAIL.to.x])}
          y={mapAltitude([TRAIL.from.y, TRAIL.to.y])}
          region={TRAIL}
          onMove={handleMove}
        />
      }
    >
      <Landscape />
      <Label x={14} y={24} anchor="start" size={22} color="text" isStrong>
        {altitudeText}
      </Label>
      <Label
        x={14}
        y={46}
        anchor="start"
      >{`${getMeanTemperatureC(altitudeM)} °C on average`}</Label>
      <Meter
        x={14}
        y={74}
        width={92}
        label="Bean density"
        fraction={mapRange(altitudeM, [0, 2200], [0.3, 1])}
      />
      <Meter
        x={14}
        y={108}
        width={92}
        label="Acidity"
        fraction={mapRange(altitudeM, [0, 800, 2200], [0.1, 0.25, 1])}
      />
      <Circle cx={180} cy={44} r={35} fill={MATERIALS.porcelain} stroke={MATERIALS.porcelainEdge} />
      <Sprig
        x={180}
        y={52}
        size={1.05}
        leafSize={mapAltitude([0.88, 0.6])}
        cherryRadius={mapRange(altitudeM, [0, 1600, 2200, MAX_ALTITUDE_M], [5, 7, 6.5, 3])}
        cherryColors={[
          mapColor(altitudeM, [2100, 2400], [MATERIALS.cherryLight, MATERIALS.greenBeanLight]),
          mapColor(altitudeM, [2100, 2400], [MATERIALS.cherry, MATERIALS.greenBean]),
        ]}
      />
    </Canvas>
  );
}
