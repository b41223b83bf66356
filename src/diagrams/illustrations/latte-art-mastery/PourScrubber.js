import { useState } from 'react';
import { G } from 'react-native-svg';

import { getStageFrame } from '../../../domain/latteArt/pourTimeline';
import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { CUP_SURFACE_RADIUS, CupTop } from '../../parts/CupTop';
import { FoamPattern } from '../../parts/FoamPattern';
import { Tag } from '../../svg/Tag';
import { PouringJug } from './PouringJug';

// Leaves room above the cup for a raised jug at the far rim.
const CUP_TRANSFORM = 'translate(148 174) scale(0.9)';
const RAISED_MOVE_TYPES = ['mix', 'cut'];

/** Scrubs through `stages` (from `createPourStages`). `header` is a control above the drawing. */
export function PourScrubber({ patternName, stages, header }) {
  const [progress, setProgress] = useState(1);
  const stage = getStage(stages, progress);
  const { layers, line, stream, move } = getStageFrame(stage, progress);
  const isRaised = RAISED_MOVE_TYPES.includes(move.type);
  const jugLabel = isRaised ? 'Jug high' : 'Jug low';

  return (
    <Diagram
      hint="Play or drag to pour"
      caption={stage}
      note="An illustrative pour, as the guest sees it."
    >
      {header}
      <Canvas height={302} description={`A ${patternName} in a cup, from above. ${stage.title}`}>
        <G transform={CUP_TRANSFORM}>
          <CupTop>
            <FoamPattern layers={layers} line={line} isLastLayerJoined={move.phase === 'head'} />
          </CupTop>
          {stream ? (
            <PouringJug
              x={stream.x * CUP_SURFACE_RADIUS}
              y={stream.y * CUP_SURFACE_RADIUS}
              isRaised={isRaised}
            />
          ) : null}
        </G>
        <Tag
          x={256}
          y={26}
          width={84}
          label={stream ? jugLabel : 'Jug away'}
          isSelected={Boolean(stream)}
        />
      </Canvas>
      <SequenceScrubber label="Pour" stages={stages} progress={progress} onChange={setProgress} />
    </Diagram>
  );
}
