import { getStreakLength, groupErrorsByRule, scoreRound, summarizeRound } from './score';

function createErrors(errorCount) {
  return Array(errorCount).fill({ drinkId: 'espresso', ruleId: 'flushBeforeShot' });
}

function summarizeTickets(tickets) {
  return summarizeRound({ tickets, attempts: [] });
}

test('scores 68 for 7 of 9 tickets with 2 errors', () => {
  expect(scoreRound({ servedCount: 7, eligibleCount: 9, errors: createErrors(2) })).toBe(68);
});

test('clamps a negative score to 0', () => {
  expect(scoreRound({ servedCount: 1, eligibleCount: 10, errors: createErrors(5) })).toBe(0);
});

test.each([
  [80000, null, 1],
  [80001, null, 0],
  [85000, 89000, 1],
])(
  'counts an order at %i ms, served at %s, as %i eligible',
  (arrivalMs, servedAtMs, expectedCount) => {
    expect(summarizeTickets([{ arrivalMs, servedAtMs }]).eligibleCount).toBe(expectedCount);
  }
);

test('averages the wait of served tickets to a tenth of a second', () => {
  const tickets = [
    { arrivalMs: 0, servedAtMs: 4000 },
    { arrivalMs: 8000, servedAtMs: 14530 },
    { arrivalMs: 16000, servedAtMs: null },
  ];

  expect(summarizeTickets(tickets).averageWaitMs).toBe(5300);
});

test('restarts the streak after an error', () => {
  const attempts = [{ ruleIds: [] }, { ruleIds: ['flushBeforeShot'] }, { ruleIds: [] }];

  expect(getStreakLength(attempts)).toBe(1);
});

test('groups errors with the most frequent rule first', () => {
  const errors = [{ drinkId: 'mocha', ruleId: 'wipeBeforePour' }, ...createErrors(2)];

  expect(groupErrorsByRule(errors)).toEqual([
    { ruleId: 'flushBeforeShot', errorCount: 2, drinkIds: ['espresso'] },
    { ruleId: 'wipeBeforePour', errorCount: 1, drinkIds: ['mocha'] },
  ]);
});
