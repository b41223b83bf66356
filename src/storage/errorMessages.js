const MESSAGES_BY_CODE = {
  tooLarge: "There's no room for more of these. Delete a few old ones, then try again.",
  readFailed: "We couldn't read what you saved before, so nothing was changed. Try again.",
  newerVersion: 'This data is from a newer Demitasse. Update the app to change it.',
};

/** Returns the user-facing message for an error thrown by a write. */
export function getSaveErrorMessage(error) {
  return (
    MESSAGES_BY_CODE[error?.code] ?? "We couldn't save that. Free up some space and try again."
  );
}

/** Returns the user-facing message for a `model` whose status is 'readFailed' or 'newerVersion'. */
export function getLoadErrorMessage(model, status) {
  return status === 'newerVersion'
    ? `A newer Demitasse saved ${model.label}. Update the app to open that data. It's untouched.`
    : `We couldn't read ${model.label}. Nothing has been lost or overwritten.`;
}
