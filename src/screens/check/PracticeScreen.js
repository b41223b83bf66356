import { useState } from 'react';

import { DemitasseDrawing } from '../../components/drawings/DemitasseDrawing';
import { MessageScreen } from '../../components/screen/MessageScreen';
import { CHECK_LENGTH } from '../../domain/learning/check';
import { useDuePracticeItems } from '../../hooks/useDuePracticeItems';
import { BookDrawing } from './BookDrawing';
import { PracticeQuestion } from './PracticeQuestion';

const TITLE = 'Practice';

const createRound = (dueItems) => ({ items: dueItems.slice(0, CHECK_LENGTH), results: [] });

export function PracticeScreen({ navigation }) {
  const dueItems = useDuePracticeItems();
  const [{ items, results }, setRound] = useState(() => createRound(dueItems));
  const item = items[results.length];

  if (item) {
    return (
      <PracticeQuestion
        key={item.questionId}
        title={TITLE}
        item={item}
        pageIndex={results.length}
        pageCount={items.length}
        onNext={(isCorrect) => setRound({ items, results: [...results, isCorrect] })}
      />
    );
  }

  const scoreText =
    items.length > 0 ? `${results.filter(Boolean).length} of ${items.length} right. ` : '';
  if (dueItems.length > 0) {
    return (
      <MessageScreen
        barTitle={TITLE}
        drawing={<BookDrawing />}
        icon="repeat"
        title="Round done"
        message={`${scoreText}${dueItems.length} still to practice today.`}
        actionLabel="Keep going"
        onAction={() => setRound(createRound(dueItems))}
      />
    );
  }
  return (
    <MessageScreen
      barTitle={TITLE}
      drawing={<DemitasseDrawing />}
      icon="checkmark"
      title="All caught up"
      message={`${scoreText}Questions you miss in a check come back here until they stick.`}
      actionLabel="Back to Learn"
      onAction={() => navigation.goBack()}
    />
  );
}
