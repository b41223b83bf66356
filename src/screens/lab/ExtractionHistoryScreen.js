import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { formatDateTime } from '../../domain/dates/formatDate';
import { formatExtractionYield } from '../../domain/extraction/extractionYield';
import { BREW_STYLES, getExtractionZone } from '../../domain/extraction/extractionZone';
import { extractionCalcModel } from '../../storage/models/extractionCalc';
import { OutcomeBadge } from './OutcomeBadge';

const EMPTY_STATE = {
  icon: 'flask-outline',
  title: 'No results yet',
  message: 'Save a result and it stays on the chart, so you can watch a recipe close in.',
  actionLabel: 'Measure a brew',
};

export function ExtractionHistoryScreen({ navigation }) {
  function getRowProps(result) {
    const { id, brewStyle, tdsPct, beverageG, doseG, eyPct, at } = result;
    const zone = getExtractionZone(result);
    return {
      title: `${formatExtractionYield(eyPct)} extraction`,
      subtitle: [
        zone.label,
        `TDS ${tdsPct}% · ${doseG} g : ${beverageG} g`,
        `${BREW_STYLES[brewStyle].label} · ${formatDateTime(at)}`,
      ].join('\n'),
      leading: <OutcomeBadge hasPassed={zone.isIdeal} />,
      onPress: () => navigation.navigate('Lab', { extractionId: id }),
    };
  }

  return (
    <Screen title="Extraction history" isScrollable={false}>
      <RecordList
        model={extractionCalcModel}
        emptyState={EMPTY_STATE}
        getRowProps={getRowProps}
        getDeletePrompt={() => ({ title: 'Delete this result?' })}
      />
    </Screen>
  );
}
