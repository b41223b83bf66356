import { ROSETTA_MOVES } from '../../../domain/latteArt/pourMoves';
import { createPourStages } from '../../../domain/latteArt/pourTimeline';
import { PourScrubber } from './PourScrubber';

const STAGES = createPourStages(ROSETTA_MOVES, {
  mix: {
    title: 'Mix the base',
    text: 'Pour flat white milk high and thin until the tilted cup is about half full.',
  },
  base: {
    title: 'Rock in place',
    text: 'Come down at the center and swing about 1 cm. The current fans each ripple out.',
  },
  leaves: {
    title: 'Back away',
    text: 'Keep the same rhythm as you retreat. Every swing lays one more leaf.',
  },
  top: {
    title: 'Pause at the top',
    text: 'Stop rocking and let a small circle form. It will become the heart at the tip.',
  },
  cut: {
    title: 'Lift and cut',
    text: 'A high, thin stream pulls the middle of each fold down and draws the stem.',
  },
  finished: {
    title: 'A rosetta',
    text: 'A wrapped base, even leaves and a fine stem. Press play to see it poured.',
  },
});

export default function RosettaDiagram() {
  return <PourScrubber patternName="rosetta" stages={STAGES} />;
}
