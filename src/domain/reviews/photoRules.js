export const MAX_PHOTO_COUNT = 4;

/** A bare file name. It cannot point outside the photo directory, even from a restored backup. */
export const PHOTO_FILE_NAME_PATTERN = /^[\w-]+\.jpg$/;

const MAX_LONG_EDGE_PX = 1600;

/** Returns the size at which to store a photo. It keeps the aspect ratio and never enlarges. */
export function getStoredPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));
  const scaleEdge = (lengthPx) => Math.max(1, Math.round(lengthPx * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
