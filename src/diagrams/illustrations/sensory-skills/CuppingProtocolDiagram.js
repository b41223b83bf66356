import { useState } from 'react';

import { Canvas } from '../../Canvas';
import { getStage, SequenceScrubber } from '../../controls/SequenceScrubber';
import { Diagram } from '../../Diagram';
import { CUPPING_SCENE_HEIGHT, CuppingScene } from './CuppingScene';
import { CUPPING_STAGES } from './cuppingStages';

export default function CuppingProtocolDiagram() {
  const [progress, setProgress] = useState(0.2);
  const stage = getStage(CUPPING_STAGES, progress);

  return (
    <Diagram hint="Drag through the minutes" caption={stage} note="Temperatures are illustrative.">
      <Canvas
        height={CUPPING_SCENE_HEIGHT}
        description={`A glass cupping bowl between a tray of beans and a rinse glass: ${stage.title}`}
      >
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
