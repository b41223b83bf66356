import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { useRecord } from '../../../hooks/useRecord';
import { reviewModel } from '../../../storage/models/review';
import { CuppingSessionRow } from '../CuppingSessionRow';
import { useCuppingSession } from '../useCuppingSession';
import { useReviewActions } from '../useReviewActions';
import { PhotoGallery } from './PhotoGallery';
import { ReviewHeading } from './ReviewHeading';

export function ReviewScreen({ navigation, params: { reviewId } }) {
  const review = useRecord(reviewModel, reviewId);
  const session = useCuppingSession(review?.cuppingSessionId);
  const { deleteReview } = useReviewActions();
  const deleteAfterConfirming = useConfirmedDelete();

  if (!review) return <NotFoundScreen />;
  const hasPhotos = review.photoPaths.length > 0;

  async function handleDelete() {
    const wasDeleted = await deleteAfterConfirming({
      title: `Delete your review of ${review.cafe}?`,
      message: hasPhotos ? "Its photos go too. This can't be undone." : undefined,
      onDelete: () => deleteReview(review),
    });
    if (wasDeleted) navigation.goBack();
  }

  return (
    <Screen
      title="Review"
      action={<IconButton icon="trash-outline" label="Delete review" onPress={handleDelete} />}
      footer={
        <ButtonRow>
          <Button
            label="Edit"
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('EditReview', { reviewId })}
          />
          <Button
            label="Share"
            icon="share-outline"
            onPress={() => navigation.navigate('ShareReview', { reviewId })}
          />
        </ButtonRow>
      }
    >
      {hasPhotos && <PhotoGallery fileNames={review.photoPaths} />}
      <ReviewHeading review={review} isHero={!hasPhotos} />
      {review.notes ? (
        <View style={styles.notes}>
          <AppText variant="lesson" selectable>
            {review.notes}
          </AppText>
        </View>
      ) : null}
      {session && (
        <>
          <SectionHeader title="Cupping scores" />
          <CuppingSessionRow
            session={session}
            onPress={() => navigation.navigate('Cupping', { sessionId: session.id })}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { marginTop: SPACING.xs },
});
