import { HEART_MOVES } from '../../../domain/latteArt/pourMoves';
import { createPourStages } from '../../../domain/latteArt/pourTimeline';
import { PourScrubber } from './PourScrubber';

const STAGES = createPourStages(HEART_MOVES, {
  mix: {
    title: 'Mix the base',
    text: 'Pour high and thin, in small circles. The milk sinks and the surface stays brown.',
  },
  circle: {
    title: 'Grow the circle',
    text: 'Come down close, increase the flow and hold your place. The foam spreads by itself.',
  },
  lift: {
    title: 'Lift',
    text: "This is a monk's head. Raise the jug and thin the stream before you move.",
  },
  cut: {
    title: 'Cut through',
    text: 'The thin stream pulls the near edge into a notch and the far edge into a point.',
  },
  finished: {
    title: 'A heart',
    text: 'One circle and one cut, with even lobes and a ring of brown. Press play to see it poured.',
  },
});

export default function HeartDiagram() {
  return <PourScrubber patternName="heart" stages={STAGES} />;
}
