import { useState } from 'react';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { SWAN_MOVES } from '../../../domain/latteArt/pourMoves';
import { createPourStages } from '../../../domain/latteArt/pourTimeline';
import { FailedPours } from './FailedPours';
import { PourScrubber } from './PourScrubber';

const VIEW_OPTIONS = [
  { value: 'swan', label: 'Swan' },
  { value: 'faults', label: 'Failed pours' },
];

const STAGES = createPourStages(SWAN_MOVES, {
  mix: {
    title: 'Mix the base',
    text: 'Stop a little under half full. The neck and head need room at the end.',
  },
  body: {
    title: 'Ripple the body',
    text: 'Come down past the center and rock the jug until the ripples fan out.',
  },
  wing: {
    title: 'Lay the wing',
    text: 'Keep rocking and back away to one side, as for a leaning rosetta.',
  },
  edge: {
    title: 'Cut the inner edge',
    text: 'Lift and run down the side of the leaves. They gather into feathers.',
  },
  neck: {
    title: 'Draw the neck',
    text: 'Come down and linger for the breast, then curve back with the spout low.',
  },
  head: {
    title: 'Finish the head',
    text: 'Pause for a small circle, then lift and cut it. The point is the beak.',
  },
  finished: {
    title: 'A swan',
    text: 'A rosetta, a line and a tiny heart. Press play to see it poured.',
  },
});

export default function SwanAndTroubleshootingDiagram() {
  const [viewId, setViewId] = useState('swan');
  const header = (
    <SegmentedControl label="View" options={VIEW_OPTIONS} value={viewId} onChange={setViewId} />
  );

  if (viewId === 'faults') return <FailedPours header={header} />;
  return <PourScrubber patternName="swan" stages={STAGES} header={header} />;
}
