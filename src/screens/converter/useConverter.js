import * as v from 'valibot';

import { useServices } from '../../context/services';
import { formatConversion, getValueRule } from '../../domain/converter/conversion';
import { CATEGORIES } from '../../domain/converter/units';
import { stepFieldText } from '../../domain/numbers/stepFieldText';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useToolInputs } from '../../hooks/useToolInputs';

function mapCategories(getValue) {
  return Object.fromEntries(
    Object.entries(CATEGORIES).map(([id, category]) => [id, getValue(category)])
  );
}

function createEntry({ value, fromUnitId, toUnitId }) {
  return { text: String(value), fromUnitId, toUnitId };
}

function createEntrySchema({ unitIds }) {
  return v.object({
    text: v.string(),
    fromUnitId: v.picklist(unitIds),
    toUnitId: v.picklist(unitIds),
  });
}

// Each category keeps its own entry, so switching category loses nothing.
const STORED_INPUTS = {
  schema: v.object({
    categoryId: v.picklist(Object.keys(CATEGORIES)),
    ...mapCategories(createEntrySchema),
  }),
  defaultInputs: {
    categoryId: 'weight',
    ...mapCategories(({ commonValues }) => createEntry(commonValues[0])),
  },
};

export function useConverter() {
  const { locale } = useServices();
  const readNumber = useNumberReader();
  const [inputs, setInputs] = useToolInputs('converter', STORED_INPUTS);
  const { categoryId } = inputs;
  const entry = inputs[categoryId];
  const { text, fromUnitId, toUnitId } = entry;
  const rule = getValueRule(fromUnitId);
  const field = readNumber(text, rule);

  const updateEntry = (changes) => setInputs({ ...inputs, [categoryId]: { ...entry, ...changes } });
  const swapUnits = () => updateEntry({ fromUnitId: toUnitId, toUnitId: fromUnitId });

  function stepValue(direction) {
    updateEntry({ text: stepFieldText(text, direction, rule, locale.decimalSeparator) });
  }

  return {
    ...entry,
    categoryId,
    field,
    result:
      field.value === null ? null : formatConversion({ value: field.value, fromUnitId, toUnitId }),
    swapUnits,
    stepValue,
    selectCategory: (id) => setInputs({ ...inputs, categoryId: id }),
    setText: (nextText) => updateEntry({ text: nextText }),
    toggleSign: () => updateEntry({ text: text.startsWith('-') ? text.slice(1) : `-${text}` }),
    selectFromUnit: (id) => (id === toUnitId ? swapUnits() : updateEntry({ fromUnitId: id })),
    selectToUnit: (id) => (id === fromUnitId ? swapUnits() : updateEntry({ toUnitId: id })),
    selectCommonValue: (commonValue) => updateEntry(createEntry(commonValue)),
  };
}
