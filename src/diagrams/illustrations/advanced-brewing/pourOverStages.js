import { BREW_METHODS } from '../../../domain/recipe/brewMethods';
import { createStages, getDurationMs } from '../../../domain/timer/stages';
import { mapRange } from '../../svg/interpolation';

const TIMER_STAGES = createStages(BREW_METHODS.v60.defaultRecipe);
const [BLOOM, FIRST_POUR, SECOND_POUR] = TIMER_STAGES;

// The start of each timer stage, then the end of the brew.
const BOUNDARY_PROGRESS = [0, 0.26, 0.46, 0.66, 0.78, 1];
const BOUNDARY_SECONDS = BOUNDARY_PROGRESS.map(
  (_, index) => getDurationMs(TIMER_STAGES.slice(0, index)) / 1000
);
const BLOOM_POUR_END = 0.09;

const STAGE_TEXTS = [
  `Wet the grounds with ${BLOOM.targetG} g and wait. The bed swells as carbon dioxide bubbles out.`,
  `Pour to ${FIRST_POUR.targetG} g in slow circles. The stream churns the bed, and the richest coffee drips through.`,
  `Pour gently to ${SECOND_POUR.targetG} g, staying off the paper. A full cone keeps the brew hot.`,
  'One stir frees the grounds from the walls, and one swirl levels the bed.',
  'Hands off. The water drains through the bed and the paper holds back the fines.',
];

export const POUR_OVER_STAGES = [
  ...TIMER_STAGES.map((stage, index) => ({
    start: BOUNDARY_PROGRESS[index],
    title: stage.label,
    text: STAGE_TEXTS[index],
  })),
  {
    start: 0.98,
    title: 'A flat bed',
    text: 'Level grounds suggest that the water passed through evenly. The bed keeps about 60 g, so you serve 440 g.',
  },
];

/** Returns what the drawing shows at `progress`, from 0 to 1. */
export function getPourOverState(progress) {
  const [, firstPourStart, secondPourStart, swirlStart, drawdownStart] = BOUNDARY_PROGRESS;
  const isBloomPour = progress > 0 && progress < BLOOM_POUR_END;
  return {
    elapsedSeconds: Math.round(mapRange(progress, BOUNDARY_PROGRESS, BOUNDARY_SECONDS)),
    pouredG: Math.round(
      mapRange(
        progress,
        [0, BLOOM_POUR_END, firstPourStart, secondPourStart, swirlStart],
        [0, BLOOM.targetG, BLOOM.targetG, FIRST_POUR.targetG, SECOND_POUR.targetG]
      )
    ),
    waterLevel: mapRange(
      progress,
      [0, BLOOM_POUR_END, ...BOUNDARY_PROGRESS.slice(1)],
      [0, 0.62, 0.58, 0.86, 0.98, 0.88, 0.45]
    ),
    groundsLevel: mapRange(
      progress,
      [0, 0.16, firstPourStart, secondPourStart, 1],
      [0.5, 0.63, 0.6, 0.44, 0.55]
    ),
    serverLevel: mapRange(
      progress,
      [BLOOM_POUR_END, ...BOUNDARY_PROGRESS.slice(1)],
      [0, 0.04, 0.24, 0.5, 0.62, 0.95]
    ),
    gasLevel: mapRange(
      progress,
      [0, BLOOM_POUR_END, 0.18, secondPourStart, swirlStart],
      [0, 1, 1, 0.4, 0]
    ),
    churnLevel: mapRange(progress, [firstPourStart, 0.34, drawdownStart, 0.9], [0, 1, 1, 0]),
    tiltDegrees: mapRange(
      progress,
      [0, 0.01, BLOOM_POUR_END, 0.12, 0.23, firstPourStart, swirlStart, 0.69],
      [0, 18, 18, 0, 0, 18, 21, 0]
    ),
    isPouring: isBloomPour || (progress >= firstPourStart && progress < swirlStart),
    isSwirling: progress >= swirlStart && progress < drawdownStart,
    isDripping: progress > BLOOM_POUR_END && progress < 0.98,
  };
}
