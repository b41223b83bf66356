import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Row } from '../../../components/Row';
import { Seal } from '../../../components/Seal';
import { DARK_COLORS, FIXED_COLORS, SPACING } from '../../../constants/theme';
import { formatCuppingTotal } from '../../../domain/cupping/cuppingScore';
import { formatLongDate } from '../../../domain/dates/formatDate';
import { getVerdict } from '../../../domain/reviews/rating';
import { PhotoMosaic } from '../PhotoMosaic';
import { ReviewStars } from '../ReviewStars';

const LONG_NAME_LENGTH = 24;

/** The card is an image for other people, so the sender's text size does not apply to it. */
function CardText(props) {
  return <AppText allowFontScaling={false} {...props} />;
}

/** The view that is captured for sharing. Its corners are square because JPEG has no alpha. */
export function ShareCard({ ref, review, session, fileNames, renderPhoto }) {
  const { cafe, coffee, stars, notes, createdAt } = review;
  const hasPhotos = fileNames.length > 0;
  const align = hasPhotos ? undefined : 'center';

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      {hasPhotos && (
        <PhotoMosaic fileNames={fileNames} renderPhoto={renderPhoto} style={styles.mosaic} />
      )}
      <HeroCard style={[styles.body, !hasPhotos && styles.posterBody]}>
        <View style={[styles.content, !hasPhotos && styles.posterContent]}>
          {!hasPhotos && <Seal size={64} />}
          <View style={styles.heading}>
            <CardText variant="overline" color="accent" align={align}>
              {coffee || getVerdict(stars)}
            </CardText>
            <CardText variant={cafe.length > LONG_NAME_LENGTH ? 'title' : 'display'} align={align}>
              {cafe}
            </CardText>
          </View>
          <ReviewStars stars={stars} size={hasPhotos ? 20 : 26} />
          {notes ? (
            <CardText
              variant={hasPhotos ? 'small' : 'body'}
              align={align}
              numberOfLines={hasPhotos ? 4 : 8}
            >
              {notes}
            </CardText>
          ) : null}
        </View>
        <Row isSpread style={styles.footer}>
          <Row>
            {hasPhotos && <Seal size={28} />}
            <CardText variant="heading" color="primary" style={styles.brand}>
              Demitasse
            </CardText>
          </Row>
          <View style={styles.details}>
            {session && (
              <CardText variant="captionStrong" color="accent">
                Cupped {formatCuppingTotal(session.total)}
              </CardText>
            )}
            <CardText variant="caption" color="textMuted">
              {formatLongDate(createdAt)}
            </CardText>
          </View>
        </Row>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: FIXED_COLORS.heroEnd },
  mosaic: { width: '100%', aspectRatio: 1.35 },
  body: { gap: SPACING.lg, borderRadius: 0 },
  posterBody: { minHeight: 420 },
  content: { gap: SPACING.sm },
  posterContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  heading: { alignSelf: 'stretch' },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: DARK_COLORS.track },
  brand: { fontSize: 16 },
  details: { alignItems: 'flex-end' },
});
