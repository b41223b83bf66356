import { Icon } from './Icon';
import { Row } from './Row';

/** A read-only rating: `count` filled stars out of `maxCount`. */
export function Stars({ count, maxCount, size = 16 }) {
  return (
    <Row accessible role="img" aria-label={`${count} of ${maxCount} stars`} gap={size / 8}>
      {Array.from({ length: maxCount }, (_, index) => (
        <Icon key={index} name={index < count ? 'star' : 'star-outline'} size={size} color="star" />
      ))}
    </Row>
  );
}
