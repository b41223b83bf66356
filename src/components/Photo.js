import { Image } from 'expo-image';

import { getPhoto, getPhotoSource } from '../curriculum/outline';

/** A bundled photograph. It is decorative unless `isDescribed`. */
export function Photo({ photoId, isDescribed = false, style }) {
  return (
    <Image
      source={getPhotoSource(photoId)}
      accessible={isDescribed}
      accessibilityLabel={isDescribed ? getPhoto(photoId).description : ''}
      style={style}
    />
  );
}
