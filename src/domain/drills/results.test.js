import {
  findBestResult,
  getNextStarScore,
  getStarCount,
  isPersonalBest,
  pruneResults,
} from './results';

function createRushResult(minute, score, averageWaitMs = 6000) {
  const at = new Date(Date.UTC(2027, 2, 1, 0, minute)).toISOString();
  return { id: `result-${minute}`, tool: 'rush', score, detail: { averageWaitMs }, at };
}

function createSteamingResult(minute, score, drinkId) {
  return { ...createRushResult(minute, score), tool: 'steam', detail: { drinkId, mode: 'guided' } };
}

test.each([
  [49, 0],
  [50, 1],
  [80, 2],
  [94, 2],
  [95, 3],
])('gives a score of %i %i stars', (score, expectedStarCount) => {
  expect(getStarCount(score)).toBe(expectedStarCount);
});

test('puts the next star after a score of 68 at 80', () => {
  expect(getNextStarScore(68)).toBe(80);
});

test('has no next star after a score of 95', () => {
  expect(getNextStarScore(95)).toBeNull();
});

test('selects the highest score as the best', () => {
  const results = [createRushResult(1, 70), createRushResult(2, 90), createRushResult(3, 80)];

  expect(findBestResult(results, 'rush').id).toBe('result-2');
});

test('breaks a tie between rush rounds with the shorter average wait', () => {
  const results = [createRushResult(1, 100, 6000), createRushResult(2, 100, 5200)];

  expect(findBestResult(results, 'rush').id).toBe('result-2');
});

test('has a separate best for each steaming drink', () => {
  const results = [createSteamingResult(1, 90, 'latte'), createSteamingResult(2, 60, 'cappuccino')];

  expect(findBestResult(results, 'steam/cappuccino/guided').score).toBe(60);
});

test('does not treat an equal later score as a personal best', () => {
  const results = [createSteamingResult(1, 90, 'latte'), createSteamingResult(2, 90, 'latte')];

  expect(isPersonalBest(results[1], results)).toBe(false);
});

test('does not treat a score without a star as a personal best', () => {
  const result = createRushResult(1, 49);

  expect(isPersonalBest(result, [result])).toBe(false);
});

describe('pruneResults', () => {
  const latestResults = Array.from({ length: 200 }, (_, index) => createRushResult(10 + index, 50));

  test('drops a result that is older than the latest 200', () => {
    expect(pruneResults([createRushResult(1, 40), ...latestResults])).toEqual(latestResults);
  });

  test("keeps each drill's best beyond the latest 200", () => {
    const bestResults = [createRushResult(1, 99), createSteamingResult(2, 30, 'latte')];

    expect(pruneResults([...bestResults, ...latestResults])).toEqual([
      ...bestResults,
      ...latestResults,
    ]);
  });
});
