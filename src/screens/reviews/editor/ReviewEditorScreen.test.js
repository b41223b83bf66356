import { screen } from '@testing-library/react-native';

import { createReviewRecord } from '../../../../test/createReviewRecord';
import * as picker from '../../../../test/mocks/expoImagePicker';
import { listFiles } from '../../../../test/mocks/memoryDisk';
import { press, renderApp, settleApp, typeText } from '../../../../test/renderApp';
import { failWrites, readStoredData } from '../../../../test/storage';
import { photos } from '../../../services/photos';

async function fillNewReview(options) {
  await renderApp({ path: '/reviews/new', ...options });
  await typeText('Café name', 'Corner Bar');
  await press('4 stars', 'radio');
}

/** Opens the editor on a saved review that has one photo. Returns the photo's path on disk. */
async function editReviewWithPhoto() {
  const { fileNames } = await photos.importPhotos('camera', 1);
  const review = createReviewRecord({ photoPaths: fileNames });
  await renderApp({ path: '/reviews/review-1/edit', data: { review: [review] } });
  return listFiles()[0];
}

async function discardChanges() {
  await press('Close');
  await press('Discard');
}

/** Makes the next camera launch stay open. Returns a function that takes the photo. */
function deferCameraResult() {
  let resolveLaunch;
  picker.launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (resolveLaunch = resolve)));
  return () => resolveLaunch(picker.createPickerResult([picker.CAMERA_IMAGE]));
}

describe('acceptance check 10: review photo permission', () => {
  beforeEach(picker.denyCameraPermission);

  test('explains a denied camera permission with a settings link', async () => {
    const links = { openSettings: jest.fn() };
    await fillNewReview({ services: { links } });

    await press('Take photo');
    await press('Open Settings');

    expect(screen.getByText(/doesn't have permission to use the camera/)).toBeOnTheScreen();
    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('still saves the review', async () => {
    await fillNewReview();

    await press('Take photo');
    await press('Save review');

    expect(await readStoredData('review')).toMatchObject([
      { cafe: 'Corner Bar', stars: 4, photoPaths: [] },
    ]);
  });
});

describe('saving', () => {
  test('lists the saved review and leaves no draft', async () => {
    await fillNewReview();

    await press('Save review');

    expect(screen.getByRole('button', { name: /^Corner Bar, 4 of 5 stars/ })).toBeOnTheScreen();
    expect(await readStoredData('reviewDraft')).toEqual([]);
  });

  test('shows the errors of a blank review and saves nothing', async () => {
    await renderApp({ path: '/reviews/new' });

    await press('Save review');

    expect(screen.getByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
    expect(await readStoredData('review')).toBeUndefined();
  });

  test('keeps the input after a failed save, and saves it on retry', async () => {
    await fillNewReview();
    const restoreWrites = failWrites('review');
    await press('Save review');
    expect(screen.getByText(/couldn't save/)).toBeOnTheScreen();

    restoreWrites();
    await press('Save review');

    expect(await readStoredData('review')).toMatchObject([{ cafe: 'Corner Bar' }]);
  });
});

describe('photos', () => {
  test('stores the file name of a photo, not its path', async () => {
    await fillNewReview();

    await press('Take photo');
    await press('Save review');

    const [{ photoPaths }] = await readStoredData('review');
    expect(listFiles()).toEqual([`document/photos/${photoPaths[0]}`]);
  });

  test('stops at four photos', async () => {
    await editReviewWithPhoto();
    const images = Array(4).fill(picker.CAMERA_IMAGE);
    picker.launchImageLibraryAsync.mockResolvedValue(picker.createPickerResult(images));

    await press('Choose photos');

    expect(listFiles()).toHaveLength(4);
    expect(screen.queryByRole('button', { name: 'Choose photos' })).toBeNull();
  });

  test('deletes a removed photo once the review is saved', async () => {
    await editReviewWithPhoto();

    await press('Remove photo 1');
    await press('Save review');

    expect(listFiles()).toEqual([]);
  });

  test('keeps a removed photo when the save fails', async () => {
    const savedPath = await editReviewWithPhoto();
    failWrites('review');

    await press('Remove photo 1');
    await press('Save review');

    expect(listFiles()).toEqual([savedPath]);
  });

  test('deletes an unsaved photo as soon as it is removed', async () => {
    await fillNewReview();
    await press('Take photo');

    await press('Remove photo 1');

    expect(listFiles()).toEqual([]);
  });
});

describe('drafts', () => {
  test('leaves no file and no draft when a new review is discarded', async () => {
    await fillNewReview();
    await press('Take photo');

    await discardChanges();

    expect(listFiles()).toEqual([]);
    expect(await readStoredData('reviewDraft')).toEqual([]);
  });

  test('keeps only the saved photo when an edit is discarded', async () => {
    const savedPath = await editReviewWithPhoto();
    await press('Remove photo 1');
    await press('Take photo');

    await discardChanges();

    expect(listFiles()).toEqual([savedPath]);
  });

  test('deletes a photo that arrives after its draft is discarded', async () => {
    await fillNewReview();
    const takePhoto = deferCameraResult();
    await press('Take photo');
    await discardChanges();

    takePhoto();
    await settleApp();

    expect(listFiles()).toEqual([]);
  });

  test('restores the draft and its photo after the app is killed behind the camera', async () => {
    await fillNewReview();
    deferCameraResult();
    await press('Take photo');
    picker.getPendingResultAsync.mockResolvedValue(
      picker.createPickerResult([picker.CAMERA_IMAGE])
    );

    await renderApp({ path: '/reviews' });
    await press(/Finish your review/);

    expect(screen.getByLabelText('Café name')).toHaveDisplayValue('Corner Bar');
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });
});

describe('cupping', () => {
  async function saveNewSession() {
    await press('Cup this coffee');
    await press(/^Save/);
    return (await readStoredData('cuppingSession'))[0];
  }

  test('links a session that is cupped from the editor', async () => {
    await fillNewReview();

    const session = await saveNewSession();
    await press('Save review');

    expect(await readStoredData('review')).toMatchObject([{ cuppingSessionId: session.id }]);
  });

  test('links a past session', async () => {
    await fillNewReview();
    const session = await saveNewSession();
    await press('Remove cupping scores');

    await press('Choose a past session');
    await press(/Untitled sample/);
    await press('Save review');

    expect(await readStoredData('review')).toMatchObject([{ cuppingSessionId: session.id }]);
  });
});
