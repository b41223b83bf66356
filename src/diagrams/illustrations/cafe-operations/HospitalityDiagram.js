import { useState } from 'react';

import { ChipGroup } from '../../../components/ChipGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Canvas } from '../../Canvas';
import { Diagram } from '../../Diagram';
import { CounterScene } from './CounterScene';
import { SCENES } from './guestConversations';

const BARISTA_MOOD_BY_GUEST_MOOD = { happy: 'happy', unsure: 'unsure', upset: 'unsure' };

export default function HospitalityDiagram() {
  const [sceneId, setSceneId] = useState('greet');
  const [replyIndex, setReplyIndex] = useState(null);
  const scene = SCENES.find(({ value }) => value === sceneId);
  const hasReplied = replyIndex !== null;
  const outcome = hasReplied ? scene.replies[replyIndex] : scene.opening;

  function handleSceneChange(nextSceneId) {
    setSceneId(nextSceneId);
    setReplyIndex(null);
  }

  return (
    <Diagram hint="Choose your reply" caption={outcome}>
      <SegmentedControl
        label="Moment"
        options={SCENES}
        value={sceneId}
        onChange={handleSceneChange}
      />
      <Canvas
        height={220}
        description={`At the counter, a guest looks ${outcome.mood} and says: ${outcome.speech.join(' ')}`}
      >
        <CounterScene
          speech={outcome.speech}
          guestMood={outcome.mood}
          baristaMood={hasReplied ? BARISTA_MOOD_BY_GUEST_MOOD[outcome.mood] : 'calm'}
          hasCup={scene.hasCup}
        />
      </Canvas>
      <ChipGroup
        label="Your reply"
        options={scene.replies.map(({ label }, index) => ({ value: index, label }))}
        value={replyIndex}
        onChange={setReplyIndex}
      />
    </Diagram>
  );
}
