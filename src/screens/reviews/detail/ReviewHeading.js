import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../constants/theme';
import { formatLongDate } from '../../../domain/dates/formatDate';
import { getVerdict } from '../../../domain/reviews/rating';
import { ReviewStars } from '../ReviewStars';

/** The date, café, coffee and rating. `isHero` puts them on a dark card, in place of a photo. */
export function ReviewHeading({ review, isHero }) {
  const Container = isHero ? HeroCard : View;
  return (
    <Container style={styles.heading}>
      <AppText variant="overline" color="accent">
        {formatLongDate(review.createdAt)}
      </AppText>
      <AppText variant="display" role="heading">
        {review.cafe}
      </AppText>
      {review.coffee ? <AppText color="textMuted">{review.coffee}</AppText> : null}
      <Row canWrap gap={SPACING.md} style={styles.rating}>
        <ReviewStars stars={review.stars} size={22} />
        <AppText variant="smallStrong">{getVerdict(review.stars)}</AppText>
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: SPACING.xs },
  rating: { marginTop: SPACING.sm },
});
