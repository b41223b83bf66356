import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { MATERIALS } from '../../../constants/materials';
import { formatTemperature } from '../../../domain/converter/formatTemperature';
import { HEART_MOVES } from '../../../domain/latteArt/pourMoves';
import { getVariedLayers } from '../../../domain/latteArt/variedPour';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { CUP_SURFACE_RADIUS, CupTop } from '../../parts/CupTop';
import { FoamPattern } from '../../parts/FoamPattern';
import { mapColor, mapRange } from '../../svg/interpolation';
import { createRoundedLoopPath, createScatter } from '../../svg/paths';
import { Tag } from '../../svg/Tag';
import { Carton } from './Carton';
import { CartonEmblem } from './CartonEmblem';
import { createDiskPoints } from './createDiskPoints';

const BARISTA_TOLERANCE_C = 9;
const SPLITTING_RANGE_C = 12;
const HEART_LAYERS = getVariedLayers(HEART_MOVES, {});
const CURD_CENTERS = createDiskPoints({
  count: 110,
  radius: CUP_SURFACE_RADIUS,
  jitter: 6,
  seed: 11,
});
const CURD_VERTEX_COUNT = 7;
const CURD_SHAPES = createScatter(CURD_CENTERS.length * CURD_VERTEX_COUNT, 13);

const MILKS = [
  {
    value: 'oat',
    label: 'Oat',
    color: '#8f6420',
    splitOnsetC: 66,
    smoothText: 'Oat has little protein to clump, so it is the most forgiving of the three.',
  },
  {
    value: 'soy',
    label: 'Soy',
    color: '#3f6f45',
    splitOnsetC: 53,
    smoothText:
      'Soy is rich in protein and foams well, as long as it stays cool enough for the acid.',
  },
  {
    value: 'almond',
    label: 'Almond',
    color: '#9c4a32',
    splitOnsetC: 57,
    smoothText: 'Almond holds for now, but its foam is light. Swirl and pour at once.',
  },
];

const EDITIONS = [
  { value: 'regular', label: 'Regular' },
  { value: 'barista', label: 'Barista edition' },
];

function getCaption({ milk, isBarista, splitFraction }) {
  if (splitFraction === 0) return { title: 'Smooth', text: milk.smoothText };
  if (splitFraction < 0.6) {
    return {
      title: 'Grainy',
      text: `Heat and the coffee's acid are starting to clump the ${milk.value} protein. Steam it cooler.`,
    };
  }
  return {
    title: 'Split',
    text: isBarista
      ? 'Even an acidity regulator has its limit. Remake the drink at 55 to 60 °C.'
      : 'The protein has gathered into curds. Steam cooler, or use a barista edition to buffer the acid.',
  };
}

function Curds({ splitFraction }) {
  const paths = CURD_CENTERS.map((center, curdIndex) => {
    const curdRadius = Math.sqrt(splitFraction) * (3 + 8 * center.size ** 2);
    const vertices = Array.from({ length: CURD_VERTEX_COUNT }, (_, vertexIndex) => {
      const angle = (2 * Math.PI * vertexIndex) / CURD_VERTEX_COUNT;
      const radius =
        curdRadius * (0.35 + 1.1 * CURD_SHAPES[curdIndex * CURD_VERTEX_COUNT + vertexIndex].size);
      return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
    });
    return createRoundedLoopPath(vertices);
  });
  return (
    <Path d={paths.join('')} fill={MATERIALS.foam} stroke={MATERIALS.crema} strokeWidth={0.8} />
  );
}

export default function PlantMilksDiagram() {
  const [milkId, setMilkId] = useState('soy');
  const [editionId, setEditionId] = useState('barista');
  const [temperatureC, setTemperatureC] = useState(55);
  const milk = MILKS.find(({ value }) => value === milkId);
  const isBarista = editionId === 'barista';
  const onsetC = milk.splitOnsetC + (isBarista ? BARISTA_TOLERANCE_C : 0);
  const splitFraction = mapRange(temperatureC, [onsetC, onsetC + SPLITTING_RANGE_C], [0, 1]);
  const caption = getCaption({ milk, isBarista, splitFraction });
  const surfaceColor = mapColor(splitFraction, [0, 1], [MATERIALS.crema, MATERIALS.coffeeLight]);

  return (
    <Diagram
      hint="Choose a milk, then heat it"
      caption={caption}
      note="Illustrative. Every brand and coffee differs."
    >
      <SegmentedControl label="Plant milk" options={MILKS} value={milkId} onChange={setMilkId} />
      <Canvas
        height={196}
        description={`A carton of ${milk.value} milk beside a latte. ${caption.title}`}
      >
        <Carton transform="translate(48 184)" color={milk.color} name={milk.label}>
          <CartonEmblem source={milk.value} />
        </Carton>
        {isBarista ? <Tag x={49} y={17} label="Barista" isSelected /> : null}
        <CupTop
          hasSaucer={false}
          colors={[surfaceColor, surfaceColor, MATERIALS.cremaDark, MATERIALS.coffee]}
          transform="translate(197 96) scale(0.8) rotate(40)"
        >
          <G transform="rotate(-40)">
            <FoamPattern layers={HEART_LAYERS} opacity={1 - splitFraction} />
          </G>
          {splitFraction > 0 ? <Curds splitFraction={splitFraction} /> : null}
        </CupTop>
      </Canvas>
      <SegmentedControl
        label="Edition"
        options={EDITIONS}
        value={editionId}
        onChange={setEditionId}
      />
      <ParameterSlider
        label="Steamed to"
        value={temperatureC}
        valueText={formatTemperature(temperatureC)}
        min={45}
        max={80}
        onChange={setTemperatureC}
      />
    </Diagram>
  );
}
