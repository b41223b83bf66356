import { useState } from 'react';

import { formatCount } from '../../../domain/text/formatCount';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { BEST_RANGE_DAYS, FreshnessChart, MAX_AGE_DAYS } from './FreshnessChart';
import { FreshnessScene } from './FreshnessScene';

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

export default function FreshnessAndBlendingDiagram() {
  const [ageDays, setAgeDays] = useState(1);

  return (
    <Diagram
      hint="Drag the days"
      caption={getStage(AGE_STAGES, ageDays)}
      note="An illustrative medium roast, kept as whole beans."
    >
      <Canvas
        height={294}
        description="A coffee bag releasing gas and an espresso made from it, above curves of gas and aroma"
      >
        <FreshnessScene ageDays={ageDays} />
        <FreshnessChart ageDays={ageDays} />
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
