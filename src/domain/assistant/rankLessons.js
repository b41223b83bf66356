import { scoreOverlap } from './overlap';
import { searchIndex } from './searchIndex';

// Each signal runs from 0 to 1. These factors set how much it adds to a lesson's relevance.
const LESSON_FACTOR = 2.5;
const KEYWORD_FACTOR = 1.3;
const PASSAGE_FACTOR = 1;

/** Returns the share of the question that whole keywords cover, such as "milk will not foam". */
function scoreKeywords({ weightByTerm }, keywords) {
  const wholeKeywords = keywords.filter((terms) => terms.every((term) => weightByTerm.has(term)));
  return scoreOverlap({ weightByTerm, penaltyWeight: 0 }, wholeKeywords.flat());
}

/** Returns `{ lessonId, relevance }` for each lesson in `matches`, best first. */
export function rankLessons(query, matches, index) {
  const relevanceByLessonId = searchIndex(index.lessonSearch, query);
  const lessonIds = [...new Set(matches.map(({ chunk }) => chunk.lessonId))];

  return lessonIds
    .map((lessonId) => {
      const bestMatch = matches.find(({ chunk }) => chunk.lessonId === lessonId);
      const relevance =
        LESSON_FACTOR * (relevanceByLessonId.get(lessonId) ?? 0) +
        KEYWORD_FACTOR * scoreKeywords(query, index.lexicon.keywordsByLessonId[lessonId]) +
        PASSAGE_FACTOR * bestMatch.relevance;
      return { lessonId, relevance };
    })
    .sort((a, b) => b.relevance - a.relevance);
}
