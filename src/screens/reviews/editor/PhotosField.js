import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconBadge } from '../../../components/IconBadge';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../context/services';
import { createThemedStyles, useTheme } from '../../../context/theme';
import { MAX_PHOTO_COUNT } from '../../../domain/reviews/photoRules';
import { ReviewPhoto } from '../ReviewPhoto';

const SLOT_INDEXES = Array.from({ length: MAX_PHOTO_COUNT }, (_value, index) => index);

const ERROR_MESSAGES_BY_FAILURE = {
  pickerFailed: "We couldn't open that. Try again, or save your review without a photo.",
  storeFailed: "We couldn't add a photo. Try another one, or free up some space.",
};

function FailureNotice({ failure }) {
  const { links } = useServices();
  if (failure !== 'permissionDenied') {
    return <Notice tone="danger" message={ERROR_MESSAGES_BY_FAILURE[failure]} />;
  }
  return (
    <Notice
      isAnnounced
      icon="camera-outline"
      message="Demitasse doesn't have permission to use the camera. Allow it in Settings, or save your review without a photo."
      actionLabel="Open Settings"
      onAction={links.openSettings}
    />
  );
}

export function PhotosField({ fileNames, isImporting, failure, onAdd, onRemove }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderSlot(index) {
    const fileName = fileNames[index];
    if (!fileName) {
      return isImporting && index === fileNames.length ? (
        <ActivityIndicator
          accessible
          accessibilityLabel="Adding photos"
          color={colors.accent}
          style={styles.tile}
        />
      ) : null;
    }
    return (
      <>
        <ReviewPhoto fileName={fileName} style={styles.tile} />
        <Touchable
          aria-label={`Remove photo ${index + 1}`}
          onPress={() => onRemove(fileName)}
          style={styles.removeButton}
        >
          <IconBadge name="close" size={26} color="onPrimary" background="primary" />
        </Touchable>
      </>
    );
  }

  const renderSourceButton = (source, label, icon) => (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      disabled={isImporting}
      onPress={() => onAdd(source)}
    />
  );

  return (
    <>
      <SectionHeader title="Photos" detail={`${fileNames.length} of ${MAX_PHOTO_COUNT}`} />
      {(fileNames.length > 0 || isImporting) && (
        <Row>
          {SLOT_INDEXES.map((index) => (
            <View key={fileNames[index] ?? index} style={styles.slot}>
              {renderSlot(index)}
            </View>
          ))}
        </Row>
      )}
      {failure && !isImporting ? <FailureNotice failure={failure} /> : null}
      {fileNames.length < MAX_PHOTO_COUNT && (
        <ButtonRow>
          {renderSourceButton('camera', 'Take photo', 'camera-outline')}
          {renderSourceButton('library', 'Choose photos', 'images-outline')}
        </ButtonRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, aspectRatio: 1 },
  tile: { flex: 1, borderRadius: RADIUS.inner, backgroundColor: colors.surfaceMuted },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
}));
