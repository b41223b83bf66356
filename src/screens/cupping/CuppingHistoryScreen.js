import { getCuppingRowProps } from '../../components/getCuppingRowProps';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { formatCuppingTotal } from '../../domain/cupping/cuppingScore';
import { formatCount } from '../../domain/text/formatCount';
import { useModelData } from '../../hooks/useCollection';
import { cuppingSessionModel } from '../../storage/models/cuppingSession';
import { reviewModel } from '../../storage/models/review';
import { CuppingTableDrawing } from './CuppingTableDrawing';

const EMPTY_STATE = {
  drawing: <CuppingTableDrawing />,
  title: 'No sessions yet',
  message: 'The coffees you score collect here, ready to compare.',
  actionLabel: 'Cup a coffee',
};

function getSummary(sessions) {
  const bestSession = sessions.reduce((best, session) =>
    session.total > best.total ? session : best
  );
  return {
    overline: formatCount(sessions.length, 'session'),
    title: `Top score ${formatCuppingTotal(bestSession.total)}`,
    text: `${bestSession.sampleName} leads the table.`,
  };
}

export function CuppingHistoryScreen({ navigation }) {
  const reviews = useModelData(reviewModel);

  function getRowProps(session) {
    return {
      ...getCuppingRowProps(session),
      onPress: () => navigation.navigate('Cupping', { sessionId: session.id }),
    };
  }

  function getDeletePrompt({ id, sampleName }) {
    const title = `Delete “${sampleName}”?`;
    const reviewCount = reviews.filter((review) => review.cuppingSessionId === id).length;
    if (reviewCount === 0) return { title };
    const message = `This session is linked to ${formatCount(reviewCount, 'review')}. Your reviews stay, without this cupping score.`;
    return { title, message };
  }

  return (
    <Screen title="Past sessions" isScrollable={false}>
      <RecordList
        model={cuppingSessionModel}
        emptyState={EMPTY_STATE}
        getSummary={getSummary}
        getRowProps={getRowProps}
        getDeletePrompt={getDeletePrompt}
      />
    </Screen>
  );
}
