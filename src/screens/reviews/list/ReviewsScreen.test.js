import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createReviewRecord } from '../../../../test/createReviewRecord';
import { listFiles } from '../../../../test/mocks/memoryDisk';
import { advanceTime, press, renderApp } from '../../../../test/renderApp';
import { failWrites, readStoredData } from '../../../../test/storage';
import { createDraft } from '../../../domain/reviews/draft';
import { photos } from '../../../services/photos';

const SHARE_TEXT = 'Flat white at Corner Bar\n★★★★☆ 4 of 5 stars\n\nSweet and glossy.';

function renderReview(path, overrides, data) {
  return renderApp({ path, data: { review: [createReviewRecord(overrides)], ...data } });
}

const storePhoto = async () => (await photos.importPhotos('camera', 1)).fileNames;

// The list stays mounted under the open screen, whose photo is therefore the last one.
const failPhotoLoad = () => fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');

describe('list', () => {
  async function countMountedRows(reviewCount) {
    const review = Array.from({ length: reviewCount }, (_value, index) =>
      createReviewRecord({ id: `review-${index}` })
    );
    await renderApp({ path: '/reviews', data: { review } });
    await advanceTime(1000);
    return screen.getAllByText('Corner Bar').length;
  }

  test('shows "No reviews yet" on a fresh install', async () => {
    await renderApp({ path: '/reviews' });

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  });

  test('mounts no more rows for 2,000 reviews than for 200', async () => {
    expect(await countMountedRows(2000)).toBe(await countMountedRows(200));
  });
});

describe('detail', () => {
  test('shows a placeholder for a missing photo', async () => {
    await renderReview('/reviews/review-1', { photoPaths: ['missing.jpg'] });

    failPhotoLoad();

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });

  test('shows no cupping scores when the linked session was deleted', async () => {
    await renderReview('/reviews/review-1', { cuppingSessionId: 'deleted' });

    expect(screen.getByText('Sweet and glossy.')).toBeOnTheScreen();
    expect(screen.queryByText('Cupping scores')).toBeNull();
  });

  test('shows "Not found" for an unknown id', async () => {
    await renderReview('/reviews/unknown');

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function deleteReview() {
    await press('Delete review');
    await press('Delete');
  }

  test('deletes the photos with the review', async () => {
    await renderReview('/reviews/review-1', { photoPaths: await storePhoto() });

    await deleteReview();

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
    expect(listFiles()).toEqual([]);
  });

  test('deletes the draft of the review and its photos', async () => {
    const draft = { ...createDraft('review-1'), photoPaths: await storePhoto() };
    await renderReview('/reviews/review-1', {}, { reviewDraft: [draft] });

    await deleteReview();

    expect(await readStoredData('reviewDraft')).toEqual([]);
    expect(listFiles()).toEqual([]);
  });

  test('keeps the photos when the record cannot be deleted', async () => {
    await renderReview('/reviews/review-1', { photoPaths: await storePhoto() });
    failWrites('review');

    await deleteReview();

    expect(listFiles()).toHaveLength(1);
  });
});

describe('sharing', () => {
  const CARD_URI = expect.stringMatching(/^file:\/\/\/app\/cache\/.+\.jpg$/);

  beforeEach(() => jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' }));

  if (Platform.OS === 'ios') {
    test('shares the card and the text together', async () => {
      await renderReview('/reviews/review-1/share');

      await press('Share card');

      expect(Share.share).toHaveBeenCalledWith({ url: CARD_URI, message: SHARE_TEXT });
    });
  } else {
    test('shares the card as a JPEG file', async () => {
      await renderReview('/reviews/review-1/share');

      await press('Share card');

      expect(Sharing.shareAsync).toHaveBeenCalledWith(CARD_URI, {
        mimeType: 'image/jpeg',
        dialogTitle: 'Review of Corner Bar',
      });
    });

    test('offers the text as a second action', async () => {
      await renderReview('/reviews/review-1/share');

      await press('Share text');

      expect(Share.share).toHaveBeenCalledWith({ message: SHARE_TEXT });
    });
  }

  test('keeps only the latest card in the cache', async () => {
    await renderReview('/reviews/review-1/share');
    await press('Share card');
    await advanceTime(1000);

    await press('Share card');

    expect(listFiles()).toHaveLength(1);
  });

  test('disables Share card while a photo is loading', async () => {
    await renderReview('/reviews/review-1/share', { photoPaths: await storePhoto() });

    expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
  });

  test('leaves a missing photo off the card', async () => {
    await renderReview('/reviews/review-1/share', { photoPaths: ['missing.jpg'] });

    failPhotoLoad();

    expect(screen.queryByText('Photo missing')).toBeNull();
    expect(screen.getByRole('button', { name: 'Share card' })).toBeEnabled();
  });

  test('reports a failed capture', async () => {
    await renderReview('/reviews/review-1/share');
    captureRef.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));

    await press('Share card');

    expect(screen.getByText("We couldn't share that. Try again.")).toBeOnTheScreen();
  });
});
