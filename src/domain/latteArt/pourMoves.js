/* The moves of each pattern, in pouring order. `simulatePour` documents their fields. */

function createMove(type, phase, { from, via = [], to = from, ...parameters }) {
  const path = [from, ...via, to].map(([x, y]) => ({ x, y }));
  return { type, phase, path, ...parameters };
}

/**
 * Returns one layer for each swing of the jug, on alternating sides of the line from `from` to
 * `to`. `amplitude`, `radius`, `push` and `reach` are `[first, last]` ranges across the swings.
 */
function createSwings(phase, { swingCount, from, to = from, amplitude, radius, push, reach }) {
  return Array.from({ length: swingCount }, (_, index) => {
    const interpolate = ([first, last]) => first + ((last - first) * index) / (swingCount - 1);
    const side = index % 2 === 0 ? -1 : 1;
    return createMove('layer', phase, {
      from: [
        interpolate([from[0], to[0]]) + side * interpolate(amplitude),
        interpolate([from[1], to[1]]),
      ],
      radius: interpolate(radius),
      push: interpolate(push),
      reach: interpolate(reach),
      stepCount: 3,
    });
  });
}

const MIX_MOVE = createMove('mix', 'mix', {
  from: [0, -0.2],
  via: [
    [0.9, 0.5],
    [-0.9, 0.5],
  ],
  to: [0, -0.2],
  stepCount: 40,
});

export const HEART_MOVES = [
  MIX_MOVE,
  createMove('layer', 'circle', {
    from: [0, -0.2],
    to: [0, -0.42],
    radius: 0.7,
    push: 1.5,
    reach: 0.26,
    stepCount: 48,
  }),
  createMove('cut', 'lift', {
    from: [0, -0.76],
    to: [0, -0.55],
    depth: 0.2,
    reach: 0.55,
    stepCount: 16,
  }),
  createMove('cut', 'cut', {
    from: [0, -0.56],
    to: [0, 0.74],
    depth: 0.21,
    reach: 0.34,
    stepCount: 40,
  }),
];

export const TULIP_MOVES = [
  MIX_MOVE,
  createMove('layer', 'base', {
    from: [0, -0.04],
    to: [0, 0.1],
    radius: 0.49,
    push: 0.5,
    reach: 0.35,
    stepCount: 18,
  }),
  createMove('layer', 'push', {
    from: [0, -0.42],
    to: [0, 0.04],
    radius: 0.39,
    push: 0.52,
    reach: 0.32,
    stepCount: 20,
  }),
  createMove('layer', 'stack', {
    from: [0, -0.54],
    to: [0, -0.2],
    radius: 0.33,
    push: 0.4,
    reach: 0.3,
    stepCount: 16,
  }),
  createMove('layer', 'top', {
    from: [0, -0.64],
    to: [0, -0.48],
    radius: 0.31,
    push: 0.22,
    reach: 0.3,
    stepCount: 14,
  }),
  createMove('cut', 'cut', {
    from: [0, -0.9],
    to: [0, 0.8],
    depth: 0.15,
    reach: 0.16,
    stepCount: 32,
  }),
];

export const ROSETTA_MOVES = [
  MIX_MOVE,
  ...createSwings('base', {
    swingCount: 6,
    from: [0, 0.04],
    to: [0, -0.02],
    amplitude: [0.05, 0.05],
    radius: [0.19, 0.185],
    push: [0.23, 0.21],
    reach: [0.34, 0.34],
  }),
  ...createSwings('leaves', {
    swingCount: 9,
    from: [0, -0.07],
    to: [0, -0.51],
    amplitude: [0.05, 0.03],
    radius: [0.18, 0.14],
    push: [0.18, 0.11],
    reach: [0.34, 0.26],
  }),
  createMove('layer', 'top', {
    from: [0, -0.66],
    radius: 0.22,
    push: 0.1,
    reach: 0.15,
    stepCount: 5,
  }),
  createMove('cut', 'cut', {
    from: [0, -0.88],
    to: [0, 0.76],
    depth: 0.15,
    reach: 0.09,
    stepCount: 16,
  }),
];

export const SWAN_MOVES = [
  MIX_MOVE,
  ...createSwings('body', {
    swingCount: 5,
    from: [0.02, 0.3],
    to: [0.02, 0.16],
    amplitude: [0.04, 0.04],
    radius: [0.18, 0.16],
    push: [0.24, 0.24],
    reach: [0.36, 0.36],
  }),
  ...createSwings('wing', {
    swingCount: 9,
    from: [-0.14, 0.1],
    to: [-0.36, -0.54],
    amplitude: [0.02, 0.015],
    radius: [0.17, 0.13],
    push: [0.15, 0.09],
    reach: [0.26, 0.2],
  }),
  createMove('cut', 'edge', {
    from: [-0.31, -0.74],
    via: [[-0.06, -0.16]],
    to: [0.27, 0.36],
    depth: 0.36,
    reach: 0.15,
    stepCount: 10,
  }),
  createMove('line', 'neck', {
    from: [0.06, 0.4],
    via: [
      [0.85, 0.24],
      [0.2, -0.1],
      [-0.1, -0.42],
      [0.16, -0.8],
    ],
    to: [0.37, -0.55],
    maxRadius: 0.125,
    endRadius: 0.034,
    stepCount: 40,
  }),
  createMove('layer', 'head', {
    from: [0.39, -0.53],
    radius: 0.15,
    push: 0,
    reach: 0.1,
    stepCount: 4,
  }),
  createMove('cut', 'head', {
    from: [0.37, -0.57],
    to: [0.58, -0.28],
    depth: 0.2,
    reach: 0.07,
    stepCount: 6,
  }),
];
