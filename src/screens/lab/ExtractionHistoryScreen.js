import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { formatDateTime } from '../../domain/dates/formatDate';
import { formatExtractionYield } from '../../domain/extraction/extractionYield';
import { BREW_STYLES, getExtractionZone } from '../../domain/extraction/extractionZone';
import { formatCount } from '../../domain/text/formatCount';
import { extractionCalcModel } from '../../storage/models/extractionCalc';
import { OutcomeBadge } from './OutcomeBadge';
import { RefractometerDrawing } from './RefractometerDrawing';

const EMPTY_STATE = {
  drawing: <RefractometerDrawing />,
  title: 'No results yet',
  message: 'Save a result and it stays on the chart, so you can watch a recipe close in.',
  actionLabel: 'Measure a brew',
};

function getSummary(results) {
  const idealCount = results.filter((result) => getExtractionZone(result).isIdeal).length;
  return {
    overline: formatCount(results.length, 'result'),
    title: `${idealCount} in the ideal zone`,
    text: 'Tap one to see it on the chart.',
  };
}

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
        getSummary={getSummary}
        getRowProps={getRowProps}
        getDeletePrompt={() => ({ title: 'Delete this result?' })}
      />
    </Screen>
  );
}
