import { stemmer } from 'stemmer';

import { EQUIVALENTS } from './vocabulary/equivalents';
import { STOP_WORDS } from './vocabulary/stopWords';

const MAX_PHRASE_LENGTH = 3;

// The stemmer would merge each of these with an unrelated word: "cupping" with "cup".
const STEM_EXCEPTIONS = new Map([
  ['container', 'container'],
  ['containers', 'container'],
  ['cupping', 'cupping'],
  ['cuppings', 'cupping'],
  ['customer', 'customer'],
  ['customers', 'customer'],
  ['customs', 'customs'],
  ['fasting', 'fasting'],
  ['fines', 'fines'],
  ['hardness', 'hardness'],
  ['pressurised', 'pressurized'],
  ['pressurized', 'pressurized'],
  ['regulars', 'regulars'],
  ['speciality', 'speciality'],
  ['tipped', 'tipping'],
  ['tipping', 'tipping'],
]);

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
    .replace(/(flav|col|od|lab|vap|sav|fav|behavi)our/, '$1or')
    .replace(/(\w{3})is(e[drs]?|ing|ation)$/, '$1iz$2');
}

export function getStem(word) {
  return STEM_EXCEPTIONS.get(word) ?? stemmer(toUsSpelling(word));
}

/** Returns the stems of all the words in `text`, stop words included, joined with spaces. */
export function joinStems(text) {
  return splitWords(text).map(getStem).join(' ');
}

const CANONICAL_WORDS_BY_STEMS = new Map(
  Object.entries(EQUIVALENTS).flatMap(([canonical, variants]) =>
    variants.split(', ').map((variant) => [joinStems(variant), canonical.split(' ')])
  )
);

function findEquivalent(stems, startIndex) {
  for (let length = MAX_PHRASE_LENGTH; length > 0; length -= 1) {
    const phraseStems = stems.slice(startIndex, startIndex + length);
    const words = CANONICAL_WORDS_BY_STEMS.get(phraseStems.join(' '));
    if (words) return { words, length: phraseStems.length };
  }
  return null;
}

// Numbers, quantities such as "18g" and single letters name no subject.
const isContentWord = (word) => !STOP_WORDS.has(word) && !/^(\d.*|.)$/.test(word);

/**
 * Groups `words` into `{ contentWords, length }` phrases. `length` counts the words that a phrase
 * consumes, and `contentWords` is its canonical wording without stop words.
 */
export function groupPhrases(words) {
  const stems = words.map(getStem);
  const phrases = [];
  for (let index = 0; index < words.length; index += phrases.at(-1).length) {
    const phrase = findEquivalent(stems, index) ?? { words: [words[index]], length: 1 };
    phrases.push({ contentWords: phrase.words.filter(isContentWord), length: phrase.length });
  }
  return phrases;
}

/** Returns the words of `text` with synonyms unified, and without stop words or numbers. */
export function extractWords(text) {
  return groupPhrases(splitWords(text)).flatMap((phrase) => phrase.contentWords);
}

/** Returns the search terms of `text`, in order. Passages and questions use the same analysis. */
export function extractTerms(text) {
  return extractWords(text).map(getStem);
}

/** Returns each adjacent pair of `terms` as one term, so that a phrase outranks scattered words. */
export function createPairTerms(terms) {
  return terms.slice(1).map((term, index) => `${terms[index]}_${term}`);
}
