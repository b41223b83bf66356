import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Dripper } from '../../parts/Dripper';
import { EspressoMachine } from '../../parts/EspressoMachine';
import { FrenchPress } from '../../parts/FrenchPress';
import { Label } from '../../svg/Label';
import { createLinePath } from '../../svg/paths';
import { Shaded } from '../../svg/Shaded';
import { calculateVolume, FINES_LIMIT_UM, FINES_PEAK_UM, PEAK_RANGE_UM } from './grindModel';
import { GrindSample } from './GrindSample';
import { Cezve, MokaPot } from './StovetopBrewers';

const PLOT = { left: 4, width: 292, baseY: 228, height: 100, minUm: 11, maxUm: 9000 };
const SAMPLE_COUNT = 36;
const BOULDER_FACTOR = 1.5;
const BREWER = { x: 226, y: 118 };

const GRINDS = [
  {
    start: PEAK_RANGE_UM.min,
    title: 'Turkish',
    text: 'Powder, like flour. The main peak almost meets the fines, and everything extracts within moments.',
    brewer: <Cezve {...BREWER} />,
  },
  {
    start: 250,
    title: 'Espresso',
    text: 'Finer than table salt. Plenty of fines fill the gaps and give the pump something to push against.',
    brewer: <EspressoMachine x={BREWER.x - 54} y={BREWER.y - 114} scale={0.57} pressureBar={9} />,
  },
  {
    start: 425,
    title: 'Moka pot',
    text: 'A little coarser than espresso. With fewer fines, gentle steam pressure can get through the bed.',
    brewer: <MokaPot {...BREWER} />,
  },
  {
    start: 600,
    title: 'Pour-over',
    text: 'Like coarse sand. Water drains by gravity, and the fines that remain set how fast.',
    brewer: <Dripper {...BREWER} scale={0.62} serverLevel={0.5} waterLevel={0.75} isDripping />,
  },
  {
    start: 925,
    title: 'French press',
    text: 'Like coarse sea salt. Fines are fewer but never gone, and the boulders need a long steep.',
    brewer: <FrenchPress {...BREWER} scale={0.6} liquidLevel={0.85} />,
  },
];

function getSizeX(sizeUm) {
  return (
    PLOT.left + (PLOT.width * Math.log(sizeUm / PLOT.minUm)) / Math.log(PLOT.maxUm / PLOT.minUm)
  );
}

const getCurveY = (sizeUm, peakUm) => PLOT.baseY - calculateVolume(sizeUm, peakUm) * PLOT.height;

/** Returns the closed area under the curve from `fromUm` to `toUm`. */
function createAreaPath(peakUm, fromUm, toUm) {
  const points = Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const sizeUm = fromUm * (toUm / fromUm) ** (index / SAMPLE_COUNT);
    return [getSizeX(sizeUm), getCurveY(sizeUm, peakUm)];
  });
  return `${createLinePath(points)}V${PLOT.baseY}H${getSizeX(fromUm)}z`;
}

function DistributionCurve({ peakUm }) {
  const { colors } = useTheme();
  const boulderLimitUm = peakUm * BOULDER_FACTOR;
  const boulderX = getSizeX(boulderLimitUm);
  return (
    <G>
      <Shaded
        d={createAreaPath(peakUm, PLOT.minUm, FINES_LIMIT_UM)}
        colors={[MATERIALS.cremaLight, MATERIALS.crema]}
      />
      <Shaded
        d={createAreaPath(peakUm, FINES_LIMIT_UM, boulderLimitUm)}
        colors={[MATERIALS.cremaDark, MATERIALS.coffee]}
      />
      <Path d={createAreaPath(peakUm, boulderLimitUm, PLOT.maxUm)} fill={MATERIALS.heat} />
      <Path
        d={`M${PLOT.left} ${PLOT.baseY}h${PLOT.width}M${getSizeX(100)} ${PLOT.baseY}v5M${getSizeX(1000)} ${PLOT.baseY}v5`}
        stroke={colors.textMuted}
      />
      <Label
        x={getSizeX(FINES_PEAK_UM)}
        y={getCurveY(FINES_PEAK_UM, peakUm) - 12}
        isStrong
        color="text"
      >
        Fines
      </Label>
      <Label x={boulderX + 13} y={PLOT.baseY - 34} anchor="start" isStrong color="text">
        Boulders
      </Label>
      <Label x={PLOT.left} y={243} anchor="start">
        Microns
      </Label>
      <Label x={getSizeX(100)} y={243}>
        100
      </Label>
      <Label x={getSizeX(1000)} y={243}>
        1000
      </Label>
    </G>
  );
}

export default function GrindDistributionDiagram() {
  const [peakUm, setPeakUm] = useState(750);
  const grind = getStage(GRINDS, peakUm);

  return (
    <Diagram
      hint="Drag the grinder setting"
      caption={grind}
      note="An illustrative curve. Every grinder has its own."
    >
      <Canvas
        height={252}
        description={`Magnified grounds and their particle size curve, ground for ${grind.title}`}
      >
        <GrindSample x={66} y={62} peakUm={peakUm} />
        {grind.brewer}
        <DistributionCurve peakUm={peakUm} />
      </Canvas>
      <ParameterSlider
        label="Main peak"
        value={peakUm}
        valueText={`${peakUm} microns`}
        {...PEAK_RANGE_UM}
        step={25}
        onChange={setPeakUm}
      />
    </Diagram>
  );
}
