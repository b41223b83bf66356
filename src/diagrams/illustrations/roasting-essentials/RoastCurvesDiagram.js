import { useState } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import {
  getProbeTemperatureC,
  getRateOfRise,
  getRoastEvents,
} from '../../../domain/roasting/roastCurve';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Bean, getRoastColor, ROAST } from '../../parts/Bean';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath } from '../../svg/paths';
import { Reading } from '../../svg/Reading';
import { Shaded } from '../../svg/Shaded';
import { Burner } from './Burner';
import { RoastAxes } from './RoastAxes';
import { createProbePath, createRoastChart, createTimePath, formatMinutes } from './roastChart';

const CHART = createRoastChart({ top: 8, bottom: 190, right: 292, maxMin: 16.5 });
const INITIAL_HEAT_PERCENT = 60;
const RATE_OF_RISE_UNITS_PER_C = 2;
/** The latest time at which the rate of rise label starts and still fits the chart. */
const MAX_RATE_LABEL_MIN = 11;

// `start` is the burner's percentage.
const HEAT_ZONES = [
  {
    start: 0,
    title: 'Close to stalling',
    text: 'The curve flattens and the rate of rise sinks toward zero. A roast that drags risks a flat, baked cup.',
  },
  {
    start: 45,
    title: 'A steady roast',
    text: 'The rate of rise peaks early and eases down, leaving a fifth to a quarter of the time for development.',
  },
  {
    start: 70,
    title: 'A quick roast',
    text: 'First crack comes sooner and development shrinks. Expect a brighter, fruitier cup.',
  },
  {
    start: 86,
    title: 'Racing',
    text: 'The beans rush through first crack. The outside can burn while the center stays grassy.',
  },
];

function getAirTemperatureC(heatPercent) {
  return mapRange(heatPercent, [30, 45, 69, 100], [226, 232, 244, 290]);
}

function createRoast(heatPercent) {
  const airTemperatureC = getAirTemperatureC(heatPercent);
  const events = getRoastEvents(airTemperatureC);
  const getRateY = (elapsedMin) =>
    CHART.bottom -
    Math.max(getRateOfRise(elapsedMin, airTemperatureC), 0) * RATE_OF_RISE_UNITS_PER_C;
  const rateLabelMin = Math.min(events.dropMin, MAX_RATE_LABEL_MIN);
  return {
    ...events,
    probePath: createProbePath(CHART, events.dropMin, airTemperatureC),
    ratePath: createTimePath(CHART, [events.turningPointMin + 0.1, events.dropMin], getRateY),
    rateLabelPoint: { x: CHART.getX(rateLabelMin) + 4, y: getRateY(rateLabelMin) - 12 },
    getPoint: (elapsedMin) => ({
      x: CHART.getX(elapsedMin),
      y: CHART.getY(getProbeTemperatureC(elapsedMin, airTemperatureC)),
    }),
  };
}

const REFERENCE_PATH = createRoast(INITIAL_HEAT_PERCENT).probePath;

function Curve({ roast }) {
  const { colors } = useTheme();
  const [charge, turningPoint, firstCrack, drop] = [
    0,
    roast.turningPointMin,
    roast.firstCrackMin,
    roast.dropMin,
  ].map(roast.getPoint);
  return (
    <G>
      <Shaded
        d={`${roast.probePath}V${CHART.bottom}H${CHART.left}z`}
        direction="right"
        opacity={0.3}
        colors={[ROAST.green, ROAST.green, ROAST.yellow, ROAST.tan, ROAST.light].map(getRoastColor)}
      />
      <Rect
        x={firstCrack.x}
        y={CHART.top}
        width={drop.x - firstCrack.x}
        height={CHART.bottom - CHART.top}
        fill={MATERIALS.cremaDark}
        fillOpacity={0.2}
      />
      <Path
        d={REFERENCE_PATH}
        fill="none"
        stroke={colors.text}
        strokeOpacity={0.18}
        strokeWidth={2}
      />
      <Path
        d={roast.ratePath}
        fill="none"
        stroke={colors.danger}
        strokeWidth={2}
        strokeDasharray="5 3"
      />
      <Path
        d={roast.probePath}
        fill="none"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={createCirclesPath(
          [charge, turningPoint, firstCrack].map((point) => ({ ...point, radius: 4.5 }))
        )}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
      <Bean {...drop} size={22} rotation={30} roast={0.62} />
      <Label x={charge.x + 6} y={charge.y - 12} anchor="start" color="text">
        Charge
      </Label>
      <Label x={firstCrack.x - 3} y={firstCrack.y - 29} anchor="end" color="text">
        First crack
      </Label>
      <Label x={CHART.left + 8} y={74} anchor="start" color="text">
        Turning
      </Label>
      <Label x={CHART.left + 11} y={89} anchor="start" color="text">
        point
      </Label>
      <Path d={`M${turningPoint.x} ${turningPoint.y}V99`} stroke={colors.text} />
      <Path d={`M${firstCrack.x} ${firstCrack.y}V${CHART.top}`} stroke={colors.text} />
      <Label {...roast.rateLabelPoint} anchor="start" color="danger" isStrong>
        Rate of rise
      </Label>
    </G>
  );
}

export default function RoastCurvesDiagram() {
  const [heatPercent, setHeatPercent] = useState(INITIAL_HEAT_PERCENT);
  const roast = createRoast(heatPercent);

  return (
    <Diagram
      hint="Drag the heat"
      caption={getStage(HEAT_ZONES, heatPercent)}
      note="An illustrative model. Every batch is dropped at 216 °C."
    >
      <Canvas height={264} description="A roast curve and its rate of rise, above a gas burner">
        <RoastAxes chart={CHART} />
        <Curve roast={roast} />
        <Burner x={33} y={256} flameCount={3} flameHeight={heatPercent * 0.36} />
        <Reading
          x={108}
          y={238}
          anchor="middle"
          label="First crack"
          value={formatMinutes(roast.firstCrackMin)}
        />
        <Reading
          x={178}
          y={238}
          anchor="middle"
          label="Drop"
          value={formatMinutes(roast.dropMin)}
        />
        <Reading
          x={254}
          y={238}
          anchor="middle"
          label="Development"
          value={`${Math.round(roast.developmentPercent)}%`}
        />
      </Canvas>
      <ParameterSlider
        label="Burner"
        value={heatPercent}
        valueText={`${heatPercent}%`}
        min={30}
        max={100}
        onChange={setHeatPercent}
      />
    </Diagram>
  );
}
