/** Compares two JSON values whose keys are in the same order, such as the inputs of one form. */
export function areInputsEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
