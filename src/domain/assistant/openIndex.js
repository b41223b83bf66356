import MiniSearch from 'minisearch';

import { LESSON_SEARCH_OPTIONS, PASSAGE_SEARCH_OPTIONS } from './searchOptions';

/** Turns the JSON data of `buildIndex` into the index that `answerQuestion` searches. */
export function openIndex({ chunks, words, subjects, passageSearch, lessonSearch }) {
  const chunkCountByTerm = new Map(
    subjects.flatMap((subject) => subject.split(' ')).map((term) => [term, 0])
  );
  const topicTerms = new Set(chunkCountByTerm.keys());
  for (const chunk of chunks) {
    for (const term of chunk.terms)
      chunkCountByTerm.set(term, (chunkCountByTerm.get(term) ?? 0) + 1);
  }

  return {
    chunks,
    words,
    subjects,
    topicTerms,
    chunkCountByTerm,
    passageSearch: MiniSearch.loadJS(passageSearch, PASSAGE_SEARCH_OPTIONS),
    lessonSearch: MiniSearch.loadJS(lessonSearch, LESSON_SEARCH_OPTIONS),
  };
}
