import { useState } from 'react';
import { Path } from 'react-native-svg';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MATERIALS } from '../../../constants/materials';
import { createFoamCells } from '../../../domain/milk/foamCells';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Bubbles } from '../../parts/Bubbles';
import { Cup, getCupLevelY } from '../../parts/Cup';
import { Magnifier } from '../../parts/Magnifier';
import { Arrow } from '../../svg/Arrow';
import { mapColor, mapRange } from '../../svg/interpolation';
import { createRoundedLoopPath } from '../../svg/paths';
import { createDiskPoints } from './createDiskPoints';
import { LENS } from './lens';

const MAX_SECONDS = 180;
const GLASS = { x: 48, y: 182, width: 88, height: 150 };
const DRAINAGE_POINTS = [0, 0.2, 0.55, 1];

const FOAMS = [
  {
    value: 'fine',
    label: 'Microfoam',
    drainageSeconds: 180,
    bubbleRadius: 9,
    visibleBubbleScale: 0.7,
    centers: createDiskPoints({ count: 84, radius: LENS.radius + 16, jitter: 2, seed: 2 }),
    freshTitle: 'Fresh microfoam',
    freshText:
      'Small, round bubbles, each coated in protein, with plenty of milk between. Pour now.',
  },
  {
    value: 'coarse',
    label: 'Coarse froth',
    drainageSeconds: 80,
    bubbleRadius: 19,
    visibleBubbleScale: 1.5,
    centers: createDiskPoints({ count: 26, radius: LENS.radius + 20, jitter: 5, seed: 6 }),
    freshTitle: 'Fresh froth',
    freshText: 'Large bubbles leave wide channels between them, so the milk will run out fast.',
  },
];

const AGED_STAGES = [
  {
    start: 0.08,
    title: 'Draining',
    text: 'Milk runs down between the bubbles and collects below. A swirl would still mix it back.',
  },
  {
    start: 0.35,
    title: 'Dry foam',
    text: 'The bubbles press together into flat-sided cells. The cap is stiff and no longer pours.',
  },
  {
    start: 0.7,
    title: 'Coarsening',
    text: 'Thin walls break, so small bubbles merge into large ones and the foam shrinks.',
  },
];

function FoamCells({ foam, drainage }) {
  const mapDrainage = (outputs) => mapRange(drainage, DRAINAGE_POINTS, outputs);
  const centers = foam.centers.slice(
    0,
    Math.round(foam.centers.length * mapDrainage([1, 1, 0.75, 0.35]))
  );
  const cells = createFoamCells(centers, {
    maxRadius: foam.bubbleRadius * mapDrainage([0.85, 1.15, 2.2, 5]),
    wallThickness: mapDrainage([4, 3.5, 2.5, 1.5]),
  });
  const glintsPath = centers.map(({ x, y }) => `M${x - 4.5} ${y - 1}q0.5-3 3.5-3.5`).join('');
  return (
    <>
      <Path
        d={cells.map((cell) => createRoundedLoopPath(cell)).join('')}
        fill="#d5e6ec"
        stroke="#5b8aa8"
        strokeWidth={1.2}
      />
      <Path
        d={glintsPath}
        fill="none"
        stroke={MATERIALS.milk}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
}

function DrainingGlass({ foam, drainage, milkLevel, foamLevel }) {
  const foamColor = mapColor(drainage, [0, 0.5], [MATERIALS.foam, '#ecd7b0']);
  const bubbleRadius = (1.4 + 2 * drainage) * foam.visibleBubbleScale;
  const foamTopY = getCupLevelY(GLASS, foamLevel);
  const foamHeight = getCupLevelY(GLASS, milkLevel) - foamTopY;
  const layers = [
    { colors: [MATERIALS.milk, MATERIALS.milk], fraction: milkLevel },
    { colors: [foamColor, MATERIALS.foam], fraction: foamLevel - milkLevel },
  ];
  return (
    <Cup {...GLASS} layers={layers} isTumbler>
      <Bubbles
        top={foamTopY - GLASS.y + bubbleRadius}
        height={foamHeight - 2 * bubbleRadius}
        radius={bubbleRadius}
      />
    </Cup>
  );
}

export default function FoamScienceDiagram() {
  const [foamId, setFoamId] = useState('fine');
  const [seconds, setSeconds] = useState(0);
  const foam = FOAMS.find(({ value }) => value === foamId);
  const drainage = Math.min(seconds / foam.drainageSeconds, 1);
  const stage = getStage(
    [{ start: 0, title: foam.freshTitle, text: foam.freshText }, ...AGED_STAGES],
    drainage
  );
  const milkLevel = mapRange(drainage, DRAINAGE_POINTS, [0, 0.48, 0.6, 0.64]);
  const foamLevel = mapRange(drainage, DRAINAGE_POINTS, [0.92, 0.92, 0.88, 0.76]);

  return (
    <Diagram
      hint="Drag time forward"
      caption={stage}
      note="Illustrative timing. Protein is outlined in blue."
    >
      <SegmentedControl label="Foam" options={FOAMS} value={foamId} onChange={setFoamId} />
      <Canvas
        height={192}
        description={`A glass of steamed milk with its bubbles magnified. ${stage.title}`}
      >
        <DrainingGlass
          foam={foam}
          drainage={drainage}
          milkLevel={milkLevel}
          foamLevel={foamLevel}
        />
        {stage === AGED_STAGES[0] ? (
          <Arrow from={[GLASS.x, 96]} to={[GLASS.x, 146]} color={MATERIALS.wood} />
        ) : null}
        <Magnifier
          {...LENS}
          target={{ x: 70, y: getCupLevelY(GLASS, foamLevel - 0.07) }}
          backgroundColor={MATERIALS.milk}
        >
          <FoamCells foam={foam} drainage={drainage} />
        </Magnifier>
      </Canvas>
      <ParameterSlider
        label="Time since steaming"
        value={seconds}
        valueText={`${seconds} s`}
        min={0}
        max={MAX_SECONDS}
        step={5}
        onChange={setSeconds}
      />
    </Diagram>
  );
}
