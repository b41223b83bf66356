import Big from 'big.js';

import { clamp } from '../numbers/clamp';
import { RECIPE_FIELDS } from '../recipe/recipeFields';
import { createRecipe } from '../recipe/solveRecipe';
import { SHOT_WINDOW } from './shotTime';

export const TASTE_LABELS = {
  sour: 'Sour',
  balanced: 'Balanced',
  bitter: 'Bitter',
  sourAndBitter: 'Sour and bitter',
};

/** In priority order: the first match is the only change suggested. */
const SUGGESTIONS = [
  {
    id: 'saveRecipe',
    matches: (shot) => shot.taste === 'balanced',
    title: 'Save it as a recipe',
    reason: 'Balanced is the goal, whatever the clock says. Change nothing and pull it again.',
    lessonId: 'dialing-in',
  },
  {
    id: 'preparePuck',
    matches: (shot) => shot.taste === 'sourAndBitter',
    title: 'Work on the puck',
    reason: 'Sour and bitter at once points to channeling. Distribute evenly and tamp level.',
    lessonId: 'puck-preparation',
  },
  {
    id: 'grindFiner',
    matches: (shot) => shot.seconds < SHOT_WINDOW.min,
    title: 'Grind finer',
    reason: `It ran in under ${SHOT_WINDOW.min} seconds. A finer grind slows the water down.`,
    lessonId: 'grind-and-flow',
  },
  {
    id: 'grindCoarser',
    matches: (shot) => shot.seconds > SHOT_WINDOW.max,
    title: 'Grind coarser',
    reason: `It took over ${SHOT_WINDOW.max} seconds. A coarser grind lets the water through.`,
    lessonId: 'grind-and-flow',
  },
  {
    id: 'increaseYield',
    matches: (shot) => shot.taste === 'sour',
    title: 'Pull 2 g more',
    reason: 'The time is right, so leave the grind. A little more yield extracts more sweetness.',
    lessonId: 'dose-yield-time',
    yieldChangeG: 2,
  },
  {
    id: 'decreaseYield',
    matches: (shot) => shot.taste === 'bitter',
    title: 'Pull 2 g less',
    reason: 'The time is right, so leave the grind. A little less yield extracts less bitterness.',
    lessonId: 'dose-yield-time',
    yieldChangeG: -2,
  },
];

export function suggestChange(shot) {
  return SUGGESTIONS.find((suggestion) => suggestion.matches(shot));
}

/** Returns the recipe of the shot that follows `shot`, with any suggested yield change applied. */
export function getNextRecipe(shot) {
  const { yieldChangeG = 0 } = suggestChange(shot);
  const { min, max } = RECIPE_FIELDS.yield;
  const yieldG = clamp(Big(shot.yieldG).plus(yieldChangeG).toNumber(), min, max);
  return createRecipe({ method: 'espresso', doseG: shot.doseG, yieldG });
}
