export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

/** How many of the latest check attempts and drill results are kept, besides the best ones. */
export const MAX_HISTORY_LENGTH = 200;
