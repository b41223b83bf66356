import { RUSH_DRINKS, STEPS } from './menu';
import { findViolatedRuleIds, RULES } from './rules';

test('offers 10 drinks', () => {
  expect(Object.keys(RUSH_DRINKS)).toHaveLength(10);
});

describe.each(Object.entries(RUSH_DRINKS))('%s', (drinkId, { stepIds, ruleIds }) => {
  test('has 2 to 7 steps', () => {
    expect([2, 3, 4, 5, 6, 7]).toContain(stepIds.length);
  });

  test('has a label for each step', () => {
    expect(Object.keys(STEPS)).toEqual(expect.arrayContaining(stepIds));
  });

  test('has rules that cover exactly its steps', () => {
    expect(new Set(ruleIds.flatMap((ruleId) => RULES[ruleId].stepIds))).toEqual(new Set(stepIds));
  });

  test('lists its steps in a valid order', () => {
    expect(findViolatedRuleIds(drinkId, stepIds)).toEqual([]);
  });
});

test('accepts any order that satisfies the rules', () => {
  const stepIds = ['jug', 'puck', 'flush', 'shot', 'steam', 'wipe', 'pour'];

  expect(findViolatedRuleIds('flatWhite', stepIds)).toEqual([]);
});

test.each([
  ['flushBeforeShot', 'espresso', ['puck', 'shot', 'flush']],
  ['puckBeforeShot', 'espresso', ['flush', 'shot', 'puck']],
  ['waterBeforeShot', 'longBlack', ['flush', 'puck', 'shot', 'water']],
  ['shotBeforeSteam', 'flatWhite', ['flush', 'puck', 'jug', 'steam', 'shot', 'wipe', 'pour']],
  ['wipeBeforePour', 'flatWhite', ['flush', 'puck', 'jug', 'shot', 'steam', 'pour', 'wipe']],
])('reports a violation of %s', (expectedRuleId, drinkId, stepIds) => {
  expect(findViolatedRuleIds(drinkId, stepIds)).toEqual([expectedRuleId]);
});
