import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/services';
import { createThemedStyles } from '../../context/theme';

/** A stored photo, or a placeholder if its file is missing. Other props go to the Image. */
export function ReviewPhoto({ fileName, style, onError, ...props }) {
  const styles = useStyles();
  const { photos } = useServices();
  const [missingFileName, setMissingFileName] = useState(null);

  function handleError() {
    setMissingFileName(fileName);
    onError?.();
  }

  return (
    <View style={[styles.frame, style]}>
      {missingFileName === fileName ? (
        <>
          <Icon name="image-outline" size={28} color="textMuted" />
          <AppText variant="caption" color="textMuted" align="center">
            Photo missing
          </AppText>
        </>
      ) : (
        <Image
          source={{ uri: photos.getPhotoUri(fileName) }}
          accessibilityLabel=""
          // A copy in the disk cache would outlive a deleted review.
          cachePolicy="memory"
          onError={handleError}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
