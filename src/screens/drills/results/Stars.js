import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { getStarCount, MAX_STAR_COUNT } from '../../../domain/drills/results';

export function Stars({ score, size }) {
  const starCount = getStarCount(score);
  return (
    <Row
      accessible
      role="img"
      aria-label={`${starCount} of ${MAX_STAR_COUNT} stars`}
      gap={size / 6}
    >
      {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
        <Icon
          key={index}
          name={index < starCount ? 'star' : 'star-outline'}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}
