import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useCollection, useModelData } from '../hooks/useCollection';
import { useConfirmedDelete } from '../hooks/useConfirmedDelete';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { IllustratedHero } from './IllustratedHero';
import { ListRow } from './ListRow';
import { Row } from './Row';
import { PageList } from './screen/PageList';

function Summary({ overline, title, text, drawing }) {
  return (
    <IllustratedHero overline={overline} drawing={drawing}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="small" color="textMuted">
        {text}
      </AppText>
    </IllustratedHero>
  );
}

/**
 * The records of `model`, newest first, each with a delete button. It scrolls itself, so its Screen
 * sets `isScrollable={false}`.
 * - `getRowProps(record)` returns ListRow props. An `action` sits before the delete button.
 * - `getDeletePrompt(record)` returns the `{ title, message }` to confirm.
 * - `emptyState` holds EmptyState props. Its action goes back unless it has `onAction`, and also
 *   follows the last record.
 * - `isListed(record)` selects a subset of the records.
 * - `getSummary(records)` returns the `{ overline, title, text }` of a card above the records, which
 *   shows the drawing of `emptyState`. A custom `header` replaces that card.
 */
export function RecordList({
  model,
  header,
  emptyState,
  getSummary,
  getRowProps,
  getDeletePrompt,
  isListed = () => true,
}) {
  const navigation = useNavigation();
  const collection = useCollection(model);
  const records = useModelData(model).filter(isListed);
  const deleteAfterConfirming = useConfirmedDelete();
  const isLargeText = useIsLargeText();
  const { drawing, actionLabel, onAction = () => navigation.goBack() } = emptyState;

  function deleteRecord(record) {
    deleteAfterConfirming({
      ...getDeletePrompt(record),
      onDelete: () => collection.deleteRecord(record.id),
    });
  }

  function renderRecord({ item: record }) {
    const rowProps = getRowProps(record);
    const actions = (
      <Row gap={0} style={styles.actions}>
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
        <ListRow {...rowProps} action={isLargeText ? null : actions} />
        {isLargeText && actions}
      </Card>
    );
  }

  return (
    <PageList
      data={[...records].reverse()}
      renderItem={renderRecord}
      ListHeaderComponent={
        records.length > 0
          ? (header ?? <Summary drawing={drawing} {...getSummary(records)} />)
          : null
      }
      ListFooterComponent={
        records.length > 0 ? (
          <Button
            label={actionLabel}
            icon="add"
            variant="secondary"
            onPress={() => onAction()}
            style={styles.addButton}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyState {...emptyState} onAction={onAction} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingRight: SPACING.xs },
  actions: { justifyContent: 'flex-end' },
  addButton: { marginTop: SPACING.lg },
});
