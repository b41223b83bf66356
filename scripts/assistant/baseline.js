import { splitWords } from '../../src/domain/assistant/extractTerms';
import { SCORE_THRESHOLD } from '../../src/domain/assistant/overlap';
import { STOP_WORDS } from '../../src/domain/assistant/vocabulary/stopWords';

const getWordSet = (text) => new Set(splitWords(text).filter((word) => !STOP_WORDS.has(word)));

/**
 * Returns a function from a question to its ranked lesson ids by plain unweighted overlap: the share
 * of the question's words, less stop words, that a passage contains.
 */
export function createBaseline(chunks) {
  const passages = chunks.map(({ lessonId, heading, text }) => ({
    lessonId,
    words: getWordSet(`${heading} ${text}`),
  }));

  return function rankLessons(question) {
    const questionWords = [...getWordSet(question)];
    const matches = passages
      .map(({ lessonId, words }) => ({
        lessonId,
        score: questionWords.filter((word) => words.has(word)).length / questionWords.length,
      }))
      .filter(({ score }) => score >= SCORE_THRESHOLD)
      .sort((a, b) => b.score - a.score);
    return [...new Set(matches.map((match) => match.lessonId))];
  };
}
