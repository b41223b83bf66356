import { RUSH_DRINKS } from './menu';

export const QUEUE_RULE_ID = 'oldestTicketFirst';

/** Each rule but the queue rule has `stepIds`: two steps in the order that it requires. */
export const RULES = {
  [QUEUE_RULE_ID]: {
    title: 'Serve the oldest ticket first',
    reason:
      'People notice when a later order passes theirs. Only batch filter goes ahead, because it takes seconds.',
  },
  flushBeforeShot: {
    stepIds: ['flush', 'shot'],
    title: 'Flush before the shot',
    reason: 'Old grounds on the shower screen make the next shot taste bitter.',
  },
  puckBeforeShot: {
    stepIds: ['puck', 'shot'],
    title: 'Prepare the puck before the shot',
    reason: 'Water needs a level, tamped bed, or it runs straight through.',
  },
  shotBeforeSteam: {
    stepIds: ['shot', 'steam'],
    title: 'Start the shot before you steam',
    reason:
      'The shot runs while you steam, so both are ready together and the foam has no time to separate.',
  },
  jugBeforeSteam: {
    stepIds: ['jug', 'steam'],
    title: 'Fill the jug before you steam',
    reason: 'Cold milk goes in first, and only as much as the drink needs.',
  },
  oatJugBeforeSteam: {
    stepIds: ['oatJug', 'steam'],
    title: 'Fill the oat milk jug before you steam',
    reason: 'Oat milk gets its own clean jug, so no dairy reaches the cup.',
  },
  steamBeforeWipe: {
    stepIds: ['steam', 'wipe'],
    title: 'Wipe the wand after you steam',
    reason: 'Steaming is what dirties the wand. The wipe and purge clear it for the next drink.',
  },
  wipeBeforePour: {
    stepIds: ['wipe', 'pour'],
    title: 'Wipe the wand before you pour',
    reason: 'Milk bakes onto a hot wand in the time it takes to pour.',
  },
  waterBeforeShot: {
    stepIds: ['water', 'shot'],
    title: 'Water first for a long black',
    reason: 'Pulling the shot onto the water keeps the crema whole.',
  },
  chocolateBeforeShot: {
    stepIds: ['chocolate', 'shot'],
    title: 'Chocolate before the shot',
    reason: 'Hot espresso melts the chocolate as it lands. Added later, it sits in lumps.',
  },
  chocolateBeforePour: {
    stepIds: ['chocolate', 'pour'],
    title: 'Chocolate before the milk',
    reason: 'Stirring chocolate into a full cup knocks out the foam.',
  },
  shotBeforeCombine: {
    stepIds: ['shot', 'combine'],
    title: 'Pull the shot before you build',
    reason: 'There is nothing to tip over the ice until the shot has run.',
  },
  iceBeforeCombine: {
    stepIds: ['ice', 'combine'],
    title: 'Ice and milk before the shot goes in',
    reason: 'Cold milk cools the shot at once, so less ice melts into the drink.',
  },
  rinseBeforeGrounds: {
    stepIds: ['rinse', 'grounds'],
    title: 'Rinse the filter before the grounds',
    reason: 'Rinsing washes out the papery taste and warms the brewer.',
  },
  groundsBeforeBloom: {
    stepIds: ['grounds', 'bloom'],
    title: 'Grounds in before the bloom',
    reason: 'The bloom is the first water on a level bed of coffee.',
  },
  bloomBeforeBrew: {
    stepIds: ['bloom', 'brew'],
    title: 'Bloom before the main pour',
    reason: 'Fresh coffee gives off gas that keeps water out. The bloom lets it go.',
  },
  freshnessBeforeDispense: {
    stepIds: ['freshness', 'dispense'],
    title: 'Check the batch before you pour',
    reason: 'Filter coffee turns flat and bitter as it sits. Find out before your customer does.',
  },
};

/** Returns the ids of the rules of `drinkId` that the order `stepIds` violates. */
export function findViolatedRuleIds(drinkId, stepIds) {
  return RUSH_DRINKS[drinkId].ruleIds.filter((ruleId) => {
    const [earlierStepId, laterStepId] = RULES[ruleId].stepIds;
    return stepIds.indexOf(earlierStepId) > stepIds.indexOf(laterStepId);
  });
}
