import SearchableMap from 'minisearch/SearchableMap';

// A shorter word is usually one edit away from an unrelated one: "tire" and "time".
const MIN_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const sortLetters = (word) => [...word].sort().join('');

/** Returns the entry of `words` that `word` is most likely a misspelling of, or null. */
export function correctTypo(word, words) {
  if (word.length < MIN_WORD_LENGTH) return null;
  const candidates = words.filter(
    (other) => other[0] === word[0] && Math.abs(other.length - word.length) <= 2
  );
  const matches = SearchableMap.from(candidates.map((candidate) => [candidate, null])).fuzzyGet(
    word,
    2
  );

  // Two swapped letters count as two edits, but they are one slip.
  const [bestMatch] = [...matches]
    .map(([candidate, [, editCount]]) => ({
      candidate,
      editCount: sortLetters(candidate) === sortLetters(word) ? 0.5 : editCount,
    }))
    .filter(({ editCount }) => editCount <= 1 || word.length >= MIN_LENGTH_FOR_TWO_EDITS)
    .sort((a, b) => a.editCount - b.editCount);
  return bestMatch?.candidate ?? null;
}
