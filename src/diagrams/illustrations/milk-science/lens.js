/** The Magnifier that fills the right of a canvas. */
export const LENS = { x: 206, y: 94, radius: 88 };
