import { createPairTerms, extractTerms, extractWords, joinStems } from './extractTerms';
import { COFFEE_WORDS, SPECIALIST_WORDS } from './vocabulary/coffeeWords';
import { GENERAL_WORDS } from './vocabulary/generalWords';
import { EVERYDAY_WORDS, OFF_TOPIC_PHRASES, OFF_TOPIC_WORDS } from './vocabulary/offTopicWords';

const FACTOR_BY_KIND = { specialist: 1.75, topic: 1, incidental: 0.6, general: 0.4, offTopic: 0 };
// Added to a term's passage count, so that a single mention does not count as concentration.
const CONCENTRATION_SMOOTHING = 2;

const getKeywords = (lesson) => [lesson.title, ...lesson.keywords];
const removeDuplicates = (values) => [...new Set(values)];

/** Returns, for each term, the lesson id of every chunk that contains it. */
function listOccurrences(chunks) {
  const lessonIdsByTerm = new Map();
  for (const { lessonId, terms } of chunks) {
    for (const term of terms) {
      if (!lessonIdsByTerm.has(term)) lessonIdsByTerm.set(term, []);
      lessonIdsByTerm.get(term).push(lessonId);
    }
  }
  return lessonIdsByTerm;
}

/** Returns the share of `lessonIds`, from 0 to 1, that belongs to the most frequent lesson. */
function getConcentration(lessonIds) {
  const counts = lessonIds.map((id) => lessonIds.filter((otherId) => otherId === id).length);
  return Math.max(0, ...counts) / (lessonIds.length + CONCENTRATION_SMOOTHING);
}

/** Returns each term's kind. Where a term has several, the last one listed applies. */
function classifyTerms(keywords, chunks) {
  const keywordTerms = keywords.map(extractTerms);
  const termsByKind = [
    ['incidental', chunks.flatMap((chunk) => chunk.terms)],
    ['topic', keywordTerms.flat()],
    // "Big" stays general although "big bubbles" is a keyword.
    ['general', extractTerms(GENERAL_WORDS)],
    ['topic', keywordTerms.filter((terms) => terms.length === 1).flat()],
    ['topic', extractTerms(COFFEE_WORDS)],
    ['specialist', extractTerms(SPECIALIST_WORDS)],
    ['offTopic', extractTerms(OFF_TOPIC_WORDS)],
  ];
  return new Map(termsByKind.flatMap(([kind, terms]) => terms.map((term) => [term, kind])));
}

function getWeight(kind, lessonIds, chunkCount) {
  // Inverse document frequency: from about 1 ("coffee") to 6 (one passage).
  const rarity = Math.log(1 + chunkCount / (lessonIds.length + 1));
  const isTopic = kind === 'specialist' || kind === 'topic';
  return FACTOR_BY_KIND[kind] * rarity * (isTopic ? 1 + getConcentration(lessonIds) : 1);
}

/** Builds, as JSON data, everything that `analyzeQuestion` needs to know about words. */
export function buildLexicon(lessons, chunks) {
  const keywords = lessons.flatMap(getKeywords);
  const lessonIdsByTerm = listOccurrences(chunks);

  return {
    entries: [...classifyTerms(keywords, chunks)].map(([term, kind]) => {
      const weight = getWeight(kind, lessonIdsByTerm.get(term) ?? [], chunks.length);
      return [term, { kind, weight: Number(weight.toFixed(2)) }];
    }),
    subjectTerms: removeDuplicates([
      ...extractTerms(COFFEE_WORDS),
      ...keywords.map(extractTerms).flatMap(createPairTerms),
    ]),
    everydayTerms: extractTerms(EVERYDAY_WORDS),
    offTopicPhrases: OFF_TOPIC_PHRASES.map(joinStems),
    spellings: removeDuplicates([COFFEE_WORDS, ...keywords].flatMap(extractWords)),
    keywordsByLessonId: Object.fromEntries(
      lessons.map((lesson) => [lesson.id, getKeywords(lesson).map(extractTerms)])
    ),
  };
}
