export const STEP_LABELS = {
  flush: 'Flush the group',
  puck: 'Grind, dose and tamp',
  shot: 'Start the shot',
  jug: 'Fill the milk jug',
  oatJug: 'Fill the oat milk jug',
  steam: 'Steam the milk',
  wipe: 'Wipe and purge the wand',
  pour: 'Pour the milk',
  water: 'Add hot water',
  chocolate: 'Chocolate in the cup',
  ice: 'Ice and milk in the glass',
  combine: 'Tip the shot over the ice',
  freshness: 'Check the batch is fresh',
  dispense: 'Pour from the flask',
  rinse: 'Rinse the paper filter',
  grounds: 'Add the grounds',
  bloom: 'Bloom the coffee',
  brew: 'Pour the rest of the water',
};

const SHOT_RULE_IDS = ['flushBeforeShot', 'puckBeforeShot'];
const WAND_RULE_IDS = ['steamBeforeWipe', 'wipeBeforePour'];
const MILK_COFFEE_RULE_IDS = [...SHOT_RULE_IDS, 'shotBeforeSteam', ...WAND_RULE_IDS];

const DAIRY_COFFEE = {
  stepIds: ['flush', 'puck', 'jug', 'shot', 'steam', 'wipe', 'pour'],
  ruleIds: [...MILK_COFFEE_RULE_IDS, 'jugBeforeSteam'],
};

/** `stepIds` is one valid order. Every order that satisfies `ruleIds` is equally valid. */
export const RUSH_DRINKS = {
  espresso: { name: 'Espresso', stepIds: ['flush', 'puck', 'shot'], ruleIds: SHOT_RULE_IDS },
  longBlack: {
    name: 'Long black',
    stepIds: ['water', 'flush', 'puck', 'shot'],
    ruleIds: [...SHOT_RULE_IDS, 'waterBeforeShot'],
  },
  flatWhite: { name: 'Flat white', ...DAIRY_COFFEE },
  cappuccino: { name: 'Cappuccino', ...DAIRY_COFFEE },
  oatLatte: {
    name: 'Oat latte',
    stepIds: ['flush', 'puck', 'oatJug', 'shot', 'steam', 'wipe', 'pour'],
    ruleIds: [...MILK_COFFEE_RULE_IDS, 'oatJugBeforeSteam'],
  },
  mocha: {
    name: 'Mocha',
    stepIds: ['chocolate', 'flush', 'puck', 'shot', 'steam', 'wipe', 'pour'],
    ruleIds: [...MILK_COFFEE_RULE_IDS, 'chocolateBeforeShot'],
  },
  icedLatte: {
    name: 'Iced latte',
    stepIds: ['flush', 'puck', 'shot', 'ice', 'combine'],
    ruleIds: [...SHOT_RULE_IDS, 'shotBeforeCombine', 'iceBeforeCombine'],
  },
  hotChocolate: {
    name: 'Hot chocolate',
    stepIds: ['chocolate', 'jug', 'steam', 'wipe', 'pour'],
    ruleIds: ['chocolateBeforePour', 'jugBeforeSteam', ...WAND_RULE_IDS],
  },
  pourOver: {
    name: 'Pour-over',
    stepIds: ['rinse', 'grounds', 'bloom', 'brew'],
    ruleIds: ['rinseBeforeGrounds', 'groundsBeforeBloom', 'bloomBeforeBrew'],
  },
  batchFilter: {
    name: 'Batch filter',
    stepIds: ['freshness', 'dispense'],
    ruleIds: ['freshnessBeforeDispense'],
    canSkipQueue: true,
  },
};
