import { joinStems } from './extractTerms';

// Basics answers the plain question, and Deep is trivia.
const TIER_BONUS = { basics: 0.25, more: 0, deep: -0.25 };

/** Stop words count here, since they tell "How to descale" from "Why descale". */
function getHeadingCoverage(heading, questionStems) {
  const headingStems = joinStems(heading).split(' ');
  return headingStems.filter((stem) => questionStems.includes(stem)).length / headingStems.length;
}

/** Returns the entry of `matches`, all from one lesson and best first, that answers `question`. */
export function choosePassage(question, matches) {
  const questionStems = joinStems(question).split(' ');
  const candidates = matches.map((match) => ({
    match,
    suitability:
      match.relevance / matches[0].relevance +
      getHeadingCoverage(match.chunk.heading, questionStems) +
      TIER_BONUS[match.chunk.tier],
  }));
  return candidates.sort((a, b) => b.suitability - a.suitability)[0].match;
}
