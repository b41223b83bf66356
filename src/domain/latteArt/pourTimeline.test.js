import { HEART_MOVES } from './pourMoves';
import { createPourStages, getStageFrame } from './pourTimeline';

const STAGES = createPourStages(HEART_MOVES, {
  mix: { title: 'Mix' },
  circle: { title: 'Circle' },
  lift: { title: 'Lift' },
  cut: { title: 'Cut' },
  finished: { title: 'Finished' },
});

test('gives each phase an equal share of the timeline, in pouring order', () => {
  expect(STAGES.map(({ title, start }) => [title, start])).toEqual([
    ['Mix', 0],
    ['Circle', 0.24],
    ['Lift', 0.48],
    ['Cut', 0.72],
    ['Finished', 0.96],
  ]);
});

test('returns the first frame of a stage at its start', () => {
  expect(getStageFrame(STAGES[1], 0.24)).toBe(STAGES[1].frames[0]);
});

test('has no stream at the end of the timeline', () => {
  expect(getStageFrame(STAGES[4], 1).stream).toBeNull();
});
