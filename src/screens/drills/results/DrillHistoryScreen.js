import { RecordList } from '../../../components/RecordList';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { Screen } from '../../../components/screen/Screen';
import { formatCount } from '../../../domain/text/formatCount';
import { drillResultModel } from '../../../storage/models/drillResult';
import { TicketsDrawing } from '../rush/TicketsDrawing';
import { IdleJugDrawing } from '../steaming/IdleJugDrawing';
import { getResultRowProps } from './getResultRowProps';

const DRILLS = [
  {
    tool: 'steam',
    title: 'Steaming scores',
    routeName: 'Steaming',
    actionLabel: 'Steam a jug',
    drawing: <IdleJugDrawing />,
  },
  {
    tool: 'rush',
    title: 'Rush scores',
    routeName: 'Rush',
    actionLabel: 'Play a rush',
    drawing: <TicketsDrawing />,
  },
];

function getSummary(results) {
  return {
    overline: formatCount(results.length, 'round'),
    title: `Top score ${Math.max(...results.map(({ score }) => score))}`,
    text: 'Tap a round for its debrief.',
  };
}

export function DrillHistoryScreen({ navigation, params }) {
  const drill = DRILLS.find(({ tool }) => tool === params.tool);
  if (!drill) return <NotFoundScreen />;

  return (
    <Screen title={drill.title} isScrollable={false}>
      <RecordList
        model={drillResultModel}
        isListed={(result) => result.tool === drill.tool}
        getSummary={getSummary}
        getRowProps={(result) => getResultRowProps(result, navigation)}
        getDeletePrompt={(result) => ({ title: `Delete this score of ${result.score}?` })}
        emptyState={{
          drawing: drill.drawing,
          title: 'No scores yet',
          message: 'Finish a round and its score and debrief are kept here.',
          actionLabel: drill.actionLabel,
          onAction: () => navigation.popTo(drill.routeName),
        }}
      />
    </Screen>
  );
}
