import { randomUUID } from 'node:crypto';

import { File, Paths } from './expoFileSystem';

// A mock image file holds the JSON of `{ width, height, gps }` instead of pixels.

/** Writes `image` to a new JPEG file in the cache directory `directoryName`. Returns its URI. */
export function writeCachedImage(directoryName, image) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.parentDirectory.create({ idempotent: true });
  file.write(JSON.stringify(image));
  return file.uri;
}

export function readImage(uri) {
  const image = JSON.parse(new File(uri).textSync());
  if (!image.width) throw new Error(`${uri} is not a decodable image`);
  return image;
}
