import { formatFixed } from '../numbers/decimal';
import { MARKS } from './marks';

const ADVICE = {
  purge: {
    early: 'Purge just before you steam. Do it too soon and water collects in the wand again.',
    late: 'Purge sooner, so you have time to set the tip in the milk before the steam goes on.',
    missed: 'Purge first, every time. The wand holds water that would thin your milk.',
  },
  steamOn: {
    early: 'Wait for the cue. Steam before the tip is under the surface sprays milk everywhere.',
    late: 'Open the steam right on the cue. The shot is already running.',
    missed: 'The steam never went on. Tap Steam on three beats after the purge.',
  },
  roll: {
    early: 'Stretch a little longer. Too little air leaves the milk thin and flat.',
    late: 'Sink the tip sooner. Extra air makes stiff foam that will not pour.',
    missed: 'Stop adding air while the milk is still cool, then roll it until it is glossy.',
  },
  steamOff: {
    early: 'Let it climb to 60 °C. Cooler milk makes a lukewarm drink that tastes less sweet.',
    late: 'Shut the steam off at 60 °C. Hotter milk starts to taste cooked.',
    missed: 'Shut the steam off when the jug gets too hot to hold. This milk scalded.',
  },
  wipe: {
    late: 'Wipe and purge within 3 seconds, before the milk bakes onto the wand.',
    missed: 'Finish by wiping and purging. Milk left on the wand ends up in the next drink.',
  },
};

const PERFECT_RUN_ADVICE = {
  guided: 'Nothing to fix. Now try it by feel, with only the pulses and the heat of the jug.',
  feel: 'Nothing to fix, and you did it by feel. Take that rhythm to a real jug.',
};

function getLostPoints(grade) {
  return MARKS[grade.markId].weight - grade.points;
}

function findCostliestGrade({ grades, isSpoiled }) {
  const [, steamOnGrade, , steamOffGrade] = grades;
  if (steamOnGrade.timing === 'missed') return steamOnGrade;
  if (isSpoiled) return steamOffGrade;
  return [...grades].sort((first, second) => getLostPoints(second) - getLostPoints(first))[0];
}

/** Returns the one thing to work on, given the `summary` from `scoreRun` and the run's `mode`. */
export function getAdvice(summary, mode) {
  const { markId, timing } = findCostliestGrade(summary);
  if (timing === 'onTime') return { markId: null, text: PERFECT_RUN_ADVICE[mode] };
  return { markId, text: ADVICE[markId][timing] };
}

/** Formats a grade from `gradeMark`, for example "1.5 s late". */
export function formatGrade({ markId, timing, offset }) {
  if (timing === 'missed') return 'Missed';
  if (timing === 'onTime') return 'On time';
  return `${formatFixed(Math.abs(offset), 1)} ${MARKS[markId].unit} ${timing}`;
}
