export const SCORE_THRESHOLD = 0.2;

/**
 * Returns the weighted overlap, from 0 to 1, between a question and a passage: the weight of the
 * question's terms that `passageTerms` contains, over the weight of the whole question.
 */
export function scoreOverlap({ weightByTerm, penaltyWeight }, passageTerms) {
  let matchedWeight = 0;
  let totalWeight = penaltyWeight;
  for (const [term, weight] of weightByTerm) {
    totalWeight += weight;
    if (passageTerms.includes(term)) matchedWeight += weight;
  }
  return matchedWeight / totalWeight;
}
