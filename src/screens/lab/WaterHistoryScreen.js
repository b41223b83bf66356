import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { formatDateTime } from '../../domain/dates/formatDate';
import { formatCount } from '../../domain/text/formatCount';
import { assessWater, formatPassCount } from '../../domain/water/waterAssessment';
import { WATER_PARAMETERS } from '../../domain/water/waterParameters';
import { waterTestModel } from '../../storage/models/waterTest';
import { OutcomeBadge } from './OutcomeBadge';
import { WaterTestDrawing } from './WaterTestDrawing';

const EMPTY_STATE = {
  drawing: <WaterTestDrawing />,
  title: 'No water tests yet',
  message: 'Save a test every few weeks to see when your filter starts to tire.',
  actionLabel: 'Test your water',
};

function formatReadings(waterTest) {
  return WATER_PARAMETERS.filter(({ id }) => waterTest[id] !== null)
    .map(({ id, label }) => `${label}\u00a0${waterTest[id]}`)
    .join(' · ');
}

function getSummary(waterTests) {
  return {
    overline: formatCount(waterTests.length, 'test'),
    title: 'Your water log',
    text: 'Rising hardness means a tired filter.',
  };
}

export function WaterHistoryScreen({ navigation }) {
  function getRowProps(waterTest) {
    const assessment = assessWater(waterTest);
    return {
      title: formatPassCount(assessment),
      subtitle: `${formatReadings(waterTest)}\n${formatDateTime(waterTest.at)}`,
      leading: <OutcomeBadge hasPassed={assessment.failures.length === 0} />,
      onPress: () => navigation.navigate('Lab', { waterTestId: waterTest.id }),
    };
  }

  return (
    <Screen title="Water history" isScrollable={false}>
      <RecordList
        model={waterTestModel}
        emptyState={EMPTY_STATE}
        getSummary={getSummary}
        getRowProps={getRowProps}
        getDeletePrompt={() => ({ title: 'Delete this water test?' })}
      />
    </Screen>
  );
}
