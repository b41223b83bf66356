import { Stars } from '../../components/Stars';
import { STAR_VALUES } from '../../domain/reviews/rating';

export function ReviewStars({ stars, size }) {
  return <Stars count={stars} maxCount={STAR_VALUES.length} size={size} />;
}
