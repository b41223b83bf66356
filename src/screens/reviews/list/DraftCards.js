import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useCollection, useModelData } from '../../../hooks/useCollection';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { reviewModel } from '../../../storage/models/review';
import { reviewDraftModel } from '../../../storage/models/reviewDraft';
import { useReviewActions } from '../useReviewActions';

function DraftRow({ draft }) {
  const navigation = useNavigation();
  const isEdit = useModelData(reviewModel).some((review) => review.id === draft.id);
  const { discardDraft } = useReviewActions();
  const deleteAfterConfirming = useConfirmedDelete();

  function openEditor() {
    if (isEdit) navigation.navigate('EditReview', { reviewId: draft.id });
    else navigation.navigate('NewReview');
  }

  function deleteDraft() {
    deleteAfterConfirming({
      title: 'Delete this draft?',
      message: isEdit ? 'The review stays as you last saved it.' : 'Its notes and photos go too.',
      onDelete: () => discardDraft(draft),
    });
  }

  return (
    <ListRow
      icon="create-outline"
      title={isEdit ? 'Finish your changes' : 'Finish your review'}
      subtitle={draft.cafe.trim() || 'We kept your draft'}
      onPress={openEditor}
      action={
        <IconButton
          icon="trash-outline"
          variant="plain"
          label="Delete draft"
          onPress={deleteDraft}
        />
      }
    />
  );
}

/** The editor stores its draft on every keystroke, which must not render the list beneath it. */
function useDraftsWhileFocused() {
  const { getData, store } = useCollection(reviewDraftModel);
  const [drafts, setDrafts] = useState(getData);
  useFocusEffect(
    useCallback(() => {
      setDrafts(getData());
      return store.subscribe(({ data }) => setDrafts(data));
    }, [getData, store])
  );
  return drafts;
}

/** Offers to resume each draft that was left open when the app last closed. */
export function DraftCards() {
  const drafts = useDraftsWhileFocused();
  if (drafts.length === 0) return null;
  return (
    <ListCard>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </ListCard>
  );
}
