import { RecordList } from '../../../components/RecordList';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { Screen } from '../../../components/screen/Screen';
import { drillResultModel } from '../../../storage/models/drillResult';
import { getResultRowProps } from './getResultRowProps';

const DRILLS = [
  { tool: 'steam', title: 'Steaming scores', routeName: 'Steaming', actionLabel: 'Steam a jug' },
  { tool: 'rush', title: 'Rush scores', routeName: 'Rush', actionLabel: 'Play a rush' },
];

export function DrillHistoryScreen({ navigation, params }) {
  const drill = DRILLS.find(({ tool }) => tool === params.tool);
  if (!drill) return <NotFoundScreen />;

  return (
    <Screen title={drill.title} isScrollable={false}>
      <RecordList
        model={drillResultModel}
        isListed={(result) => result.tool === drill.tool}
        getRowProps={(result) => getResultRowProps(result, navigation)}
        getDeletePrompt={(result) => ({ title: `Delete this score of ${result.score}?` })}
        emptyState={{
          icon: 'trophy',
          title: 'No scores yet',
          message: 'Finish a round and its score and debrief are kept here.',
          actionLabel: drill.actionLabel,
          onAction: () => navigation.popTo(drill.routeName),
        }}
      />
    </Screen>
  );
}
