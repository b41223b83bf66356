import { simulatePour } from './simulatePour';
import { swirlPoint } from './surfaceFlow';

// Only the last frame is used, so a coarse integration is enough.
const MAX_STEP_COUNT = 8;

/**
 * Returns the finished layers of `moves` poured with a fault. `foamScale`, `pushScale` and
 * `cutScale` multiply each move's radius, push and depth; `swirlAngle` twists the result.
 */
export function getVariedLayers(
  moves,
  { foamScale = 1, pushScale = 1, cutScale = 1, swirlAngle = 0 }
) {
  const variedMoves = moves.map((move) => ({
    ...move,
    ...(move.type === 'layer' && { radius: move.radius * foamScale, push: move.push * pushScale }),
    ...(move.type === 'cut'
      ? { depth: move.depth * cutScale }
      : { stepCount: Math.min(move.stepCount, MAX_STEP_COUNT) }),
  }));
  const { layers } = simulatePour(variedMoves).pop();
  return layers.map((outline) => outline.map((point) => swirlPoint(point, swirlAngle)));
}
