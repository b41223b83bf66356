/** Two presses closer together than this are one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
