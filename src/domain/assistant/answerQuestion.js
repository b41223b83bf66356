import { countCodePoints } from '../text/readText';
import { analyzeQuestion } from './analyzeQuestion';
import { choosePassage } from './choosePassage';
import { SCORE_THRESHOLD, scoreOverlap } from './overlap';
import { rankLessons } from './rankLessons';
import { searchIndex } from './searchIndex';

export const MAX_QUESTION_LENGTH = 300;
const MAX_RELATED_COUNT = 2;
// A lesson is related only if its relevance reaches this share of the cited lesson's.
const MIN_RELATED_SHARE = 0.3;

/** Returns why `question` cannot be searched, 'empty', 'noWords' or 'tooLong', or null. */
export function findQuestionProblem(question) {
  if (question.trim() === '') return 'empty';
  if (countCodePoints(question.trim()) > MAX_QUESTION_LENGTH) return 'tooLong';
  return /\p{L}/u.test(question) ? null : 'noWords';
}

/** Returns `{ chunk, relevance, score }` for each passage that reaches the threshold, best first. */
function findMatches(query, { chunks, lexicon, passageSearch }) {
  return [...searchIndex(passageSearch, query)]
    .map(([chunkIndex, relevance]) => {
      const chunk = chunks[chunkIndex];
      const passageTerms = chunk.terms.concat(...lexicon.keywordsByLessonId[chunk.lessonId]);
      return { chunk, relevance, score: scoreOverlap(query, passageTerms) };
    })
    .filter(({ score }) => score >= SCORE_THRESHOLD);
}

/**
 * Returns `{ chunk, score, terms, relatedLessonIds }` for the best passage, or null if none reaches
 * SCORE_THRESHOLD. `index` is the result of `openIndex`.
 */
export function answerQuestion(question, index) {
  if (findQuestionProblem(question)) return null;
  const query = analyzeQuestion(question, index.lexicon);
  const matches = findMatches(query, index);
  if (matches.length === 0) return null;

  const [bestLesson, ...otherLessons] = rankLessons(query, matches, index);
  const lessonMatches = matches.filter(({ chunk }) => chunk.lessonId === bestLesson.lessonId);
  const { chunk, score } = choosePassage(question, lessonMatches);
  const relatedLessonIds = otherLessons
    .filter(({ relevance }) => relevance >= MIN_RELATED_SHARE * bestLesson.relevance)
    .slice(0, MAX_RELATED_COUNT)
    .map(({ lessonId }) => lessonId);
  return { chunk, score, terms: [...query.weightByTerm.keys()], relatedLessonIds };
}
