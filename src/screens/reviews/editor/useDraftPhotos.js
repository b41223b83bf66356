import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../../context/services';
import { MAX_PHOTO_COUNT } from '../../../domain/reviews/photoRules';

/** Adds and removes the photos of a `useStoredDraft` result. `review` is the saved one, if any. */
export function useDraftPhotos({ draft, updateDraft, getOpenDraft }, review) {
  const { photos } = useServices();
  const [failure, setFailure] = useState(null);

  /** Resolves to the `failure` of the import. */
  async function importIntoDraft(source) {
    const freeCount = MAX_PHOTO_COUNT - draft.photoPaths.length;
    // Android can kill the app while the picker is open, so the draft is stored first.
    await updateDraft({ isImportingPhotos: true });
    const result = await photos.importPhotos(source, freeCount);
    const openDraft = getOpenDraft();
    if (!openDraft) {
      photos.deletePhotos(result.fileNames);
      return null;
    }
    const photoPaths = [...openDraft.photoPaths, ...result.fileNames];
    await updateDraft({ photoPaths, isImportingPhotos: false });
    return result.failure;
  }

  const addPhotos = (source) => importIntoDraft(source).then(setFailure);

  async function removePhoto(fileName) {
    const openDraft = getOpenDraft();
    if (!openDraft) return;
    await updateDraft({ photoPaths: openDraft.photoPaths.filter((other) => other !== fileName) });
    // The saved review keeps its file until the change is saved.
    if (!review?.photoPaths.includes(fileName)) photos.deletePhotos([fileName]);
  }

  const resumeInterruptedImport = useEffectEvent(() => {
    if (draft.isImportingPhotos) addPhotos('pending');
  });

  useEffect(() => {
    resumeInterruptedImport();
  }, []);

  return { failure, addPhotos, removePhoto };
}
