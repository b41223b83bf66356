import { writeCachedImage } from './imageFiles';

export const CAMERA_IMAGE = { width: 3024, height: 4032, gps: '-36.85,174.76' };

/** Returns a picker result for `images`. Like the real picker, it copies them to the cache. */
export function createPickerResult(images) {
  const assets = images.map((image) => ({ uri: writeCachedImage('ImagePicker', image) }));
  return { canceled: false, assets };
}

export const requestCameraPermissionsAsync = jest.fn();
export const launchCameraAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();
export const getPendingResultAsync = jest.fn();

export function denyCameraPermission() {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  launchCameraAsync.mockRejectedValue(new Error('Missing camera permission'));
}

export function resetImagePicker() {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  launchCameraAsync.mockImplementation(async () => createPickerResult([CAMERA_IMAGE]));
  launchImageLibraryAsync.mockImplementation(async () => createPickerResult([CAMERA_IMAGE]));
  getPendingResultAsync.mockResolvedValue(null);
}
