import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/services';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';

export function DeleteDataRow() {
  const { files, photos, storage } = useServices();
  const deleteAfterConfirming = useConfirmedDelete();

  // Files go first: if the app terminates in between, the remaining records show that it did.
  async function deleteAllData() {
    photos.deleteAllPhotos();
    files.deleteCachedUserFiles();
    await storage.deleteUserData();
  }

  function handlePress() {
    deleteAfterConfirming({
      title: 'Delete all your data?',
      message:
        'Your progress, certificate, recipes, results, reviews and photos go for good. A subscription continues until you cancel it in your store account.',
      onDelete: deleteAllData,
    });
  }

  return (
    <ListRow
      aria-label="Delete all my data"
      icon="trash-outline"
      title="Delete all my data"
      trailing={false}
      isDestructive
      onPress={handlePress}
    />
  );
}
