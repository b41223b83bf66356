import { memo, useState } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Chocolate, HoneyJar, Lemon } from '../../parts/Foods';
import { ChartMarker } from '../../svg/ChartMarker';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createLinePath } from '../../svg/paths';

const STEP_COUNT = 50;
const SHELF_Y = 96;
const CHART = { left: 14, right: 286, top: 136, bottom: 218 };

const getBellValue = (value, center, spread) => Math.exp(-(((value - center) / spread) ** 2));

// `getIntensity` maps extraction (0 to 1) to how strongly the taste is noticed (0 to 1).
const TASTES = [
  {
    label: 'Acidity',
    Food: Lemon,
    x: 52,
    color: '#d4ab10',
    getIntensity: (extraction) => 0.16 + 0.8 * getBellValue(extraction, 0.08, 0.55),
  },
  {
    label: 'Sweetness',
    Food: HoneyJar,
    x: 150,
    color: '#e07f26',
    getIntensity: (extraction) => 0.08 + 0.84 * getBellValue(extraction, 0.54, 0.27),
  },
  {
    label: 'Bitterness',
    Food: Chocolate,
    x: 248,
    color: '#9a6248',
    getIntensity: (extraction) => 0.08 + 0.9 * getBellValue(extraction, 1, 0.36),
  },
];

const ZONES = [
  {
    start: 0,
    label: 'Very low',
    title: 'Sour and thin',
    text: 'Acids dissolve early, and little else has arrived to balance them. The cup is sharp and fades fast.',
  },
  {
    start: 0.24,
    label: 'Low',
    title: 'Bright, but short of sweetness',
    text: 'The fruit is showing, though it tastes unripe. A little more extraction will round it out.',
  },
  {
    start: 0.42,
    label: 'Balanced',
    title: 'Sweet and balanced',
    text: 'Sweetness turns the acid into ripe fruit, and a little bitterness gives depth. Stop here.',
  },
  {
    start: 0.66,
    label: 'High',
    title: 'Turning bitter',
    text: 'The acids are still in the cup, but bitterness is starting to cover them and the finish lingers.',
  },
  {
    start: 0.84,
    label: 'Very high',
    title: 'Bitter and dry',
    text: 'Bitterness has buried the fruit and the sweetness, and your tongue feels rough afterward.',
  },
];

const getChartX = (extraction) => mapRange(extraction, [0, 1], [CHART.left, CHART.right]);
const getChartY = (intensity) => mapRange(intensity, [0, 1], [CHART.bottom, CHART.top]);

const Curves = memo(function Curves() {
  return TASTES.map(({ label, color, getIntensity }) => {
    const d = createLinePath(
      Array.from({ length: STEP_COUNT + 1 }, (_, index) => [
        getChartX(index / STEP_COUNT),
        getChartY(getIntensity(index / STEP_COUNT)),
      ])
    );
    return (
      <G key={label}>
        <Path d={`${d}V${CHART.bottom}H${CHART.left}z`} fill={color} opacity={0.2} />
        <Path d={d} fill="none" stroke={color} strokeWidth={3} strokeLinecap="round" />
      </G>
    );
  });
});

function TasteLevel({ taste: { label, Food, x, color, getIntensity }, extraction }) {
  const intensity = getIntensity(extraction);
  const size = mapRange(intensity, [0, 1], [18, 90]);
  return (
    <G>
      <Ellipse cx={x} cy={SHELF_Y} rx={size * 0.42} ry={3} fill={MATERIALS.shadow} />
      <Food x={x} y={SHELF_Y - size * 0.48} size={size} />
      <Label x={x} y={SHELF_Y + 14} color="text" isStrong>
        {label}
      </Label>
      <Path
        d={`M${x - 14} ${SHELF_Y + 27}h28`}
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <ChartMarker x={getChartX(extraction)} y={getChartY(intensity)} color={color} />
    </G>
  );
}

export default function AciditySweetnessBitternessDiagram() {
  const { colors } = useTheme();
  const [extraction, setExtraction] = useState(0.34);
  const zone = getStage(ZONES, extraction);

  return (
    <Diagram
      hint="Drag the extraction"
      caption={zone}
      note="Illustrative curves of what you notice."
    >
      <Canvas
        height={240}
        description="A lemon, honey and chocolate that grow and shrink with acidity, sweetness and bitterness"
      >
        <Curves />
        <Path
          d={`M${getChartX(extraction)} ${CHART.top - 4}V${CHART.bottom}`}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        {TASTES.map((taste) => (
          <TasteLevel key={taste.label} taste={taste} extraction={extraction} />
        ))}
        <Label x={CHART.left} y={231} anchor="start">
          Under-extracted
        </Label>
        <Label x={CHART.right} y={231} anchor="end">
          Over-extracted
        </Label>
      </Canvas>
      <ParameterSlider
        label="Extraction"
        value={extraction}
        valueText={zone.label}
        min={0}
        max={1}
        step={1 / STEP_COUNT}
        onChange={setExtraction}
      />
    </Diagram>
  );
}
