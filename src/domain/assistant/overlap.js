export const SCORE_THRESHOLD = 0.2;

// A known term weighs its inverse document frequency: from about 1 ("coffee") to 6 (one passage).
const INCIDENTAL_TERM_FACTOR = 0.5;
const UNKNOWN_TERM_WEIGHT = 24;
const MISSING_SUBJECT_WEIGHT = 25;

function getTermWeight(term, index) {
  if (!index.chunkCountByTerm.has(term)) return UNKNOWN_TERM_WEIGHT;
  const rarity = Math.log(1 + index.chunks.length / (index.chunkCountByTerm.get(term) + 1));
  return index.topicTerms.has(term) ? rarity : rarity * INCIDENTAL_TERM_FACTOR;
}

function hasSubject(terms, index) {
  const text = ` ${terms.join(' ')} `;
  return index.subjects.some((subject) => text.includes(` ${subject} `));
}

/**
 * Returns a function that scores a chunk from 0 to 1: the weight of the question's `terms` that it
 * contains, over the weight of all of them. Rare terms weigh most. A term that the curriculum never
 * uses weighs more than any other and matches nothing, as does the absence of a coffee subject.
 */
export function createOverlapScorer(terms, index) {
  const weightedTerms = [...new Set(terms)].map((term) => ({
    term,
    weight: getTermWeight(term, index),
  }));
  const sumWeights = (entries) => entries.reduce((total, entry) => total + entry.weight, 0);
  const totalWeight =
    sumWeights(weightedTerms) + (hasSubject(terms, index) ? 0 : MISSING_SUBJECT_WEIGHT);

  return (chunk) =>
    sumWeights(weightedTerms.filter(({ term }) => chunk.terms.includes(term))) / totalWeight;
}
