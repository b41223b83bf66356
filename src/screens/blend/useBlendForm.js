import * as v from 'valibot';

import { useDialogs } from '../../context/dialogs';
import { useServices } from '../../context/services';
import {
  createBlendInputs,
  createDefaultInputs,
  readBlendForm,
} from '../../domain/blend/blendForm';
import { BLEND_RULES } from '../../domain/blend/blendRules';
import { formatFieldText } from '../../domain/numbers/formatFieldText';
import { stepFieldText } from '../../domain/numbers/stepFieldText';
import { useCollection } from '../../hooks/useCollection';
import { useRecordForm } from '../../hooks/useRecordForm';
import { blendModel, createComponentListSchema, currencySchema } from '../../storage/models/blend';

const DRAFT_SCHEMA = v.object({
  name: v.string(),
  currency: currencySchema,
  beans: createComponentListSchema({
    key: v.number(),
    name: v.string(),
    cost: v.string(),
    share: v.string(),
  }),
  dose: v.string(),
  margin: v.string(),
  extras: v.string(),
});

export function useBlendForm(record) {
  const { decimalSeparator, currencyCode } = useServices().locale;
  const { choose, confirm } = useDialogs();
  const collection = useCollection(blendModel);
  const defaultInputs = createDefaultInputs(currencyCode);
  const form = useRecordForm({
    model: blendModel,
    record,
    draft: { toolId: 'blend', schema: DRAFT_SCHEMA, defaultInputs },
    createInputs: () => createBlendInputs(record, decimalSeparator),
  });
  const { inputs, setInputs } = form;
  const reading = readBlendForm(inputs, decimalSeparator);

  const updateInputs = (changes) => setInputs({ ...inputs, ...changes });

  function stepField(fieldId, direction) {
    updateInputs({
      [fieldId]: stepFieldText(inputs[fieldId], direction, BLEND_RULES[fieldId], decimalSeparator),
    });
  }

  function updateBean(key, changes) {
    updateInputs({
      beans: inputs.beans.map((bean) => (bean.key === key ? { ...bean, ...changes } : bean)),
    });
  }

  function stepShare({ key, share }, direction) {
    updateBean(key, {
      share: stepFieldText(share, direction, BLEND_RULES.share, decimalSeparator),
    });
  }

  function addBean() {
    const key = Math.max(...inputs.beans.map((bean) => bean.key)) + 1;
    const share =
      reading.remainderPct > 0 ? formatFieldText(reading.remainderPct, decimalSeparator) : '';
    updateInputs({ beans: [...inputs.beans, { key, name: '', cost: '', share }] });
  }

  function removeBean(key) {
    updateInputs({ beans: inputs.beans.filter((bean) => bean.key !== key) });
  }

  async function startNewBlend() {
    const shouldClear =
      form.isSaved ||
      (await confirm({
        title: 'Start a new blend?',
        message: 'This clears the name and the beans. Your saved blends stay.',
        confirmLabel: 'Clear',
        isDestructive: true,
      }));
    if (shouldClear) updateInputs({ name: '', beans: defaultInputs.beans });
  }

  async function saveBlend() {
    const { blend } = reading;
    const duplicate = !record && collection.getData().findLast(({ name }) => name === blend.name);
    if (!duplicate) return form.saveAction.run(blend);

    const choice = await choose({
      title: `“${blend.name}” is already saved`,
      message: 'Replace it with this version, or keep both?',
      options: [
        { value: 'replace', label: 'Replace', variant: 'primary' },
        { value: 'keepBoth', label: 'Keep both', variant: 'secondary' },
      ],
    });
    if (choice === null) return false;
    return form.saveAction.run(choice === 'replace' ? { ...blend, id: duplicate.id } : blend);
  }

  return {
    ...form,
    ...reading,
    updateInputs,
    stepField,
    stepShare,
    updateBean,
    addBean,
    removeBean,
    startNewBlend,
    saveBlend,
  };
}
