import { TULIP_MOVES } from '../../../domain/latteArt/pourMoves';
import { createPourStages } from '../../../domain/latteArt/pourTimeline';
import { PourScrubber } from './PourScrubber';

const STAGES = createPourStages(TULIP_MOVES, {
  mix: {
    title: 'Mix the base',
    text: 'Pour high and thin to a little under half full. The layers will need the room.',
  },
  base: {
    title: 'Pour the first layer',
    text: 'Come down near the center, pour a round shape and stop the flow fully.',
  },
  push: {
    title: 'Step back and push',
    text: 'Land on clean brown and glide forward. The first layer bends around the second.',
  },
  stack: {
    title: 'Push again',
    text: 'A smaller layer and a shorter push. Trapped crema draws the line between petals.',
  },
  top: {
    title: 'Add the top',
    text: 'One small circle near the rim, with hardly any push. It will become a heart.',
  },
  cut: {
    title: 'Lift and cut',
    text: 'Raise the jug, thin the stream and draw it through the whole stack.',
  },
  finished: {
    title: 'A tulip',
    text: 'Four layers, each smaller than the last, on one stem. Press play to see it poured.',
  },
});

export default function TulipDiagram() {
  return <PourScrubber patternName="tulip" stages={STAGES} />;
}
