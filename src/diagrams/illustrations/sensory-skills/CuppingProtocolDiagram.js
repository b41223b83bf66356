import { useState } from 'react';

import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { CuppingScene } from './CuppingScene';
import { CUPPING_STAGES } from './cuppingStages';

export default function CuppingProtocolDiagram() {
  const [progress, setProgress] = useState(0.2);
  const stage = getStage(CUPPING_STAGES, progress);

  return (
    <Diagram hint="Drag through the minutes" caption={stage} note="Temperatures are illustrative.">
      <Canvas height={226} description={`A glass cupping bowl from the side: ${stage.title}`}>
        <CuppingScene progress={progress} stageId={stage.id} />
      </Canvas>
      <SequenceScrubber
        label="Cupping step"
        stages={CUPPING_STAGES}
        progress={progress}
        onChange={setProgress}
      />
    </Diagram>
  );
}
