import {
  createCircleOutline,
  createRibbonOutline,
  getCurvePoint,
  resampleOutline,
} from './outline';
import { dragPoint, getWallDamping, pushPoint, spreadPoint } from './surfaceFlow';

// The radius of the canvas that a new layer traps around itself, relative to the layer's radius.
const TRAPPED_CANVAS_RATIO = 0.45;

function displaceLayers(layers, displacePoint) {
  return layers.map((outline) => resampleOutline(outline.map(displacePoint)));
}

function addLayer(layers, { origin, stepRadius, layerRadius }) {
  const radius = Math.hypot(stepRadius, layerRadius * TRAPPED_CANVAS_RATIO);
  return [
    ...displaceLayers(layers, (point) => spreadPoint(point, { origin, radius })),
    createCircleOutline(origin, stepRadius * Math.sqrt(getWallDamping(origin.x, origin.y))),
  ];
}

function applyLayerStep(frame, move, { origin, stepIndex }) {
  const stepRadius = move.radius / Math.sqrt(move.stepCount);
  const jet = { origin, distance: move.push / move.stepCount, reach: move.reach };
  const source = { origin, radius: stepRadius };
  const layers =
    stepIndex === 0
      ? addLayer(frame.layers, { origin, stepRadius, layerRadius: move.radius })
      : frame.layers.map((outline) => outline.map((point) => spreadPoint(point, source)));
  return { layers: displaceLayers(layers, (point) => pushPoint(point, jet)) };
}

function applyCutStep(frame, { depth, reach }, { origin, travel }) {
  const stream = { origin, travel, depth, reach };
  return { layers: displaceLayers(frame.layers, (point) => dragPoint(point, stream)) };
}

function applyLineStep(frame, move, { endFraction }) {
  return { line: createRibbonOutline(move, endFraction) };
}

const STEP_FUNCTIONS = {
  mix: () => ({}),
  layer: applyLayerStep,
  cut: applyCutStep,
  line: applyLineStep,
};

/**
 * Returns one frame for each step of `moves`. A frame has the foam `layers` (outlines, oldest
 * first), the drawn `line` (an outline or null), the `stream` position and the `move` in progress.
 *
 * Every move has a `type`, a `stepCount` and a `path` of Bézier control points for the stream.
 * - `mix` sinks the milk and leaves the surface unchanged.
 * - `layer` adds foam of `radius` and drives a current of strength `push` and width `reach`.
 * - `cut` drags the foam within `reach` of the path forward by about `depth`.
 * - `line` draws a line that swells to `maxRadius`, then tapers to `endRadius`.
 */
export function simulatePour(moves) {
  const frames = [];
  let frame = { layers: [], line: null };
  for (const move of moves) {
    for (let stepIndex = 0; stepIndex < move.stepCount; stepIndex += 1) {
      const endFraction = (stepIndex + 1) / move.stepCount;
      const origin = getCurvePoint(move.path, stepIndex / move.stepCount);
      const stream = getCurvePoint(move.path, endFraction);
      const travel = { x: stream.x - origin.x, y: stream.y - origin.y };
      const step = { origin, travel, stepIndex, endFraction };
      frame = { ...frame, ...STEP_FUNCTIONS[move.type](frame, move, step), stream, move };
      frames.push(frame);
    }
  }
  return frames;
}
