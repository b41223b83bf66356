import * as v from 'valibot';

import { useServices } from '../../context/services';
import {
  calculateExtractionYield,
  EXTRACTION_RULES,
} from '../../domain/extraction/extractionYield';
import { formatFieldText } from '../../domain/numbers/formatFieldText';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useRecordForm } from '../../hooks/useRecordForm';
import { brewStyleSchema, extractionCalcModel } from '../../storage/models/extractionCalc';

function mapFields(getValue) {
  return Object.fromEntries(Object.keys(EXTRACTION_RULES).map((id) => [id, getValue(id)]));
}

const DRAFT = {
  toolId: 'labExtraction',
  schema: v.object({ brewStyle: brewStyleSchema, ...mapFields(() => v.string()) }),
  defaultInputs: { brewStyle: 'filter', ...mapFields(() => '') },
};

/** Adds each field's reading and `measurement`, which is null unless all three are valid. */
export function useExtractionForm(record) {
  const { locale } = useServices();
  const readNumber = useNumberReader();
  const form = useRecordForm({
    model: extractionCalcModel,
    record,
    draft: DRAFT,
    createInputs: () => ({
      brewStyle: record.brewStyle,
      ...mapFields((id) => formatFieldText(record[id], locale.decimalSeparator)),
    }),
  });

  const fields = mapFields((id) => readNumber(form.inputs[id], EXTRACTION_RULES[id]));
  const values = mapFields((id) => fields[id].value);
  const measurement = Object.values(values).includes(null)
    ? null
    : { brewStyle: form.inputs.brewStyle, ...values, eyPct: calculateExtractionYield(values) };

  return { ...form, fields, measurement };
}
