import { StyleSheet, View } from 'react-native';

const GUTTER = 2;

/** Lays out 1 to 4 photos: the first one large, the others in a column beside it. */
export function PhotoMosaic({ fileNames, renderPhoto, style }) {
  const [firstFileName, ...otherFileNames] = fileNames;
  const renderCell = (fileName, flex) => (
    <View key={fileName} style={{ flex }}>
      {renderPhoto(fileName)}
    </View>
  );

  return (
    <View style={[styles.mosaic, style]}>
      {renderCell(firstFileName, fileNames.length > 2 ? 2 : 1)}
      {otherFileNames.length > 0 && (
        <View style={styles.column}>
          {otherFileNames.map((fileName) => renderCell(fileName, 1))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: GUTTER },
  column: { flex: 1, gap: GUTTER },
});
