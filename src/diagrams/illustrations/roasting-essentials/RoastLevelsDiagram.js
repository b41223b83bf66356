import { memo, useState } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { formatFixed } from '../../../domain/numbers/decimal';
import { Canvas } from '../../Canvas';
import { DragPoint } from '../../controls/DragPoint';
import { getStage } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { Bean, getRoastColor, ROAST } from '../../parts/Bean';
import { DigitalScale } from '../../parts/DigitalScale';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Meter } from '../../svg/Meter';
import { Shaded } from '../../svg/Shaded';

const TRACK = { from: { x: 24, y: 260 }, to: { x: 276, y: 260 } };
const STEP_COUNT = 40;

// `start` is the darkness, from 0 to 1.
const LEVELS = [
  {
    start: 0,
    title: 'Light',
    text: 'Dropped soon after first crack. Bright and fruity, but dense, so grind finer and brew hotter.',
  },
  {
    start: 0.3,
    title: 'Medium',
    text: 'Dropped between the cracks. Acidity softens, and caramel sweetness and body come forward.',
  },
  {
    start: 0.6,
    title: 'Medium-dark',
    text: 'At the edge of second crack. The first spots of oil appear, and chocolate replaces fruit.',
  },
  {
    start: 0.8,
    title: 'Dark',
    text: 'Oily, smoky and quick to extract, so grind coarser and brew cooler. The caffeine has barely moved.',
  },
];

const METERS = [
  { label: 'Acidity', range: [0.95, 0.15] },
  { label: 'Bitterness', range: [0.15, 0.95] },
  { label: 'Solubility', range: [0.4, 0.9] },
  { label: 'Caffeine', range: [0.6, 0.58] },
];

// Each bean is `[x, y, rotation]`, from the back of the pile to the front.
const PILE = [
  [0, -34, 90],
  [0, -62, 70],
  [-24, -42, -50],
  [26, -42, 40],
  [-46, -16, -70],
  [48, -16, 65],
  [-16, -14, 20],
  [16, -16, -30],
];

const getRoast = (darkness) => mapRange(darkness, [0, 0.45, 1], [0.52, ROAST.medium, ROAST.dark]);
const getTrackX = (darkness) => mapRange(darkness, [0, 1], [TRACK.from.x, TRACK.to.x]);

function WeighedBeans({ darkness }) {
  const weightG = mapRange(darkness, [0, 0.3, 0.8, 1], [89, 86, 82, 80]);
  const swelling = mapRange(darkness, [0, 1], [0.94, 1.1]);
  return (
    <G transform="translate(90 100)">
      <Ellipse cy={59} rx={84} ry={5} fill={MATERIALS.shadow} />
      <Path d="M-86 0a86 96 0 0 1 172 0z" fill={MATERIALS.cremaLight} fillOpacity={0.3} />
      <G transform={`scale(${swelling})`}>
        {PILE.map(([x, y, rotation], index) => (
          <Bean
            key={index}
            x={x}
            y={y + 4}
            size={48}
            rotation={rotation}
            roast={getRoast(darkness)}
          />
        ))}
      </G>
      <Shaded
        d="M-82 0H82C74 22 56 26 40 26h-80C-56 26-74 22-82 0z"
        colors={[MATERIALS.porcelain, MATERIALS.porcelainShade]}
        stroke={MATERIALS.porcelainEdge}
      />
      <DigitalScale x={0} y={26} readings={[`${formatFixed(weightG, 1)} g`]} />
      <Label x={0} y={76}>
        from 100 g of green
      </Label>
    </G>
  );
}

const RoastSwatches = memo(function RoastSwatches() {
  const darknessValues = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);
  return (
    <G>
      <Rect x={1} y={197} width={298} height={44} rx={14} fill={MATERIALS.porcelainShade} />
      {darknessValues.map((darkness) => (
        <Bean
          key={darkness}
          x={getTrackX(darkness)}
          y={219}
          size={34}
          rotation={20}
          roast={getRoast(darkness)}
        />
      ))}
      <Shaded
        as={Rect}
        x={12}
        y={TRACK.from.y - 5}
        width={276}
        height={10}
        rx={5}
        direction="right"
        colors={darknessValues.map(getRoast).map(getRoastColor)}
        stroke={MATERIALS.woodDark}
      />
      <Label x={12} y={286} anchor="start">
        Light
      </Label>
      <Label x={getTrackX(0.45)} y={286}>
        Medium
      </Label>
      <Label x={288} y={286} anchor="end">
        Dark
      </Label>
    </G>
  );
});

export default function RoastLevelsDiagram() {
  const [darkness, setDarkness] = useState(0.125);
  const level = getStage(LEVELS, darkness);
  const handleMove = ({ fraction }) => setDarkness(Math.round(fraction * STEP_COUNT) / STEP_COUNT);

  return (
    <Diagram
      hint="Drag from light to dark"
      caption={level}
      note="The bars and weights are illustrative."
    >
      <Canvas
        height={296}
        description="A dish of roasted beans on a scale, above a row of beans from light to dark"
        overlay={
          <DragPoint
            label="Roast level"
            valueText={level.title}
            x={getTrackX(darkness)}
            y={TRACK.from.y}
            region={TRACK}
            onMove={handleMove}
          />
        }
      >
        <WeighedBeans darkness={darkness} />
        {METERS.map(({ label, range }, index) => (
          <Meter
            key={label}
            x={196}
            y={24 + index * 40}
            width={98}
            label={label}
            fraction={mapRange(darkness, [0, 1], range)}
          />
        ))}
        <RoastSwatches />
      </Canvas>
    </Diagram>
  );
}
