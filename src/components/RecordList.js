import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useCollection, useModelData } from '../hooks/useCollection';
import { useConfirmedDelete } from '../hooks/useConfirmedDelete';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Row';
import { PageList } from './screen/PageList';

/**
 * The records of `model`, newest first, each with a delete button. It scrolls itself, so its Screen
 * sets `isScrollable={false}`.
 * - `getRowProps(record)` returns ListRow props. An `action` sits before the delete button.
 * - `getDeletePrompt(record)` returns the `{ title, message }` to confirm.
 * - `emptyState` holds EmptyState props. Its action goes back unless it has `onAction`.
 * - `isListed(record)` selects a subset of the records.
 * - `header` appears above the records, if there are any.
 */
export function RecordList({
  model,
  header,
  emptyState,
  getRowProps,
  getDeletePrompt,
  isListed = () => true,
}) {
  const navigation = useNavigation();
  const collection = useCollection(model);
  const records = useModelData(model).filter(isListed);
  const deleteAfterConfirming = useConfirmedDelete();

  function deleteRecord(record) {
    deleteAfterConfirming({
      ...getDeletePrompt(record),
      onDelete: () => collection.deleteRecord(record.id),
    });
  }

  function renderRecord({ item: record }) {
    const rowProps = getRowProps(record);
    const actions = (
      <Row gap={0}>
        {rowProps.action}
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={`Delete ${rowProps.title}`}
          onPress={() => deleteRecord(record)}
        />
      </Row>
    );
    return (
      <Card style={styles.card}>
        <ListRow {...rowProps} action={actions} />
      </Card>
    );
  }

  return (
    <PageList
      data={[...records].reverse()}
      renderItem={renderRecord}
      ListHeaderComponent={records.length > 0 ? header : null}
      ListEmptyComponent={<EmptyState onAction={() => navigation.goBack()} {...emptyState} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: SPACING.xs },
});
