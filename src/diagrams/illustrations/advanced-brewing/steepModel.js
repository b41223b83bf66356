import { BREW_METHODS } from '../../../domain/recipe/brewMethods';
import { createStages, getDurationMs } from '../../../domain/timer/stages';

const TIMER_STAGES = createStages(BREW_METHODS.frenchpress.defaultRecipe);

function getStartSeconds(stageLabel) {
  const stageIndex = TIMER_STAGES.findIndex(({ label }) => label === stageLabel);
  return getDurationMs(TIMER_STAGES.slice(0, stageIndex)) / 1000;
}

export const BREAK_SECONDS = getStartSeconds('Break and skim');
export const SETTLE_SECONDS = getStartSeconds('Settle');
export const PRESS_SECONDS = getStartSeconds('Press');
export const END_SECONDS = getDurationMs(TIMER_STAGES) / 1000;
export const STEP_SECONDS = 10;
export const EQUILIBRIUM_EY_PCT = 21;

export const STEEP_STAGES = [
  {
    start: 0,
    title: 'A fast start',
    text: 'Gas floats the grounds into a crust, and flavor rushes off their surfaces. Pressed now, it would taste sour and thin.',
  },
  {
    start: 90,
    title: 'Slowing down',
    text: 'What is left has to seep out from inside each particle, so every minute adds less than the last.',
  },
  {
    start: BREAK_SECONDS,
    title: 'Break and skim',
    text: 'Extraction is in range. Stir the crust so that it sinks, then skim off what still floats.',
  },
  {
    start: SETTLE_SECONDS + STEP_SECONDS,
    title: 'Settle',
    text: 'The curve is nearly flat, so waiting adds little bitterness. The fines sink and the coffee clears.',
  },
  {
    start: PRESS_SECONDS,
    title: 'Press',
    text: 'Lower the mesh gently and stop above the bed. For a stronger cup, use more coffee, not more time.',
  },
];

/** Returns an illustrative extraction yield: a fast surface wash plus slow diffusion. */
export function estimateEyPct(seconds) {
  return EQUILIBRIUM_EY_PCT * (1 - 0.5 * Math.exp(-seconds / 20) - 0.5 * Math.exp(-seconds / 150));
}
