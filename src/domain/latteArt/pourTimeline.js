import { simulatePour } from './simulatePour';

// The end of the timeline is reserved for the finished pattern, with the jug gone.
const FINISHED_START = 0.96;

/**
 * Returns one stage for each phase of `moves`, all equally long, then a `finished` stage. A stage
 * is its entry in `captions` (keyed by phase) with its `start`, from 0 to 1, and its `frames`.
 */
export function createPourStages(moves, captions) {
  const frames = simulatePour(moves);
  const phases = [...new Set(moves.map((move) => move.phase))];
  const length = FINISHED_START / phases.length;
  const pouringStages = phases.map((phase, index) => ({
    ...captions[phase],
    start: index * length,
    length,
    frames: frames.filter((frame) => frame.move.phase === phase),
  }));
  const finishedStage = {
    ...captions.finished,
    start: FINISHED_START,
    length: 1 - FINISHED_START,
    frames: [{ ...frames[frames.length - 1], stream: null }],
  };
  return [...pouringStages, finishedStage];
}

/** Returns the frame of `stage` at `progress`, which is measured along the whole timeline. */
export function getStageFrame({ start, length, frames }, progress) {
  const frameIndex = Math.floor(((progress - start) / length) * frames.length);
  return frames[Math.min(frameIndex, frames.length - 1)];
}
