import { stemmer } from 'stemmer';

import { countCodePoints } from '../text/readText';
import { correctTypo } from './correctTypo';
import { createPairTerms, extractTerms, extractWords } from './extractTerms';
import { createOverlapScorer, SCORE_THRESHOLD } from './overlap';

export const MAX_QUESTION_LENGTH = 300;
const MAX_RELATED_COUNT = 2;
const MAX_CORRECTION_COUNT = 3;
// How much the whole lesson's relevance counts beside that of its best passage.
const LESSON_RELEVANCE_WEIGHT = 1;

/** Returns why `question` cannot be searched, 'empty', 'noWords' or 'tooLong', or null. */
export function findQuestionProblem(question) {
  if (question.trim() === '') return 'empty';
  if (countCodePoints(question.trim()) > MAX_QUESTION_LENGTH) return 'tooLong';
  return /\p{L}/u.test(question) ? null : 'noWords';
}

function extractCorrectedTerms(question, index) {
  const words = extractWords(question);
  const unknownWords = words.filter((word) => !index.chunkCountByTerm.has(stemmer(word)));
  const correctableWords = unknownWords.slice(0, MAX_CORRECTION_COUNT);
  const correctWord = (word) =>
    (correctableWords.includes(word) && correctTypo(word, index.words)) || word;
  return extractTerms(words.map(correctWord).join(' '));
}

/** Returns each result's relevance from 0 to 1, by id. */
function searchRelevance(search, query) {
  const results = search.search(query);
  return new Map(results.map(({ id, score }) => [id, score / results[0].score]));
}

function rankChunks(terms, index) {
  const query = [...new Set([...terms, ...createPairTerms(terms)])].join(' ');
  const lessonRelevance = searchRelevance(index.lessonSearch, query);
  const scoreOverlap = createOverlapScorer(terms, index);

  return [...searchRelevance(index.passageSearch, query)]
    .map(([chunkIndex, passageRelevance]) => {
      const chunk = index.chunks[chunkIndex];
      const relevance =
        passageRelevance + LESSON_RELEVANCE_WEIGHT * lessonRelevance.get(chunk.lessonId);
      return { chunk, relevance, score: scoreOverlap(chunk) };
    })
    .filter(({ score }) => score >= SCORE_THRESHOLD)
    .sort((a, b) => b.relevance - a.relevance);
}

/**
 * Returns `{ chunk, score, terms, relatedLessonIds }` for the best passage, or null if none reaches
 * SCORE_THRESHOLD. `index` is the result of `openIndex`.
 */
export function answerQuestion(question, index) {
  if (findQuestionProblem(question)) return null;
  const terms = extractCorrectedTerms(question, index);
  const matches = rankChunks(terms, index);
  if (matches.length === 0) return null;

  const [{ chunk, score }] = matches;
  const lessonIds = [...new Set(matches.map((match) => match.chunk.lessonId))];
  return { chunk, score, terms, relatedLessonIds: lessonIds.slice(1, 1 + MAX_RELATED_COUNT) };
}
