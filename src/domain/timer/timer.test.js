import { BREW_METHODS } from '../recipe/brewMethods';
import {
  advanceTimer,
  createTimer,
  getCue,
  getProgress,
  loadRecipe,
  pauseTimer,
  selectMethod,
  resetTimer,
  skipStage,
  startTimer,
  stopTimer,
} from './timer';

const MINUTE_MS = 60000;
const V60_DURATION_MS = 210000;

const v60 = startTimer(createTimer(BREW_METHODS.v60.defaultRecipe), 0);
const espresso = startTimer(createTimer(BREW_METHODS.espresso.defaultRecipe), 0);

describe('advanceTimer', () => {
  test('is in Stir and swirl with 10 s left at 1:50 of the V60', () => {
    const { stages, stageIndex, stageRemainingMs } = getProgress(advanceTimer(v60, 110000));

    expect([stages[stageIndex].label, stageRemainingMs]).toEqual(['Stir and swirl', 10000]);
  });

  test.each([
    [44999, 0],
    [45000, 1],
  ])('at %d ms is in stage %d', (nowMs, expectedIndex) => {
    expect(getProgress(advanceTimer(v60, nowMs)).stageIndex).toBe(expectedIndex);
  });

  test('finishes a V60 at the end of its last stage', () => {
    expect(advanceTimer(v60, 215000)).toMatchObject({ status: 'finished', elapsedMs: 210000 });
  });

  test('keeps an espresso counting past its last stage', () => {
    expect(advanceTimer(espresso, 41000)).toMatchObject({ status: 'running', elapsedMs: 41000 });
  });

  test('continues from the same elapsed time after the clock is set back', () => {
    const rewoundTimer = advanceTimer(advanceTimer(v60, 20000), -60 * MINUTE_MS);

    expect(advanceTimer(rewoundTimer, -60 * MINUTE_MS + 1000).elapsedMs).toBe(21000);
  });

  test.each([
    [30 * MINUTE_MS, 'finished'],
    [30 * MINUTE_MS + 1, 'idle'],
  ])('leaves a running timer %d ms past its end %s', (overrunMs, expectedStatus) => {
    expect(advanceTimer(v60, V60_DURATION_MS + overrunMs).status).toBe(expectedStatus);
  });

  test('counts retention from the end of the brew, not from when the end was observed', () => {
    const finishedTimer = advanceTimer(v60, V60_DURATION_MS + 20 * MINUTE_MS);

    expect(advanceTimer(finishedTimer, V60_DURATION_MS + 31 * MINUTE_MS).status).toBe('idle');
  });
});

describe('commands', () => {
  test('excludes paused time', () => {
    const resumedTimer = startTimer(pauseTimer(v60, 10000), 70000);

    expect(advanceTimer(resumedTimer, 75000).elapsedMs).toBe(15000);
  });

  test('ignores a second start', () => {
    expect(advanceTimer(startTimer(v60, 5000), 6000).elapsedMs).toBe(6000);
  });

  test('restarts a finished timer from zero', () => {
    const restartedTimer = startTimer(advanceTimer(v60, 300000), 300000);

    expect(restartedTimer).toMatchObject({ status: 'running', elapsedMs: 0 });
  });

  test('resets to idle and keeps the recipe', () => {
    expect(resetTimer(advanceTimer(v60, 5000))).toMatchObject({
      status: 'idle',
      elapsedMs: 0,
      recipe: { method: 'v60', doseG: 30 },
    });
  });

  test('stops an espresso at its elapsed time', () => {
    expect(stopTimer(espresso, 27400)).toMatchObject({ status: 'finished', elapsedMs: 27400 });
  });

  test('ignores a stop in the first second', () => {
    expect(stopTimer(espresso, 999).status).toBe('running');
  });

  test('stops a shot that was paused in its first second', () => {
    expect(stopTimer(pauseTimer(espresso, 500), 5000).status).toBe('finished');
  });

  test('returns to the last recipe of a method', () => {
    const timer = loadRecipe(espresso, { method: 'v60', doseG: 15, yieldG: 250 });

    expect(selectMethod(selectMethod(timer, 'frenchpress'), 'v60').recipe.doseG).toBe(15);
  });

  test('skips to the start of the next stage', () => {
    expect(skipStage(v60, 10000)).toMatchObject({ status: 'running', elapsedMs: 45000 });
  });

  test('stays paused after a skip', () => {
    expect(skipStage(pauseTimer(v60, 10000), 20000).status).toBe('paused');
  });

  test('finishes when the last stage is skipped', () => {
    expect(skipStage(v60, 150000)).toMatchObject({ status: 'finished', elapsedMs: 210000 });
  });

  test('does not skip an espresso stage', () => {
    expect(skipStage(espresso, 3000).elapsedMs).toBe(3000);
  });
});

describe('getCue', () => {
  test.each([
    ['within a stage', 44000, null],
    ['at a stage change', 45000, 'stage'],
    ['across three stages', 110000, 'stage'],
    ['at the end', 210000, 'finish'],
    ['after expiry', 60 * MINUTE_MS, null],
  ])('%s (%d ms) is %s', (_, nowMs, expectedCue) => {
    expect(getCue(v60, advanceTimer(v60, nowMs))).toBe(expectedCue);
  });

  test('does not repeat the finish cue', () => {
    const finishedTimer = advanceTimer(v60, 210000);

    expect(getCue(finishedTimer, advanceTimer(finishedTimer, 211000))).toBeNull();
  });
});
