import * as v from 'valibot';

import { useServices } from '../../context/services';
import { formatFieldText } from '../../domain/numbers/formatFieldText';
import { stepFieldText } from '../../domain/numbers/stepFieldText';
import { mapWaterParameters } from '../../domain/water/waterParameters';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useRecordForm } from '../../hooks/useRecordForm';
import { waterTestModel } from '../../storage/models/waterTest';

const DRAFT = {
  toolId: 'labWater',
  schema: v.object(mapWaterParameters(() => v.string())),
  defaultInputs: mapWaterParameters(() => ''),
};

function getRule({ label, unit, step, inputRange, passRange, target }) {
  return { label, unit, step, ...inputRange, startValue: target ?? passRange.min };
}

/** Adds each field's reading and `measurement`, which is null if any is invalid or all are blank. */
export function useWaterForm(record) {
  const { locale } = useServices();
  const readNumber = useNumberReader();
  const formatValue = (value) =>
    value === null ? '' : formatFieldText(value, locale.decimalSeparator);
  const form = useRecordForm({
    model: waterTestModel,
    record,
    draft: DRAFT,
    createInputs: () => mapWaterParameters(({ id }) => formatValue(record[id])),
  });
  const { inputs, setInputs } = form;

  const fields = mapWaterParameters((parameter) => {
    const field = readNumber(inputs[parameter.id], getRule(parameter));
    return field.isEmpty ? { ...field, errorMessage: null } : field;
  });
  const values = mapWaterParameters(({ id }) => fields[id].value);
  const hasError = Object.values(fields).some((field) => field.errorMessage);
  const hasValue = Object.values(values).some((value) => value !== null);

  function setText(parameter, text) {
    setInputs({ ...inputs, [parameter.id]: text });
  }

  function stepValue(parameter, direction) {
    setText(
      parameter,
      stepFieldText(inputs[parameter.id], direction, getRule(parameter), locale.decimalSeparator)
    );
  }

  return {
    ...form,
    fields,
    values,
    measurement: hasValue && !hasError ? values : null,
    setText,
    stepValue,
  };
}
