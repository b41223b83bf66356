import MiniSearch from 'minisearch';

import { buildLexicon } from './buildLexicon';
import { createPairTerms, extractTerms } from './extractTerms';
import { LESSON_SEARCH_OPTIONS, PASSAGE_SEARCH_OPTIONS } from './searchOptions';

const TIERS = ['basics', 'more', 'deep'];
// An exercise tells the reader what to do next; it answers no question.
const EXERCISE_HEADING = 'Try it';

/** Splits Markdown into `{ heading, text }`, one for each paragraph or list. */
function splitPassages(markdown) {
  const passages = [];
  let heading = '';
  for (const block of markdown.split(/\n{2,}/)) {
    if (block.startsWith('## ')) heading = block.slice(3);
    else if (!block.startsWith('<!--'))
      passages.push({ heading, text: block.replace(/\*+|\b_|_\b|\\/g, '') });
  }
  return passages.filter((passage) => passage.heading !== EXERCISE_HEADING);
}

function createChunks(lesson) {
  return TIERS.flatMap((tier) =>
    splitPassages(lesson[tier]).map(({ heading, text }) => ({
      lessonId: lesson.id,
      tier,
      heading,
      text,
      terms: [...new Set(extractTerms(`${lesson.title}. ${heading}. ${text}`))],
    }))
  );
}

function createSearchIndex(options, documents) {
  const search = new MiniSearch(options);
  search.addAll(documents);
  return search.toJSON();
}

function createPassageDocument(chunk, id) {
  const headingTerms = extractTerms(chunk.heading);
  const textTerms = extractTerms(chunk.text);
  const pairTerms = [headingTerms, textTerms].flatMap(createPairTerms);
  return {
    id,
    heading: headingTerms.join(' '),
    text: textTerms.join(' '),
    pairs: pairTerms.join(' '),
  };
}

function createLessonDocument(lesson) {
  const topics = [lesson.title, ...lesson.keywords].map(extractTerms);
  const text = [lesson.summary, ...TIERS.map((tier) => lesson[tier])].join(' ');
  return {
    id: lesson.id,
    topics: [...topics.flat(), ...topics.flatMap(createPairTerms)].join(' '),
    text: extractTerms(text).join(' '),
  };
}

/** Keeps only the pairs that occur more than once or in a heading, which halves the index. */
function removeRarePairs(documents, chunks) {
  const counts = new Map(
    chunks.flatMap((chunk) => createPairTerms(extractTerms(chunk.heading))).map((pair) => [pair, 1])
  );
  for (const pair of documents.flatMap((document) => document.pairs.split(' '))) {
    counts.set(pair, (counts.get(pair) ?? 0) + 1);
  }
  return documents.map((document) => ({
    ...document,
    pairs: document.pairs
      .split(' ')
      .filter((pair) => counts.get(pair) > 1)
      .join(' '),
  }));
}

/** Builds the assistant's index, as JSON data, from the compiled `lessons`. */
export function buildIndex(lessons) {
  const chunks = lessons.flatMap(createChunks);
  const passageDocuments = removeRarePairs(chunks.map(createPassageDocument), chunks);

  return {
    chunks,
    lexicon: buildLexicon(lessons, chunks),
    passageSearch: createSearchIndex(PASSAGE_SEARCH_OPTIONS, passageDocuments),
    lessonSearch: createSearchIndex(LESSON_SEARCH_OPTIONS, lessons.map(createLessonDocument)),
  };
}
