import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PageList } from '../../../components/screen/PageList';
import { Screen } from '../../../components/screen/Screen';
import { TabHeader } from '../../../components/screen/TabHeader';
import { createListRows } from '../../../domain/reviews/listRows';
import { useModelData } from '../../../hooks/useCollection';
import { reviewModel } from '../../../storage/models/review';
import { DraftCards } from './DraftCards';
import { LatteDrawing } from './LatteDrawing';
import { ReviewRow } from './ReviewRow';

// Enough rows without photos to fill the tallest phone.
const INITIAL_ROW_COUNT = 8;

const getRowKey = ({ review }) => review.id;
const renderRow = ({ item }) => <ReviewRow {...item} />;

export function ReviewsScreen({ navigation }) {
  const reviews = useModelData(reviewModel);
  const rows = useMemo(() => createListRows(reviews), [reviews]);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const openEditor = () => navigation.navigate('NewReview');

  return (
    <Screen isScrollable={false}>
      <PageList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={
          <>
            <TabHeader
              overline="Your coffee journal"
              title="Reviews"
              action={
                <IconButton icon="add" label="New review" variant="primary" onPress={openEditor} />
              }
            />
            <DraftCards />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            drawing={<LatteDrawing />}
            icon="star"
            title="No reviews yet"
            message="Rate the coffees you drink out, and remember the best ones."
            actionLabel="Write a review"
            onAction={openEditor}
          />
        }
      />
    </Screen>
  );
}
