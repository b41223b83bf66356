import fc from 'fast-check';

import { BREW_METHODS } from '../recipe/brewMethods';
import { advanceTimer, createTimer, getCue, pauseTimer, skipStage, startTimer } from './timer';

const START_MS = Date.parse('2027-03-01T08:00:00Z');
const TEN_MINUTES_MS = 600000;

const ACTIONS = {
  tick: advanceTimer,
  pause: pauseTimer,
  resume: (timer, nowMs) => (timer.status === 'paused' ? startTimer(timer, nowMs) : timer),
  // In the background no code runs; after process death only the serialized state remains.
  background: (timer) => timer,
  restartProcess: (timer) => JSON.parse(JSON.stringify(timer)),
};

const tickIntervalsArbitrary = fc.array(fc.integer({ min: 40, max: 4000 }), { minLength: 1 });

function createRunningTimer(method) {
  return startTimer(createTimer(BREW_METHODS[method].defaultRecipe), START_MS);
}

function createEventsArbitrary(actions, minDelayMs) {
  const eventArbitrary = fc.record({
    action: fc.constantFrom(...actions),
    delayMs: fc.integer({ min: minDelayMs, max: 30000 }),
  });
  return fc.array(eventArbitrary, { maxLength: 40, size: 'max' });
}

/** Ticks for 10 minutes, cycling through `intervalsMs`, and returns the timer and its cues. */
function tickForTenMinutes(method, intervalsMs) {
  const endMs = START_MS + TEN_MINUTES_MS;
  const cues = [];
  let timer = createRunningTimer(method);
  for (let nowMs = START_MS, tickIndex = 0; nowMs < endMs; tickIndex += 1) {
    nowMs = Math.min(endMs, nowMs + intervalsMs[tickIndex % intervalsMs.length]);
    const nextTimer = advanceTimer(timer, nowMs);
    cues.push(getCue(timer, nextTimer));
    timer = nextTimer;
  }
  return { timer, cues: cues.filter(Boolean) };
}

test('is exact after 10 minutes of irregular ticks', () => {
  fc.assert(
    fc.property(tickIntervalsArbitrary, (intervalsMs) => {
      expect(tickForTenMinutes('espresso', intervalsMs).timer.elapsedMs).toBe(600000);
    })
  );
});

test('cues each French press stage once under irregular ticks', () => {
  fc.assert(
    fc.property(tickIntervalsArbitrary, (intervalsMs) => {
      const { cues } = tickForTenMinutes('frenchpress', intervalsMs);

      expect(cues).toEqual(['stage', 'stage', 'stage', 'stage', 'finish']);
    })
  );
});

test('elapsed time is the unpaused time under any pause and background sequence', () => {
  fc.assert(
    fc.property(createEventsArbitrary(Object.values(ACTIONS), 0), (events) => {
      let timer = createRunningTimer('frenchpress');
      let nowMs = START_MS;
      let isPaused = false;
      let unpausedMs = 0;
      for (const { action, delayMs } of events) {
        nowMs += delayMs;
        if (!isPaused) unpausedMs += delayMs;
        if (action === ACTIONS.pause) isPaused = true;
        if (action === ACTIONS.resume) isPaused = false;
        timer = action(timer, nowMs);
      }

      expect(advanceTimer(timer, nowMs).elapsedMs).toBe(Math.min(unpausedMs, 540000));
    })
  );
});

test('elapsed time never decreases under skips and clock changes', () => {
  fc.assert(
    fc.property(createEventsArbitrary([...Object.values(ACTIONS), skipStage], -30000), (events) => {
      let timer = createRunningTimer('v60');
      let nowMs = START_MS;
      for (const { action, delayMs } of events) {
        nowMs += delayMs;
        const nextTimer = action(timer, nowMs);

        expect(nextTimer.elapsedMs).toBeGreaterThanOrEqual(timer.elapsedMs);
        timer = nextTimer;
      }
    })
  );
});
