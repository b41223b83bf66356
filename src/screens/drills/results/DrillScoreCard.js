import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { ScoreCard } from '../../../components/ScoreCard';
import { getNextStarScore, getStarCount, isPersonalBest } from '../../../domain/drills/results';
import { DrillStars } from './DrillStars';
import { useDrillResults } from './useDrillResults';

const SUCCESS_STAR_COUNT = 2;

/** `titles` has one headline for each star count, starting at 0. */
export function DrillScoreCard({ result, titles, message }) {
  const results = useDrillResults(result.tool);
  const starCount = getStarCount(result.score);
  const nextStarScore = getNextStarScore(result.score);

  return (
    <ScoreCard
      score={result.score}
      detail="of 100"
      title={titles[starCount]}
      message={message}
      isSuccess={starCount >= SUCCESS_STAR_COUNT}
    >
      <DrillStars score={result.score} size={26} />
      {nextStarScore !== null && (
        <AppText variant="caption" color="textMuted">{`Next star at ${nextStarScore}`}</AppText>
      )}
      {isPersonalBest(result, results) && (
        <Pill icon="trophy" label="Personal best" tone="accent" />
      )}
    </ScoreCard>
  );
}
