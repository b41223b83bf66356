import { memo, useState } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { getFreshness } from '../../../domain/roasting/freshness';
import { formatCount } from '../../../domain/text/formatCount';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Bean } from '../../parts/Bean';
import { CoffeeBag } from '../../parts/CoffeeBag';
import { Cup } from '../../parts/Cup';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { createCirclesPath, createLinePath, createScatter } from '../../svg/paths';

const MAX_AGE_DAYS = 70;
const BEST_RANGE_DAYS = [7, 35];
const CHART = { left: 8, right: 292, top: 186, bottom: 266 };
const CUP = { x: 214, y: 160, width: 104, height: 84 };
const GAS_BUBBLES = createScatter(16, 8);

// `start` is in days since roasting.
const AGE_STAGES = [
  {
    start: 0,
    title: 'Too fresh',
    text: 'Carbon dioxide streams out through the valve. Shots are foamy, uneven and sharp, so let the bag rest.',
  },
  {
    start: 3,
    title: 'Ready for filter',
    text: 'Enough gas has gone for filter coffee. Espresso is still gassy and needs a few more days.',
  },
  {
    start: BEST_RANGE_DAYS[0],
    title: 'At its best',
    text: 'The gas has calmed and most of the aroma remains. Shots run evenly and taste sweet.',
  },
  {
    start: BEST_RANGE_DAYS[1] + 1,
    title: 'Fading',
    text: 'Aroma is slipping away and the crema is thin. The coffee is still pleasant, but less distinct.',
  },
  {
    start: 50,
    title: 'Stale',
    text: 'Oxygen has dulled the aroma and the oils. The coffee is safe to drink, but tastes of cardboard.',
  },
];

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

const FreshnessChart = memo(function FreshnessChart() {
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
      <Label x={(bestLeft + bestRight) / 2} y={218} color="success" isStrong>
        Best
      </Label>
      <Path d={`M${CHART.left} ${CHART.bottom}H${CHART.right}`} stroke={colors.track} />
      <Path d={createSharePath('gas')} fill="none" stroke={MATERIALS.waterDark} strokeWidth={2.5} />
      <Path d={createSharePath('aroma')} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      <Label x={232} y={208} color="accent" isStrong>
        Aroma
      </Label>
      <Label x={180} y={254} isStrong>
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

function DegassingBag({ gas }) {
  const bubbles = GAS_BUBBLES.slice(0, Math.round(gas * GAS_BUBBLES.length)).map(
    ({ x, y, size }) => ({
      x: 66 + x * 84,
      y: 44 - x * (8 + y * 30) - y * 6,
      radius: 2 + x * 2 + size * 2.5,
    })
  );
  return (
    <G>
      <CoffeeBag transform="translate(14 24) scale(0.42)">
        <Rect x={26} y={104} width={148} height={160} rx={8} fill={MATERIALS.porcelain} />
        <Bean x={100} y={166} size={84} rotation={28} />
        <Path
          d="M54 226h92M70 244h60"
          stroke={MATERIALS.porcelainEdge}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </CoffeeBag>
      {bubbles.length > 0 ? (
        <Path
          d={createCirclesPath(bubbles)}
          fill={MATERIALS.water}
          fillOpacity={0.55}
          stroke={MATERIALS.waterDark}
        />
      ) : null}
    </G>
  );
}

function Shot({ gas, aroma }) {
  const { colors } = useTheme();
  const layers = [
    { colors: [MATERIALS.coffee, MATERIALS.espresso], fraction: 0.48 },
    { colors: [MATERIALS.cremaLight, MATERIALS.cremaDark], fraction: 0.02 + Math.sqrt(gas) * 0.42 },
  ];
  return (
    <G>
      <Cup {...CUP} layers={layers} />
      {[-22, 0, 22].map((offsetX) => (
        <Path
          key={offsetX}
          d={`M${CUP.x + offsetX} 68q-8 ${-7 * aroma} 0 ${-15 * aroma}t0 ${-15 * aroma}t0 ${(offsetX ? -10 : -20) * aroma}`}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={aroma}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
}

export default function FreshnessAndBlendingDiagram() {
  const { colors } = useTheme();
  const [ageDays, setAgeDays] = useState(1);
  const { gas, aroma } = getFreshness(ageDays);
  const x = getX(ageDays);

  return (
    <Diagram
      hint="Drag the days"
      caption={getStage(AGE_STAGES, ageDays)}
      note="An illustrative medium roast, kept as whole beans."
    >
      <Canvas
        height={288}
        description="A coffee bag releasing gas and an espresso made from it, above curves of gas and aroma"
      >
        <DegassingBag gas={gas} />
        <Shot gas={gas} aroma={aroma} />
        <FreshnessChart />
        <Path
          d={`M${x} ${CHART.top - 6}V${CHART.bottom}`}
          stroke={colors.textMuted}
          strokeDasharray="3 3"
        />
        <Circle
          cx={x}
          cy={getY(gas)}
          r={5.5}
          fill={MATERIALS.waterDark}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <Circle
          cx={x}
          cy={getY(aroma)}
          r={5.5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Canvas>
      <ParameterSlider
        label="Since roasting"
        value={ageDays}
        valueText={formatCount(ageDays, 'day')}
        min={0}
        max={MAX_AGE_DAYS}
        onChange={setAgeDays}
      />
    </Diagram>
  );
}
