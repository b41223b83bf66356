import { PLAYER_PROFILES, simulateRound } from '../../../test/rushPlayer';
import { scoreRound, summarizeRound } from './score';

const SEEDS = Array.from({ length: 30 }, (_, index) => index);

function simulateScores(profile, findMoves) {
  return SEEDS.map((seed) => scoreRound(summarizeRound(simulateRound(seed, profile, findMoves))));
}

test('a practiced player clears the queue in every round', () => {
  expect(Math.min(...simulateScores(PLAYER_PROFILES.practiced))).toBe(100);
});

test('a careful beginner scores from 50 to 94', () => {
  const scores = simulateScores(PLAYER_PROFILES.beginner);

  expect(scores.filter((score) => score < 50 || score > 94)).toEqual([]);
});

test('serving without dragging scores below 50', () => {
  expect(Math.max(...simulateScores(PLAYER_PROFILES.practiced, () => []))).toBeLessThan(50);
});
