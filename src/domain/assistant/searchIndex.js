import { createPairTerms } from './extractTerms';

const PAIR_TERM_WEIGHT = 3;

/**
 * Searches one MiniSearch index for the question's terms and their adjacent pairs. Returns each
 * result's relevance from 0 to 1, by id, best first.
 */
export function searchIndex(miniSearch, { terms, weightByTerm }) {
  const query = [...new Set([...weightByTerm.keys(), ...createPairTerms(terms)])].join(' ');
  // BM25 already favors rare terms, so the weight is damped.
  const boostTerm = (term) => Math.sqrt(weightByTerm.get(term) ?? PAIR_TERM_WEIGHT);
  const results = miniSearch.search(query, { boostTerm });
  return new Map(results.map(({ id, score }) => [id, score / results[0].score]));
}
