import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { describeRating, STAR_VALUES } from '../../domain/reviews/rating';

export function Stars({ stars, size = 16 }) {
  return (
    <Row accessible role="img" aria-label={describeRating(stars)} gap={size / 8}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          name={value <= stars ? 'star' : 'star-outline'}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}
