import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { Screen } from '../../../components/screen/Screen';
import { TextField } from '../../../components/TextField';
import { useDialogs } from '../../../context/dialogs';
import { hasDraftChanges, readDraft } from '../../../domain/reviews/draft';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSubmitValidation } from '../../../hooks/useSubmitValidation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useReviewActions } from '../useReviewActions';
import { CuppingField } from './CuppingField';
import { PhotosField } from './PhotosField';
import { RatingField } from './RatingField';
import { useDraftPhotos } from './useDraftPhotos';
import { useStoredDraft } from './useStoredDraft';

export function ReviewForm({ review }) {
  const navigation = useNavigation();
  const { showToast } = useDialogs();
  const { saveReview, discardDraft } = useReviewActions();
  const storedDraft = useStoredDraft(review);
  const draftPhotos = useDraftPhotos(storedDraft, review);
  const { draft, updateDraft, closeDraft } = storedDraft;
  const { scrollRef, validateForm, visibleErrors, summaryMessage } = useSubmitValidation(
    readDraft(draft)
  );

  const allowRemoval = useUnsavedChangesGuard(hasDraftChanges(draft, review), () =>
    closeDraft(discardDraft).catch(() => showToast("We couldn't discard that draft."))
  );

  async function saveAndGoBack(finalDraft) {
    await saveReview(finalDraft);
    showToast('Review saved');
    allowRemoval();
    navigation.goBack();
  }

  const saveAction = useAsyncAction(() => closeDraft(saveAndGoBack));

  const getTextProps = (fieldName) => ({
    value: draft[fieldName],
    errorMessage: visibleErrors[fieldName],
    onChangeText: (text) => updateDraft({ [fieldName]: text }),
  });

  return (
    <Screen
      title={review ? 'Edit review' : 'New review'}
      backIcon="close"
      scrollRef={scrollRef}
      footer={
        <>
          {summaryMessage && <Notice tone="danger" message={summaryMessage} />}
          <SaveErrorNotice action={saveAction} />
          <Button
            label="Save review"
            isLoading={saveAction.isPending}
            disabled={draft.isImportingPhotos}
            onPress={() => validateForm() && saveAction.run()}
          />
        </>
      }
    >
      <TextField
        label="Café name"
        placeholder="Where did you drink it?"
        autoCapitalize="words"
        {...getTextProps('cafe')}
      />
      <TextField label="Coffee" placeholder="What did you order?" {...getTextProps('coffee')} />
      <RatingField
        stars={draft.stars}
        errorMessage={visibleErrors.stars}
        onChange={(stars) => updateDraft({ stars })}
      />
      <TextField
        label="Notes"
        placeholder="Taste, texture, service, the room"
        multiline
        {...getTextProps('notes')}
      />
      <PhotosField
        fileNames={draft.photoPaths}
        isImporting={draft.isImportingPhotos}
        failure={draftPhotos.failure}
        onAdd={draftPhotos.addPhotos}
        onRemove={draftPhotos.removePhoto}
      />
      <CuppingField
        sessionId={draft.cuppingSessionId}
        onChange={(cuppingSessionId) => updateDraft({ cuppingSessionId })}
      />
    </Screen>
  );
}
