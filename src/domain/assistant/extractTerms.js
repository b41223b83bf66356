import { stemmer } from 'stemmer';

import { CANONICAL_PHRASES, STOP_WORDS } from './vocabulary';

const MAX_PHRASE_LENGTH = 3;

/** Lowercases `text`, removes its accents and apostrophes, and splits it into words. */
export function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function toUsSpelling(word) {
  return word
    .replace(/^(flav|col|od|lab|vap|sav|fav|behavi)our/, '$1or')
    .replace(/(\w{3})is(e[ds]?|ing|ation)$/, '$1iz$2');
}

function findPhrase(words, startIndex) {
  for (let length = MAX_PHRASE_LENGTH; length > 0; length -= 1) {
    const phraseWords = words.slice(startIndex, startIndex + length);
    const canonical = CANONICAL_PHRASES.get(phraseWords.join(' '));
    if (canonical) return { words: canonical.split(' '), length: phraseWords.length };
  }
  return { words: [toUsSpelling(words[startIndex])], length: 1 };
}

/** Returns the words of `text` with synonyms and spellings unified, and without stop words. */
export function extractWords(text) {
  const words = splitWords(text);
  const result = [];
  for (let index = 0; index < words.length;) {
    const phrase = findPhrase(words, index);
    result.push(...phrase.words);
    index += phrase.length;
  }
  return result.filter((word) => !STOP_WORDS.has(word) && !/^(\d+|.)$/.test(word));
}

/** Returns the search terms of `text`, in order. Passages and questions use the same analysis. */
export function extractTerms(text) {
  return extractWords(text).map(stemmer);
}

/** Returns each adjacent pair of `terms` as one term, so that a phrase outranks scattered words. */
export function createPairTerms(terms) {
  return terms.slice(1).map((term, index) => `${terms[index]}_${term}`);
}
