import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, PAGE_MARGIN, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AlwaysDark } from '../AlwaysDark';
import { AppText } from '../AppText';
import { PhotoBackdrop } from '../PhotoBackdrop';
import { BackButton } from './BackButton';

const HEIGHT_PER_WINDOW_HEIGHT = 0.26;

/** A full-bleed photograph with the back button and the title, for `Screen.cover`. */
export function Cover({ photoId, overline, title }) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const minHeight = useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT;
  return (
    <AlwaysDark>
      <View
        style={[
          styles.cover,
          { minHeight: minHeight + insets.top, paddingTop: insets.top + SPACING.sm },
        ]}
      >
        <PhotoBackdrop photoId={photoId} />
        <BackButton style={styles.backButton} />
        <View>
          <AppText variant="overline" color="primary">
            {overline}
          </AppText>
          <AppText variant="title" role="heading" style={!isLargeText && styles.title}>
            {title}
          </AppText>
        </View>
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: 'space-between',
    gap: SPACING.xxxl,
    marginBottom: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.lg,
    backgroundColor: FIXED_COLORS.heroEnd,
  },
  backButton: { alignSelf: 'flex-start' },
  // Under large text, this size would break a word such as "Fundamentals" in the middle.
  title: { fontSize: 30, lineHeight: 38 },
});
