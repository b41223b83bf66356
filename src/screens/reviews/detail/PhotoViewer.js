import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { AlwaysDark } from '../../../components/AlwaysDark';
import { clamp } from '../../../domain/numbers/clamp';
import { ModalScreen } from '../ModalScreen';
import { ReviewPhoto } from '../ReviewPhoto';

/** Shows each photo uncropped, one a page. */
export function PhotoViewer({ fileNames, initialIndex, onClose }) {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const getPageTitle = (index) => `Photo ${index + 1} of ${fileNames.length}`;

  function handleScroll({ nativeEvent }) {
    setPageIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, fileNames.length - 1));
  }

  return (
    <AlwaysDark>
      <ModalScreen title={getPageTitle(pageIndex)} onClose={onClose}>
        <FlatList
          horizontal
          pagingEnabled
          data={fileNames}
          keyExtractor={(fileName) => fileName}
          initialScrollIndex={initialIndex}
          getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          onScroll={handleScroll}
          renderItem={({ item: fileName, index }) => (
            <ReviewPhoto
              fileName={fileName}
              contentFit="contain"
              accessible
              accessibilityLabel={getPageTitle(index)}
              style={[styles.page, { width, height: pageHeight }]}
            />
          )}
        />
      </ModalScreen>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
