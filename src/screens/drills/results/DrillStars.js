import { Stars } from '../../../components/Stars';
import { getStarCount, MAX_STAR_COUNT } from '../../../domain/drills/results';

export function DrillStars({ score, size }) {
  return <Stars count={getStarCount(score)} maxCount={MAX_STAR_COUNT} size={size} />;
}
