import { scoreRound } from '../../src/domain/rush/score';
import { scoreRun } from '../../src/domain/steaming/score';

const HOUR_MS = 60 * 60 * 1000;

const STEAMING_DETAILS = [
  {
    drinkId: 'latte',
    mode: 'guided',
    markTimesMs: { purge: 4100, steamOn: 7000, roll: 13500, steamOff: 31000, wipe: 32500 },
  },
  {
    drinkId: 'cappuccino',
    mode: 'guided',
    markTimesMs: { purge: 3200, steamOn: 7200, roll: 14200, steamOff: 30300, wipe: 31500 },
  },
  {
    drinkId: 'latte',
    mode: 'guided',
    markTimesMs: { purge: 4200, steamOn: 7100, roll: 12900, steamOff: 29400, wipe: 30600 },
  },
];

const RUSH_DETAILS = [
  {
    servedCount: 9,
    eligibleCount: 11,
    averageWaitMs: 14600,
    errors: [
      { drinkId: 'flatWhite', ruleId: 'wipeBeforePour' },
      { drinkId: 'longBlack', ruleId: 'waterBeforeShot' },
      { drinkId: 'mocha', ruleId: 'wipeBeforePour' },
    ],
  },
  {
    servedCount: 11,
    eligibleCount: 11,
    averageWaitMs: 8200,
    errors: [
      { drinkId: 'oatLatte', ruleId: 'shotBeforeSteam' },
      { drinkId: 'espresso', ruleId: 'oldestTicketFirst' },
    ],
  },
];

export function createDrillSamples(nowMs) {
  const createResults = (tool, details, getScore) =>
    details.map((detail, index) => ({
      id: `sample-${tool}-${index + 1}`,
      tool,
      score: getScore(detail),
      detail,
      at: new Date(nowMs - (details.length - index) * 21 * HOUR_MS).toISOString(),
    }));

  return {
    drillResult: [
      ...createResults('steam', STEAMING_DETAILS, (detail) => scoreRun(detail).score),
      ...createResults('rush', RUSH_DETAILS, scoreRound),
    ],
  };
}
