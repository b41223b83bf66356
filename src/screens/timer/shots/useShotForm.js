import { useState } from 'react';

import { useServices } from '../../../context/services';
import { formatFieldText } from '../../../domain/numbers/formatFieldText';
import { stepFieldText } from '../../../domain/numbers/stepFieldText';
import { formatField, RECIPE_FIELDS } from '../../../domain/recipe/recipeFields';
import { readName } from '../../../domain/text/readText';
import { useNumberReader } from '../../../hooks/useNumberReader';

const STEP_G = 0.1;

/** Starts from `recipe` and `lastGrindSetting`. `values` is null until the form is complete. */
export function useShotForm(recipe, lastGrindSetting) {
  const { decimalSeparator } = useServices().locale;
  const readNumber = useNumberReader();
  const [initialInputs] = useState({
    dose: formatFieldText(formatField(recipe, 'dose'), decimalSeparator),
    yield: formatFieldText(formatField(recipe, 'yield'), decimalSeparator),
    grindSetting: lastGrindSetting,
    taste: null,
  });
  const [inputs, setInputs] = useState(initialInputs);
  const setInput = (name, value) => setInputs((current) => ({ ...current, [name]: value }));

  const readings = {
    dose: readNumber(inputs.dose, RECIPE_FIELDS.dose),
    yield: readNumber(inputs.yield, RECIPE_FIELDS.yield),
    grindSetting: readName(inputs.grindSetting, { isRequired: false }),
  };
  const values = {
    doseG: readings.dose.value,
    yieldG: readings.yield.value,
    grindSetting: readings.grindSetting.value,
    taste: inputs.taste,
  };

  function getTextProps(name) {
    return {
      value: inputs[name],
      errorMessage: readings[name].errorMessage,
      onChangeText: (text) => setInput(name, text),
    };
  }

  function getWeightProps(fieldId) {
    const startValue = formatField(recipe, fieldId);
    const rule = { ...RECIPE_FIELDS[fieldId], step: STEP_G, startValue };
    return {
      ...getTextProps(fieldId),
      label: rule.label,
      unit: rule.unit,
      onStep: (direction) =>
        setInput(fieldId, stepFieldText(inputs[fieldId], direction, rule, decimalSeparator)),
    };
  }

  return {
    values: Object.values(values).includes(null) ? null : values,
    isDirty: Object.keys(inputs).some((name) => inputs[name] !== initialInputs[name]),
    doseProps: getWeightProps('dose'),
    yieldProps: getWeightProps('yield'),
    grindSettingProps: getTextProps('grindSetting'),
    tasteProps: { value: inputs.taste, onChange: (taste) => setInput('taste', taste) },
  };
}
