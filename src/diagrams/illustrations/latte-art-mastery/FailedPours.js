import { memo, useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Deferred } from '../../../components/Deferred';
import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { HEART_MOVES, TULIP_MOVES } from '../../../domain/latteArt/pourMoves';
import { getVariedLayers } from '../../../domain/latteArt/variedPour';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { CupTop } from '../../parts/CupTop';
import { FoamPattern } from '../../parts/FoamPattern';
import { createCirclesPath, createScatter } from '../../svg/paths';
import { Tag } from '../../svg/Tag';
import { TexturedTulip } from './TexturedTulip';

const CELL = { width: 98, height: 140, columnCount: 3 };

const PITS_PATH = createCirclesPath(
  createScatter(60, 5).map(({ x, y, size }) => ({
    x: x * 190 - 95,
    y: y * 190 - 95,
    radius: 2.5 + size ** 2 * 6,
  }))
);

// A fault has either the `foamDepthCm` of its milk, or `moves` with the `variation` of its pour.
const FAULTS = [
  {
    id: 'blob',
    label: 'Blob',
    cause: 'Thick milk',
    foamDepthCm: 2,
    title: 'A stiff blob',
    text: 'Too much air, or a jug left standing. Stretch less and swirl right up to the pour.',
  },
  {
    id: 'faint',
    label: 'Faint',
    cause: 'Thin milk',
    foamDepthCm: 0.1,
    title: 'Washed out',
    text: 'Too little foam to hold a line. Stretch for a second or two longer.',
  },
  {
    id: 'pitted',
    label: 'Pitted',
    cause: 'Bubbles',
    moves: HEART_MOVES,
    variation: {},
    isPitted: true,
    title: 'A pitted surface',
    text: 'Large bubbles were never rolled in. Add air early, roll for longer and tap the jug.',
  },
  {
    id: 'tiny',
    label: 'Tiny',
    cause: 'Late start',
    moves: HEART_MOVES,
    variation: {},
    transform: 'scale(0.36)',
    title: 'A tiny pattern',
    text: 'The milk is fine, but the cup was nearly full. Come down sooner, with more flow.',
  },
  {
    id: 'leaning',
    label: 'Leaning',
    cause: 'Off center',
    moves: TULIP_MOVES,
    variation: { swirlAngle: -0.6 },
    title: 'A leaning pattern',
    text: 'The spout left the center line, so one eddy was stronger. Square the jug to the cup.',
  },
  {
    id: 'dragged',
    label: 'Dragged',
    cause: 'Low cut',
    moves: TULIP_MOVES,
    variation: { cutScale: 2.2 },
    transform: 'scale(0.5 1)',
    title: 'Dragged to a spike',
    text: 'The cut was low and heavy. Lift the jug and thin the stream before you move.',
  },
].map((fault, index) => ({
  ...fault,
  x: 52 + (index % CELL.columnCount) * CELL.width,
  y: (Math.floor(index / CELL.columnCount) + 0.5) * CELL.height,
  width: CELL.width,
  height: CELL.height,
}));

/** Simulates the pour. Six of these take several frames, so they render after the cups. */
function FaultPattern({ fault }) {
  if (!fault.moves) return <TexturedTulip foamDepthCm={fault.foamDepthCm} />;
  return <FoamPattern layers={getVariedLayers(fault.moves, fault.variation)} edgeWidth={2.5} />;
}

const FaultCup = memo(function FaultCup({ fault }) {
  return (
    <CupTop hasSaucer={false} transform="rotate(-45)">
      <G transform={`rotate(45) ${fault.transform ?? ''}`.trim()}>
        <Deferred>
          <FaultPattern fault={fault} />
        </Deferred>
        {fault.isPitted ? (
          <Path
            d={PITS_PATH}
            fill={MATERIALS.cremaLight}
            stroke={MATERIALS.coffeeLight}
            strokeWidth={1.8}
          />
        ) : null}
      </G>
    </CupTop>
  );
});

/** Six faulty cups. Selecting one replaces its symptom with its cause. */
export function FailedPours({ header }) {
  const { colors } = useTheme();
  const [faultId, setFaultId] = useState('blob');
  const selectedFault = FAULTS.find((fault) => fault.id === faultId);

  return (
    <Diagram hint="Tap a cup to diagnose it" caption={selectedFault}>
      {header}
      <Canvas
        height={2 * CELL.height}
        description="Six failed pours, from above"
        overlay={<TapTargets targets={FAULTS} selectedId={faultId} onSelect={setFaultId} />}
      >
        {FAULTS.map((fault) => {
          const isSelected = fault === selectedFault;
          return (
            <G key={fault.id} transform={`translate(${fault.x} ${fault.y - 14})`}>
              {isSelected ? <Circle r={50} fill={colors.accent} /> : null}
              <G transform={`scale(${isSelected ? 0.41 : 0.37})`}>
                <FaultCup fault={fault} />
              </G>
              <Tag
                x={0}
                y={66}
                width={88}
                label={isSelected ? fault.cause : fault.label}
                isSelected={isSelected}
              />
            </G>
          );
        })}
      </Canvas>
    </Diagram>
  );
}
