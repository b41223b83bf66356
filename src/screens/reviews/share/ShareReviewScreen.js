import { useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { Screen } from '../../../components/screen/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { RADIUS } from '../../../constants/theme';
import { useServices } from '../../../context/services';
import { createThemedStyles } from '../../../context/theme';
import { createShareText } from '../../../domain/reviews/shareText';
import { useRecord } from '../../../hooks/useRecord';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { reviewModel } from '../../../storage/models/review';
import { ReviewPhoto } from '../ReviewPhoto';
import { useCuppingSession } from '../useCuppingSession';
import { ShareCard } from './ShareCard';

const LAYOUT_OPTIONS = [
  { value: true, label: 'With photos' },
  { value: false, label: 'Words only' },
];

const getErrorMessage = () => "We couldn't share that. Try again.";

export function ShareReviewScreen({ params: { reviewId } }) {
  const styles = useStyles();
  const { share, viewCapture } = useServices();
  const review = useRecord(reviewModel, reviewId);
  const session = useCuppingSession(review?.cuppingSessionId);
  const cardRef = useRef(null);
  const [arePhotosIncluded, setArePhotosIncluded] = useState(true);
  // Maps a file name to 'loaded' or 'missing'. A photo that is still loading has no entry.
  const [photoStatuses, setPhotoStatuses] = useState({});

  const shareAction = useAsyncAction(async (format) => {
    const text = createShareText(review, session);
    if (format === 'text') return share.shareText(text);
    const uri = await viewCapture.captureView(cardRef);
    return share.shareImage(uri, { text, dialogTitle: `Review of ${review.cafe}` });
  }, getErrorMessage);

  if (!review) return <NotFoundScreen />;
  const availableFileNames = review.photoPaths.filter((name) => photoStatuses[name] !== 'missing');
  const fileNames = arePhotosIncluded ? availableFileNames : [];
  const isCardReady = fileNames.every((fileName) => photoStatuses[fileName] === 'loaded');

  function renderPhoto(fileName) {
    const setStatus = (status) => setPhotoStatuses((other) => ({ ...other, [fileName]: status }));
    return (
      <ReviewPhoto
        fileName={fileName}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('missing')}
        style={styles.photo}
      />
    );
  }

  return (
    <Screen
      title="Share review"
      footer={
        <>
          <SaveErrorNotice action={shareAction} />
          <ButtonRow>
            {!share.canShareImageWithText && (
              <Button
                label="Share text"
                variant="secondary"
                onPress={() => shareAction.run('text')}
              />
            )}
            <Button
              label="Share card"
              icon="share-outline"
              isLoading={!isCardReady || shareAction.isPending}
              onPress={() => shareAction.run('card')}
            />
          </ButtonRow>
        </>
      }
    >
      {availableFileNames.length > 0 && (
        <SegmentedControl
          label="Card layout"
          options={LAYOUT_OPTIONS}
          value={arePhotosIncluded}
          onChange={setArePhotosIncluded}
        />
      )}
      <View style={styles.preview}>
        <ShareCard
          ref={cardRef}
          review={review}
          session={session}
          fileNames={fileNames}
          renderPhoto={renderPhoto}
        />
      </View>
      {share.canShareImageWithText && (
        <AppText variant="caption" color="textMuted" align="center">
          Your full review goes with the card as text.
        </AppText>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
}));
