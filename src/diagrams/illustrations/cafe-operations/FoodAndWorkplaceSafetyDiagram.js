import { useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { formatTemperature } from '../../../domain/converter/formatTemperature';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { mapColor, mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Reading } from '../../svg/Reading';
import { SandwichSample } from './SandwichSample';

const COLD_LIMIT_C = 5;
const HOT_LIMIT_C = 63;
const TEMPERATURE_STOPS = [0, 78];
const TUBE_X = 24;
const REGION = { from: { x: TUBE_X, y: 206 }, to: { x: TUBE_X, y: 18 } };

const BANDS = [
  {
    start: 0,
    title: 'Safely cold',
    isSafe: true,
    text: 'In the fridge, bacteria barely grow. They are not dead, so use-by dates still apply.',
  },
  {
    start: COLD_LIMIT_C + 1,
    title: 'Not cold enough',
    text: 'An overloaded fridge or a door left ajar. Growth is slow here, but it adds up overnight.',
  },
  {
    start: 18,
    title: 'Left out',
    text: 'On the counter, numbers climb by the hour while the food still looks and smells fine.',
  },
  {
    start: 30,
    title: 'Fastest growth',
    text: 'Near body heat, as on top of the machine, some bacteria double every 20 minutes.',
  },
  {
    start: 46,
    title: 'Warm is not hot',
    text: 'Growth slows, but there is no safety margin. A cooler corner of the food can still be breeding bacteria.',
  },
  {
    start: HOT_LIMIT_C,
    title: 'Safely hot',
    isSafe: true,
    text: 'Bacteria cannot multiply. Heat does not remove toxins from earlier, so it cannot rescue old food.',
  },
];

/** Returns an illustrative number of doublings in four hours at `temperatureC`. */
function estimateDoublingCount(temperatureC) {
  return mapRange(
    temperatureC,
    [COLD_LIMIT_C, 10, 20, 30, 37, 43, 50, 56],
    [0, 1, 4, 9, 12, 10, 3, 0]
  );
}

function describeGrowth(doublingCount, isSafe) {
  if (isSafe) return 'Under control';
  return doublingCount === 0 ? 'At risk' : `${2 ** doublingCount}× bacteria`;
}

const getTemperatureY = (temperatureC) =>
  mapRange(temperatureC, TEMPERATURE_STOPS, [REGION.from.y, REGION.to.y]);

function Thermometer({ temperatureC }) {
  const { colors } = useTheme();
  const hotY = getTemperatureY(HOT_LIMIT_C);
  const coldY = getTemperatureY(COLD_LIMIT_C);
  const fluidColor = mapColor(
    temperatureC,
    [COLD_LIMIT_C, 20, HOT_LIMIT_C],
    [MATERIALS.waterDark, MATERIALS.heat, MATERIALS.cherry]
  );
  return (
    <G>
      <Rect x={TUBE_X} y={6} width={116} height={236} rx={12} fill={colors.successMuted} />
      <Rect x={TUBE_X} y={hotY} width={116} height={coldY - hotY} fill={colors.dangerMuted} />
      <Path
        d={`M${TUBE_X} ${hotY}h116M${TUBE_X} ${coldY}h116`}
        stroke={colors.danger}
        strokeDasharray={[3, 3]}
      />
      <Label x={90} y={22} isStrong color="success">
        Hot holding
      </Label>
      <Label x={90} y={40} color="success">{`${HOT_LIMIT_C} °C and up`}</Label>
      <Label x={90} y={116} size={15} isStrong color="danger">
        Danger
      </Label>
      <Label x={90} y={134} size={15} isStrong color="danger">
        zone
      </Label>
      <Label x={92} y={209} isStrong color="success">
        Fridge
      </Label>
      <Label x={92} y={227} color="success">{`${COLD_LIMIT_C} °C or less`}</Label>
      <Path
        d={`M${TUBE_X - 11} 15a11 11 0 0 1 22 0V212a18 18 0 1 1-22 0z`}
        fill={MATERIALS.porcelain}
        stroke={MATERIALS.glassEdge}
        strokeWidth={1.8}
      />
      <Path
        d={`M${TUBE_X + 7} ${REGION.from.y}V${REGION.to.y}`}
        stroke={MATERIALS.steelDark}
        strokeWidth={6}
        strokeDasharray={[1, 11.05]}
      />
      <Path
        d={`M${TUBE_X} 226V${getTemperatureY(temperatureC)}`}
        stroke={fluidColor}
        strokeWidth={8}
      />
      <Circle cx={TUBE_X} cy={226} r={12.5} fill={fluidColor} />
      <Circle cx={TUBE_X - 4} cy={222} r={3.5} fill={MATERIALS.highlight} />
    </G>
  );
}

export default function FoodAndWorkplaceSafetyDiagram() {
  const [temperatureC, setTemperatureC] = useState(22);
  const band = getStage(BANDS, temperatureC);
  const doublingCount = Math.round(estimateDoublingCount(temperatureC));
  const temperatureText = formatTemperature(temperatureC);

  return (
    <Diagram
      hint="Drag the temperature"
      caption={{ title: `${band.title}, ${temperatureText}`, text: band.text }}
      note="Illustrative. Growth varies with food and microbe."
    >
      <Canvas
        height={250}
        description="A thermometer beside a sandwich, with the bacteria on it magnified"
        overlay={
          <DragPoint
            label="Food temperature"
            valueText={temperatureText}
            x={TUBE_X}
            y={getTemperatureY(temperatureC)}
            region={REGION}
            onMove={({ fraction }) =>
              setTemperatureC(Math.round(mapRange(fraction, [0, 1], TEMPERATURE_STOPS)))
            }
          />
        }
      >
        <Thermometer temperatureC={temperatureC} />
        <Reading
          x={224}
          y={24}
          anchor="middle"
          color={band.isSafe ? 'success' : 'danger'}
          value={describeGrowth(doublingCount, band.isSafe)}
          label="After 4 hours"
        />
        <SandwichSample
          x={224}
          y={214}
          temperatureC={temperatureC}
          doublingCount={doublingCount}
          isSafe={band.isSafe}
        />
      </Canvas>
    </Diagram>
  );
}
