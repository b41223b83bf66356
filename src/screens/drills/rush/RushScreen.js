import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ERROR_PENALTY } from '../../../domain/rush/score';
import { DrillIntro } from '../DrillIntro';
import { RushRound } from './RushRound';
import { TicketsDrawing } from './TicketsDrawing';

const HOW_TO_STEPS = [
  {
    title: 'Drag the steps into order',
    text: 'Every ticket comes with a few steps out of place. Any order that works on a real bar is right.',
  },
  {
    title: 'Serve the oldest ticket first',
    text: 'A new one prints every 6 to 12 seconds. Only batch filter may jump the queue.',
  },
  {
    title: 'Keep it clean',
    text: `Each broken rule costs ${ERROR_PENALTY} points and tells you why. Practice has no clock.`,
  },
];

export function RushScreen() {
  const [session, setSession] = useState(null);
  const startRound = (isPractice) => setSession({ index: (session?.index ?? 0) + 1, isPractice });

  if (session) {
    return (
      <RushRound
        key={session.index}
        isPractice={session.isPractice}
        onStartRush={() => startRound(false)}
        onExit={() => setSession(null)}
      />
    );
  }

  return (
    <DrillIntro
      title="Rush simulator"
      tool="rush"
      variantKey="rush"
      tagline="Beat the morning rush."
      drawing={<TicketsDrawing />}
      steps={HOW_TO_STEPS}
      footer={
        <ButtonRow>
          <Button label="Practice" variant="secondary" isLarge onPress={() => startRound(true)} />
          <Button label="Start rush" isLarge onPress={() => startRound(false)} />
        </ButtonRow>
      }
    />
  );
}
