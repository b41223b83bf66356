// Documents and queries are already lists of terms, joined with spaces.
const TERM_OPTIONS = { tokenize: (text) => text.split(' '), processTerm: (term) => term };

export const PASSAGE_SEARCH_OPTIONS = {
  ...TERM_OPTIONS,
  fields: ['heading', 'text', 'pairs'],
  searchOptions: { boost: { heading: 1.5, text: 1, pairs: 0.5 }, bm25: { k: 1.2, b: 0.5, d: 0.2 } },
};

export const LESSON_SEARCH_OPTIONS = {
  ...TERM_OPTIONS,
  fields: ['topics', 'text'],
  searchOptions: { boost: { topics: 1, text: 1.5 }, bm25: { k: 5, b: 0.4, d: 0 } },
};
