import { useState } from 'react';

import { getStageFrame } from '../../../domain/latteArt/pourTimeline';
import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { CUP_SURFACE_RADIUS, CupTop } from '../../parts/CupTop';
import { FoamPattern } from '../../parts/FoamPattern';
import { Tag } from '../../svg/Tag';
import { PouringJug } from './PouringJug';

const CENTER = { x: 146, y: 142 };
const RAISED_MOVE_TYPES = ['mix', 'cut'];

/** Scrubs through `stages` (from `createPourStages`). `header` is a control above the drawing. */
export function PourScrubber({ patternName, stages, header }) {
  const [progress, setProgress] = useState(1);
  const stage = getStage(stages, progress);
  const { layers, line, stream, move } = getStageFrame(stage, progress);
  const isRaised = RAISED_MOVE_TYPES.includes(move.type);

  return (
    <Diagram
      hint="Play or drag to pour"
      caption={stage}
      note="An illustrative pour, as the guest sees it."
    >
      {header}
      <Canvas height={286} description={`A ${patternName} in a cup, from above. ${stage.title}`}>
        <CupTop transform={`translate(${CENTER.x} ${CENTER.y})`}>
          <FoamPattern layers={layers} line={line} isLastLayerJoined={move.phase === 'head'} />
        </CupTop>
        {stream ? (
          <>
            <PouringJug
              x={CENTER.x + stream.x * CUP_SURFACE_RADIUS}
              y={CENTER.y + stream.y * CUP_SURFACE_RADIUS}
              isRaised={isRaised}
            />
            <Tag x={262} y={14} width={74} label={isRaised ? 'Jug high' : 'Jug low'} isSelected />
          </>
        ) : null}
      </Canvas>
      <SequenceScrubber label="Pour" stages={stages} progress={progress} onChange={setProgress} />
    </Diagram>
  );
}
