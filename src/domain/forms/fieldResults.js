/**
 * Combines `{ [fieldName]: { value, errorMessage } }` into `{ values, errorMessages }`, both keyed
 * by field name. `values` is null unless every field is valid.
 */
export function combineFieldResults(resultsByField) {
  const entries = Object.entries(resultsByField);
  const mapResults = (key) =>
    Object.fromEntries(entries.map(([fieldName, result]) => [fieldName, result[key]]));
  const isValid = entries.every(([, result]) => result.errorMessage === null);
  return {
    values: isValid ? mapResults('value') : null,
    errorMessages: mapResults('errorMessage'),
  };
}

/** Returns the field result for `value`, which is invalid if there is an `errorMessage`. */
export function createFieldResult(value, errorMessage) {
  return { value: errorMessage ? null : value, errorMessage };
}
