import Big from 'big.js';

import { clamp } from '../numbers/clamp';
import { roundDecimal } from '../numbers/decimal';

const MIN_FILTER_RATIO = 10;
const MAX_FILTER_RATIO = 25;
const FRENCH_PRESS_POUR_AND_STEEP_SECONDS = 240;

function roundToFiveSeconds(seconds) {
  return roundDecimal(Big(seconds).div(5), 0) * 5;
}

function createEspressoStages({ yieldG }) {
  return [
    { label: 'Pre-infusion', seconds: 8, instruction: 'Watch for first drops' },
    { label: 'Extraction', seconds: 20, instruction: 'Stop at', targetG: roundDecimal(yieldG, 1) },
  ];
}

function createV60Stages({ doseG, yieldG }) {
  const pourSeconds = clamp(roundToFiveSeconds(Big(yieldG).times(0.06)), 20, 45);
  const drawdownSeconds = clamp(roundToFiveSeconds(Big(doseG).times(2).plus(30)), 50, 150);
  const createPour = (label, seconds, targetG) => ({
    label,
    seconds,
    instruction: 'Pour to',
    targetG: roundDecimal(targetG, 0),
  });
  return [
    createPour('Bloom', 45, Big(doseG).times(2)),
    createPour('First pour', pourSeconds, Big(yieldG).times(0.6)),
    createPour('Second pour', pourSeconds, yieldG),
    { label: 'Stir and swirl', seconds: 15, instruction: 'One stir, one swirl' },
    { label: 'Drawdown', seconds: drawdownSeconds, instruction: 'Let it drain' },
  ];
}

function createFrenchPressStages({ yieldG }) {
  const pourSeconds = clamp(roundDecimal(Big(yieldG).div(25), 0), 10, 40);
  const steepSeconds = FRENCH_PRESS_POUR_AND_STEEP_SECONDS - pourSeconds;
  return [
    {
      label: 'Pour',
      seconds: pourSeconds,
      instruction: 'Pour to',
      targetG: roundDecimal(yieldG, 0),
    },
    { label: 'Steep', seconds: steepSeconds, instruction: 'Leave it alone' },
    { label: 'Break and skim', seconds: 30, instruction: 'Stir the crust, skim' },
    { label: 'Settle', seconds: 240, instruction: 'Let the grounds sink' },
    { label: 'Press', seconds: 30, instruction: 'Press gently' },
  ];
}

const STAGE_FACTORIES = {
  espresso: createEspressoStages,
  v60: createV60Stages,
  frenchpress: createFrenchPressStages,
};

/** Returns the stages scaled to `recipe`. A `targetG` is a cumulative scale reading. */
export function createStages(recipe) {
  return STAGE_FACTORIES[recipe.method](recipe);
}

export function getDurationMs(stages) {
  return stages.reduce((totalMs, stage) => totalMs + stage.seconds * 1000, 0);
}

/** Returns the message that says why the timer cannot run `recipe`, or null if it can. */
export function getBrewError(recipe) {
  if (recipe.method === 'espresso') return null;
  const displayedRatio = roundDecimal(recipe.ratio, 2);
  if (displayedRatio >= MIN_FILTER_RATIO && displayedRatio <= MAX_FILTER_RATIO) return null;
  return `The timer needs a ratio from 1:${MIN_FILTER_RATIO} to 1:${MAX_FILTER_RATIO}.`;
}
