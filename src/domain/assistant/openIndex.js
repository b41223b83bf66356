import MiniSearch from 'minisearch';

import { LESSON_SEARCH_OPTIONS, PASSAGE_SEARCH_OPTIONS } from './searchOptions';

function openLexicon({ entries, subjectTerms, ...lexicon }) {
  return { ...lexicon, entryByTerm: new Map(entries), subjectTerms: new Set(subjectTerms) };
}

/** Turns the JSON data of `buildIndex` into the index that `answerQuestion` searches. */
export function openIndex({ chunks, lexicon, passageSearch, lessonSearch }) {
  return {
    chunks,
    lexicon: openLexicon(lexicon),
    passageSearch: MiniSearch.loadJS(passageSearch, PASSAGE_SEARCH_OPTIONS),
    lessonSearch: MiniSearch.loadJS(lessonSearch, LESSON_SEARCH_OPTIONS),
  };
}
