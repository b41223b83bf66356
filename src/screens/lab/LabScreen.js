import * as v from 'valibot';

import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecord } from '../../hooks/useRecord';
import { useToolInputs } from '../../hooks/useToolInputs';
import { extractionCalcModel } from '../../storage/models/extractionCalc';
import { waterTestModel } from '../../storage/models/waterTest';
import { ExtractionForm } from './ExtractionForm';
import { WaterForm } from './WaterForm';

const TAB_OPTIONS = [
  { value: 'extraction', label: 'Extraction' },
  { value: 'water', label: 'Water' },
];

const STORED_TAB = {
  schema: v.picklist(TAB_OPTIONS.map(({ value }) => value)),
  defaultInputs: 'extraction',
};

function LabTabs() {
  const [tab, setTab] = useToolInputs('lab', STORED_TAB);
  const tabs = (
    <SegmentedControl label="Test" options={TAB_OPTIONS} value={tab} onChange={setTab} />
  );
  return tab === 'water' ? <WaterForm tabs={tabs} /> : <ExtractionForm tabs={tabs} />;
}

function SavedTest({ model, recordId, Form }) {
  const record = useRecord(model, recordId);
  return record ? <Form record={record} /> : <NotFoundScreen />;
}

/** `params.extractionId` or `params.waterTestId` reopens a saved result. */
export function LabScreen({ params }) {
  if (params.extractionId) {
    return (
      <SavedTest model={extractionCalcModel} recordId={params.extractionId} Form={ExtractionForm} />
    );
  }
  if (params.waterTestId) {
    return <SavedTest model={waterTestModel} recordId={params.waterTestId} Form={WaterForm} />;
  }
  return <LabTabs />;
}
