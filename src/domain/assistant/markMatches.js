import { extractTerms } from './extractTerms';

/** Splits `text` into `{ text, isMatch }` runs, where a match is a word that has one of `terms`. */
export function markMatches(text, terms) {
  const runs = [];
  for (const part of text.split(/([\p{L}\p{N}’']+)/u)) {
    const isMatch = extractTerms(part).some((term) => terms.includes(term));
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += part;
    else if (part !== '') runs.push({ text: part, isMatch });
  }
  return runs;
}
