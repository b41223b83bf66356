export const STEPS = {
  flush: { label: 'Flush the group', icon: 'water-outline' },
  puck: { label: 'Grind, dose and tamp', icon: 'disc-outline' },
  shot: { label: 'Start the shot', icon: 'play-circle-outline' },
  jug: { label: 'Fill the milk jug', icon: 'beaker-outline' },
  oatJug: { label: 'Fill the oat milk jug', icon: 'leaf-outline' },
  steam: { label: 'Steam the milk', icon: 'cloud-outline' },
  wipe: { label: 'Wipe and purge the wand', icon: 'sparkles-outline' },
  pour: { label: 'Pour the milk', icon: 'cafe-outline' },
  water: { label: 'Add hot water', icon: 'thermometer-outline' },
  chocolate: { label: 'Chocolate in the cup', icon: 'grid-outline' },
  ice: { label: 'Ice and milk in a glass', icon: 'cube-outline' },
  combine: { label: 'Tip the shot over the ice', icon: 'arrow-down-circle-outline' },
  freshness: { label: 'Check the batch is fresh', icon: 'time-outline' },
  dispense: { label: 'Pour from the flask', icon: 'cafe-outline' },
  rinse: { label: 'Rinse the paper filter', icon: 'funnel-outline' },
  grounds: { label: 'Add the grounds', icon: 'scale-outline' },
  bloom: { label: 'Bloom the coffee', icon: 'flower-outline' },
  brew: { label: 'Finish the pour', icon: 'rainy-outline' },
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
