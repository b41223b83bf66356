import SearchableMap from 'minisearch/SearchableMap';

// A shorter word is usually one edit away from an unrelated one: "tire" and "time".
const MIN_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_ANY_EDIT = 10;
const MAX_EDIT_COUNT = 2;

const sortLetters = (word) => [...word].sort().join('');
const removeDoubleLetters = (word) => word.replace(/(.)\1/g, '$1');
const removeInnerVowels = (word) => word.replace(/\B[aeiou]\B/g, '');

/**
 * Accepts the edits that rarely produce another real word: swapped letters, a wrongly doubled
 * letter, and a missing or extra vowel. A substitution often does: "temper" and "tamper".
 */
function isLikelyTypo(word, candidate, editCount) {
  if (sortLetters(word) === sortLetters(candidate)) return true;
  if (removeDoubleLetters(word) === removeDoubleLetters(candidate)) return true;
  if (editCount > 1) return false;
  if (word.length >= MIN_LENGTH_FOR_ANY_EDIT) return true;
  return (
    word.length !== candidate.length && removeInnerVowels(word) === removeInnerVowels(candidate)
  );
}

/** Returns the entry of `words` that `word` is most likely a misspelling of, or null. */
export function correctTypo(word, words) {
  if (word.length < MIN_WORD_LENGTH) return null;
  const candidates = words.filter((other) => other[0] === word[0]);
  const dictionary = SearchableMap.from(candidates.map((candidate) => [candidate, null]));

  const [bestMatch] = [...dictionary.fuzzyGet(word, MAX_EDIT_COUNT)]
    .map(([candidate, [, editCount]]) => ({ candidate, editCount }))
    .filter(({ candidate, editCount }) => isLikelyTypo(word, candidate, editCount))
    .sort((a, b) => a.editCount - b.editCount);
  return bestMatch?.candidate ?? null;
}
