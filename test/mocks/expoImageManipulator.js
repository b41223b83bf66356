import { readImage, writeCachedImage } from './imageFiles';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** The native encoders write pixels only, so a saved image has no metadata. */
function createImageRef({ width, height }) {
  return {
    width,
    height,
    saveAsync: async () => ({
      uri: writeCachedImage('ImageManipulator', { width, height }),
      width,
      height,
    }),
    release() {},
  };
}

export const ImageManipulator = {
  /** A file that cannot be decoded rejects in `renderAsync`. `resize` also enlarges. */
  manipulate(uri) {
    let targetSize = null;
    const context = {
      resize(size) {
        targetSize = size;
        return context;
      },
      renderAsync: async () => createImageRef({ ...readImage(uri), ...targetSize }),
      release() {},
    };
    return context;
  },
};
