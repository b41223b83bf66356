import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/theme';
import { PhotoMosaic } from '../PhotoMosaic';
import { ReviewPhoto } from '../ReviewPhoto';
import { PhotoViewer } from './PhotoViewer';

export function PhotoGallery({ fileNames }) {
  const [openIndex, setOpenIndex] = useState(null);

  function renderPhoto(fileName) {
    const index = fileNames.indexOf(fileName);
    return (
      <Touchable
        aria-label={`Open photo ${index + 1} of ${fileNames.length}`}
        onPress={() => setOpenIndex(index)}
        style={styles.fill}
      >
        <ReviewPhoto fileName={fileName} style={styles.fill} />
      </Touchable>
    );
  }

  return (
    <>
      <PhotoMosaic fileNames={fileNames} renderPhoto={renderPhoto} style={styles.mosaic} />
      {openIndex !== null && (
        <PhotoViewer
          fileNames={fileNames}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mosaic: { width: '100%', aspectRatio: 1.2, borderRadius: RADIUS.hero, overflow: 'hidden' },
  fill: { flex: 1 },
});
