import { useState } from 'react';
import { G } from 'react-native-svg';

import { ChipGroup } from '../../../components/ChipGroup';
import { Canvas } from '../../Canvas';
import { Diagram } from '../../Diagram';
import { Magnifier } from '../../parts/Magnifier';
import { Reading } from '../../svg/Reading';
import { Carton } from './Carton';
import { CartonEmblem } from './CartonEmblem';
import { createDiskPoints } from './createDiskPoints';
import { LENS } from './lens';
import { FatGlobules, ProteinClusters, SugarRings } from './MilkParticles';

const WHOLE_MILK = {
  fatPct: 3.5,
  proteinPct: 3.3,
  sugarPct: 4.8,
  fatCount: 13,
  fatScale: 1,
  proteinCount: 14,
  sugarCount: 21,
};

const MILKS = [
  {
    ...WHOLE_MILK,
    value: 'whole',
    label: 'Whole',
    color: '#b23a30',
    title: 'Whole milk',
    text: 'Protein to hold the bubbles and fat to make them glossy. The café default.',
  },
  {
    ...WHOLE_MILK,
    value: 'skim',
    label: 'Skim',
    color: '#356f96',
    fatPct: 0.1,
    proteinPct: 3.4,
    fatCount: 1,
    fatScale: 0.6,
    title: 'Skim milk',
    text: 'The fat is gone and the protein stays. It foams fast, but the foam is stiff and dry.',
  },
  {
    ...WHOLE_MILK,
    value: 'uht',
    label: 'UHT',
    color: '#96591f',
    hasBoundWhey: true,
    title: 'UHT milk',
    text: 'High heat has unfolded the whey protein onto the casein. It foams well and tastes a little cooked.',
  },
  {
    ...WHOLE_MILK,
    value: 'lactoseFree',
    label: 'Lactose-free',
    color: '#75509b',
    isLactoseSplit: true,
    title: 'Lactose-free milk',
    text: 'An enzyme has cut each lactose into two sweeter sugars. The protein is still there.',
  },
  {
    value: 'cream',
    label: 'Cream',
    color: '#3f6f45',
    fatPct: 36,
    proteinPct: 2.5,
    sugarPct: 3,
    fatCount: 34,
    fatScale: 1.05,
    proteinCount: 6,
    sugarCount: 8,
    title: 'Heavy cream',
    text: 'Ten times the fat crowds out the protein. It whips when cold, but barely foams under a wand.',
  },
];

const GRID = createDiskPoints({ count: 48, radius: LENS.radius, jitter: 2, seed: 4 });
const LEGEND_POINTS = [{ x: 0, y: 0, size: 0.3 }];

function LegendEntry({ x, name, sharePct, children }) {
  return (
    <G transform={`translate(${x} 214)`}>
      {children}
      <Reading x={18} y={1} size={15} label={name} value={`${sharePct}%`} />
    </G>
  );
}

export default function MilkCompositionDiagram() {
  const [milkId, setMilkId] = useState('whole');
  const milk = MILKS.find(({ value }) => value === milkId);
  const { proteinCount, sugarCount, fatCount, hasBoundWhey, isLactoseSplit } = milk;
  const fatStartIndex = proteinCount + sugarCount;

  return (
    <Diagram
      hint="Choose a milk to magnify"
      caption={milk}
      note="Typical values. Particles are not to scale."
    >
      <Canvas
        height={236}
        description={`${milk.title}, magnified: ${milk.fatPct}% fat, ${milk.proteinPct}% protein and ${milk.sugarPct}% sugar`}
      >
        <Carton transform="translate(48 176)" color={milk.color} name={milk.label}>
          <CartonEmblem source="dairy" />
        </Carton>
        <Magnifier {...LENS} target={{ x: 83, y: 100 }} backgroundColor="#f4f8f7">
          <FatGlobules
            points={GRID.slice(fatStartIndex, fatStartIndex + fatCount)}
            scale={milk.fatScale}
          />
          <ProteinClusters points={GRID.slice(0, proteinCount)} hasBoundWhey={hasBoundWhey} />
          <SugarRings points={GRID.slice(proteinCount, fatStartIndex)} isSplit={isLactoseSplit} />
        </Magnifier>
        <LegendEntry x={22} name="Protein" sharePct={milk.proteinPct}>
          <ProteinClusters points={LEGEND_POINTS} hasBoundWhey={hasBoundWhey} />
        </LegendEntry>
        <LegendEntry x={128} name="Fat" sharePct={milk.fatPct}>
          <FatGlobules points={LEGEND_POINTS} />
        </LegendEntry>
        <LegendEntry x={222} name={isLactoseSplit ? 'Sugars' : 'Lactose'} sharePct={milk.sugarPct}>
          <SugarRings points={LEGEND_POINTS} isSplit={isLactoseSplit} />
        </LegendEntry>
      </Canvas>
      <ChipGroup label="Milk" options={MILKS} value={milkId} onChange={setMilkId} />
    </Diagram>
  );
}
