import { MAX_HISTORY_LENGTH } from '../../constants/limits';

const STAR_THRESHOLDS = [50, 80, 95];

export const MAX_STAR_COUNT = STAR_THRESHOLDS.length;

export function getStarCount(score) {
  return STAR_THRESHOLDS.filter((threshold) => score >= threshold).length;
}

/** Returns the lowest score that earns another star, or null when `score` has them all. */
export function getNextStarScore(score) {
  return STAR_THRESHOLDS.find((threshold) => score < threshold) ?? null;
}

/** Returns the key shared by comparable results. Each steaming drink and mode has its own best. */
export function getVariantKey({ tool, detail }) {
  return tool === 'steam' ? `steam/${detail.drinkId}/${detail.mode}` : tool;
}

export function sortNewestFirst(results) {
  return [...results].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

// The average wait breaks a tie between rush rounds, so that a score of 100 can still be beaten.
function compareBestFirst(first, second) {
  return (
    second.score - first.score ||
    (first.detail.averageWaitMs ?? 0) - (second.detail.averageWaitMs ?? 0) ||
    Date.parse(first.at) - Date.parse(second.at)
  );
}

/** Returns the best of the `results` that have `variantKey`, or null when there is none. */
export function findBestResult(results, variantKey) {
  const candidates = results.filter((result) => getVariantKey(result) === variantKey);
  return candidates.sort(compareBestFirst)[0] ?? null;
}

/** Returns true when `result` is the best of its variant in `results` and earns a star. */
export function isPersonalBest(result, results) {
  return (
    getStarCount(result.score) > 0 &&
    findBestResult(results, getVariantKey(result))?.id === result.id
  );
}

/** Keeps the latest `MAX_HISTORY_LENGTH` results and the best result of each variant. */
export function pruneResults(results) {
  const variantKeys = [...new Set(results.map(getVariantKey))];
  const retainedResults = new Set([
    ...sortNewestFirst(results).slice(0, MAX_HISTORY_LENGTH),
    ...variantKeys.map((variantKey) => findBestResult(results, variantKey)),
  ]);
  return results.filter((result) => retainedResults.has(result));
}
