import { getStem, groupPhrases, splitWords } from './extractTerms';

/** Returns, for each of `words`, whether it belongs to a phrase that has one of `terms`. */
function findMatches(words, terms) {
  const plainWords = words.map((word) => splitWords(word).join(''));
  return groupPhrases(plainWords).flatMap(({ contentWords, length }) =>
    Array(length).fill(contentWords.some((word) => terms.includes(getStem(word))))
  );
}

/** Splits `text` into `{ text, isMatch }` runs, where a match is a word that has one of `terms`. */
export function markMatches(text, terms) {
  // The capture group puts words at odd indexes and their separators at even ones.
  const parts = text.split(/([\p{L}\p{N}’']+)/u);
  const words = parts.filter((_, index) => index % 2 === 1);
  const matches = findMatches(words, terms);

  const runs = [];
  parts.forEach((part, index) => {
    const isMatch = index % 2 === 1 && matches[(index - 1) / 2];
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += part;
    else if (part !== '') runs.push({ text: part, isMatch });
  });
  return runs;
}
