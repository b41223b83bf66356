import {
  CAMERA_IMAGE,
  createPickerResult,
  denyCameraPermission,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from '../../test/mocks/expoImagePicker';
import { readImage } from '../../test/mocks/imageFiles';
import { listFiles, setAvailableBytes } from '../../test/mocks/memoryDisk';
import { photos } from './photos';

function importFromLibrary(images, maxCount = 4) {
  launchImageLibraryAsync.mockResolvedValue(createPickerResult(images));
  return photos.importPhotos('library', maxCount);
}

const readPhoto = (fileName) => readImage(photos.getPhotoUri(fileName));

test('stores a 3024 × 4032 photo at 1200 × 1600', async () => {
  const { fileNames } = await photos.importPhotos('camera', 4);

  expect(fileNames.map(readPhoto)).toEqual([{ width: 1200, height: 1600 }]);
});

test('re-encodes a small photo at its own size, which drops its GPS data', async () => {
  const { fileNames } = await importFromLibrary([{ width: 800, height: 600, gps: '1,2' }]);

  expect(fileNames.map(readPhoto)).toEqual([{ width: 800, height: 600 }]);
});

test('leaves no file outside the photo directory', async () => {
  const { fileNames } = await photos.importPhotos('camera', 4);

  expect(listFiles()).toEqual([`document/photos/${fileNames[0]}`]);
});

test('keeps only maxCount photos when the picker ignores its limit', async () => {
  await importFromLibrary([CAMERA_IMAGE, CAMERA_IMAGE, CAMERA_IMAGE], 2);

  expect(listFiles()).toHaveLength(2);
});

test('keeps the other photos when one cannot be decoded', async () => {
  const result = await importFromLibrary([{}, CAMERA_IMAGE]);

  expect(result).toEqual({ fileNames: [expect.any(String)], failure: 'storeFailed' });
});

test('reports a full disk and leaves no file', async () => {
  launchCameraAsync.mockResolvedValue(createPickerResult([{ width: 800, height: 600 }]));
  setAvailableBytes(0);

  expect((await photos.importPhotos('camera', 4)).failure).toBe('storeFailed');
  expect(listFiles()).toEqual([]);
});

test('reports no failure when the picker is canceled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.importPhotos('camera', 4)).toEqual({ fileNames: [], failure: null });
});

test('reports a denied camera permission', async () => {
  denyCameraPermission();

  expect((await photos.importPhotos('camera', 4)).failure).toBe('permissionDenied');
});

test('reports the storage permission that Android 9 asks for as denied', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect((await photos.importPhotos('camera', 4)).failure).toBe('permissionDenied');
});

test('reports a camera that cannot be launched', async () => {
  launchCameraAsync.mockRejectedValue(new Error('No activity handles the intent'));

  expect((await photos.importPhotos('camera', 4)).failure).toBe('pickerFailed');
});

test('stores the result of a picker that outlived the app', async () => {
  getPendingResultAsync.mockResolvedValue(createPickerResult([CAMERA_IMAGE]));

  expect((await photos.importPhotos('pending', 4)).fileNames).toHaveLength(1);
});

test('deletes the remaining photos when one is already missing', async () => {
  const { fileNames } = await photos.importPhotos('camera', 4);

  photos.deletePhotos(['missing.jpg', ...fileNames]);

  expect(listFiles()).toEqual([]);
});

test('deletes all photos', async () => {
  await importFromLibrary([CAMERA_IMAGE, CAMERA_IMAGE]);

  photos.deleteAllPhotos();

  expect(listFiles()).toEqual([]);
});

test('does not throw when there are no photos to delete', () => {
  expect(photos.deleteAllPhotos).not.toThrow();
});
