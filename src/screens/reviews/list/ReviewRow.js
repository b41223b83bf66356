import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../constants/theme';
import { formatCuppingTotal } from '../../../domain/cupping/cuppingScore';
import { formatShortDate } from '../../../domain/dates/formatDate';
import { describeRating } from '../../../domain/reviews/rating';
import { PhotoMosaic } from '../PhotoMosaic';
import { ReviewPhoto } from '../ReviewPhoto';
import { ReviewStars } from '../ReviewStars';
import { useCuppingSession } from '../useCuppingSession';

const MAX_VISIBLE_PHOTO_COUNT = 3;

const renderPhoto = (fileName) => <ReviewPhoto fileName={fileName} style={styles.photo} />;

export const ReviewRow = memo(function ReviewRow({ review, monthLabel }) {
  const navigation = useNavigation();
  const session = useCuppingSession(review.cuppingSessionId);
  const { id, cafe, coffee, stars, notes, photoPaths, createdAt } = review;
  const hasPhotos = photoPaths.length > 0;
  const subtitle = [coffee, formatShortDate(createdAt)].filter(Boolean).join(' · ');
  const cuppingLabel = session && `Cupped ${formatCuppingTotal(session.total)}`;

  return (
    <View style={styles.row}>
      {monthLabel ? (
        <AppText variant="caption" color="textMuted" role="heading">
          {monthLabel}
        </AppText>
      ) : null}
      <Card
        aria-label={[cafe, describeRating(stars), subtitle, cuppingLabel]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Review', { reviewId: id })}
        style={styles.card}
      >
        {hasPhotos && (
          <PhotoMosaic
            fileNames={photoPaths.slice(0, MAX_VISIBLE_PHOTO_COUNT)}
            renderPhoto={renderPhoto}
            style={styles.mosaic}
          />
        )}
        <View style={styles.body}>
          <Row isSpread canWrap style={styles.line}>
            <AppText variant="heading" style={styles.text}>
              {cafe}
            </AppText>
            <ReviewStars stars={stars} />
          </Row>
          <Row isSpread canWrap style={styles.line}>
            <AppText variant="small" color="textMuted" style={styles.text}>
              {subtitle}
            </AppText>
            {session && <Pill label={cuppingLabel} />}
          </Row>
          {notes && !hasPhotos ? (
            <AppText variant="small" numberOfLines={2}>
              {notes}
            </AppText>
          ) : null}
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  mosaic: { width: '100%', aspectRatio: 2 },
  photo: { flex: 1 },
  body: { gap: SPACING.xs + 2, paddingVertical: SPACING.md + 2, paddingHorizontal: SPACING.lg },
  line: { rowGap: SPACING.xs },
  text: { flexShrink: 1, maxWidth: '100%' },
});
