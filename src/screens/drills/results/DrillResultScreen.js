import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { Screen } from '../../../components/screen/Screen';
import { formatDateTime } from '../../../domain/dates/formatDate';
import { useRecord } from '../../../hooks/useRecord';
import { drillResultModel } from '../../../storage/models/drillResult';
import { DrillReport } from './DrillReport';

export function DrillResultScreen({ params }) {
  const result = useRecord(drillResultModel, params.resultId);
  if (!result) return <NotFoundScreen />;

  return (
    <Screen title={formatDateTime(result.at)}>
      <DrillReport result={result} />
    </Screen>
  );
}
